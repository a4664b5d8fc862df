import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import {findFiles, hasFile, readText, readXml} from './projectFiles.mjs';

const MAIN_DIRECTORY = 'android/app/src/main';

const [manifest] = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;

/** Returns the `type/name` of each resource that the file defines. */
function listResourceNames(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  return Object.entries(readXml(filePath).resources[0]).flatMap(
    ([tag, elements]) => elements.map(({name}) => `${tag}/${name}`),
  );
}

test('Android: every XML file parses', () => {
  findFiles(MAIN_DIRECTORY, /\.xml$/).forEach(readXml);
});

test('Android: every class in the manifest has a source file', () => {
  const missingNames = [
    application,
    ...application.activity,
    ...application.service,
  ]
    .map(component => component['android:name'])
    .filter(
      name =>
        !hasFile(
          `${MAIN_DIRECTORY}/java/ru/smetka/app${name.replaceAll('.', '/')}.kt`,
        ),
    );

  assert.deepEqual(missingNames, []);
});

test('Android: every referenced resource exists', () => {
  const definedNames = findFiles(`${MAIN_DIRECTORY}/res`, /\.\w+$/).flatMap(
    listResourceNames,
  );
  const referencePattern =
    /(?:@|\bR\.)(color|drawable|layout|mipmap|string|style|xml)[/.](\w+)/g;
  const missingNames = findFiles(MAIN_DIRECTORY, /\.(xml|kt)$/)
    .flatMap(filePath => [...readText(filePath).matchAll(referencePattern)])
    .map(([, type, name]) => `${type}/${name}`)
    .filter(name => !definedNames.includes(name));

  assert.deepEqual(missingNames, []);
});

test('Android: every string has a Russian translation', () => {
  assert.deepEqual(
    listResourceNames(`${MAIN_DIRECTORY}/res/values-ru/strings.xml`),
    listResourceNames(`${MAIN_DIRECTORY}/res/values/strings.xml`),
  );
});

test('Android: the call-screening service is registered for the system only', () => {
  const [service] = application.service;

  assert.equal(service['android:exported'], 'true');
  assert.equal(
    service['android:permission'],
    'android.permission.BIND_SCREENING_SERVICE',
  );
  assert.equal(
    service['intent-filter'][0].action[0]['android:name'],
    'android.telecom.CallScreeningService',
  );
});
