import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import en from '../src/translations/en/index.js';
import ru from '../src/translations/ru/index.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );
}

const removePluralSuffix = key => key.replace(PLURAL_SUFFIX_PATTERN, '');
const listKeys = texts =>
  [
    ...new Set(flattenTexts(texts).map(([key]) => removePluralSuffix(key))),
  ].sort();

function readSourceCode(directories) {
  return directories
    .flatMap(directory =>
      readdirSync(path.join(ROOT_DIRECTORY, directory), {recursive: true}).map(
        name => path.join(ROOT_DIRECTORY, directory, name),
      ),
    )
    .filter(
      filePath =>
        /\.jsx?$/.test(filePath) && !/translations.(ru|en)/.test(filePath),
    )
    .map(filePath => readFileSync(filePath, 'utf8'))
    .join('\n');
}

const clientCode = readSourceCode(['src', 'web/src', 'packages/core/src']);
const listMatches = pattern =>
  [...clientCode.matchAll(pattern)].map(match => match[1]);

test('Russian and English have the same keys', () => {
  expect(listKeys(en)).toEqual(listKeys(ru));
});

test.each([
  ['ru', ru, ['one', 'few', 'many']],
  ['en', en, ['one', 'other']],
])('every %s plural has all of its forms', (_language, texts, forms) => {
  const keys = flattenTexts(texts).map(([key]) => key);
  const expectedKeys = keys
    .filter(key => PLURAL_SUFFIX_PATTERN.test(key))
    .flatMap(key => forms.map(form => `${removePluralSuffix(key)}_${form}`));

  expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
});

test('every key that the code names exists', () => {
  const keys = listKeys(ru);

  expect(
    listMatches(/\bt\(\s*'([\w.]+)'/g).filter(key => !keys.includes(key)),
  ).toEqual([]);
});

test('every key is used', () => {
  const computedPrefixes = listMatches(/`(\w+\.[\w.]*)\$\{/g).filter(
    prefix => prefix !== 'errors.',
  );
  const errorSourceCode =
    clientCode + readSourceCode(['packages/domain/src', 'server/src']);
  const isUsed = key =>
    key.startsWith('errors.')
      ? errorSourceCode.includes(
          key.replace('errors.', '').replace(/_invalid$/, ''),
        )
      : clientCode.includes(`'${key}'`) ||
        clientCode.includes(`"${key}"`) ||
        computedPrefixes.some(prefix => key.startsWith(prefix));

  expect(listKeys(ru).filter(key => !isUsed(key))).toEqual([]);
});
