// Reads files by their path from the repository root.
import assert from 'node:assert/strict';
import {existsSync, readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {ROOT_DIRECTORY} from '../runReactNative.mjs';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

export const hasFile = filePath =>
  existsSync(path.resolve(ROOT_DIRECTORY, filePath));

export const readText = filePath =>
  readFileSync(path.resolve(ROOT_DIRECTORY, filePath), 'utf8');

export function findFiles(directory, pattern) {
  return readdirSync(path.resolve(ROOT_DIRECTORY, directory), {recursive: true})
    .map(name => path.join(directory, name))
    .filter(filePath => pattern.test(filePath))
    .sort();
}

/** Returns the document with every element as an array. Throws on malformed XML. */
export function readXml(filePath) {
  const text = readText(filePath);
  const result = XMLValidator.validate(text);
  assert.equal(result, true, `${filePath}: ${result.err?.msg}`);
  return xmlParser.parse(text);
}
