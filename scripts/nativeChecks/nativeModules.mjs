// Runs autolinking and Codegen, and compares their output with the native code.
import assert from 'node:assert/strict';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {runReactNative} from '../runReactNative.mjs';
import {findFiles, hasFile, readText, readXml} from './projectFiles.mjs';

const {dependencies} = JSON.parse(runReactNative(['config']));

const findMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match =>
    match.slice(1).join(' ').replace(/\s+/g, ' '),
  );

/** Runs Codegen for the app and its libraries. Returns a function that reads a generated file by pattern. */
function runCodegen(context, platform) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'smetka-codegen-'));
  context.after(() => rmSync(outputDirectory, {recursive: true}));
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return pattern => readText(findFiles(outputDirectory, pattern)[0]);
}

const listPermissions = manifestPath =>
  (readXml(manifestPath).manifest[0]['uses-permission'] ?? []).map(
    permission => permission['android:name'],
  );

test('Autolinking: only the two date pickers are limited to one platform', () => {
  const listUnlinked = platform =>
    Object.keys(dependencies).filter(
      name => !dependencies[name].platforms[platform],
    );

  assert.deepEqual(listUnlinked('android'), [
    '@react-native-community/datetimepicker',
  ]);
  assert.deepEqual(listUnlinked('ios'), ['react-native-date-picker']);
});

test("Autolinking: the manifest keeps or removes each permission in a library's manifest", () => {
  const knownNames = listPermissions(
    'android/app/src/main/AndroidManifest.xml',
  );
  const unknownNames = Object.values(dependencies)
    .map(({root}) => path.join(root, 'android/src/main/AndroidManifest.xml'))
    .filter(hasFile)
    .flatMap(listPermissions)
    .filter(name => !knownNames.includes(name));

  assert.deepEqual(unknownNames, []);
});

test('Codegen: the Kotlin module overrides every method of the spec', context => {
  const readGenerated = runCodegen(context, 'android');
  const source = readText(
    'android/app/src/main/java/ru/smetka/app/callerlabels/CallerLabelsModule.kt',
  );

  assert.deepEqual(
    findMatches(source, /override fun (\w+)/g),
    findMatches(
      readGenerated(/NativeCallerLabelsSpec\.java$/),
      /public abstract void (\w+)/g,
    ),
  );
});

test('Codegen: the Objective-C module is registered and has every signature of the spec', context => {
  const readGenerated = runCodegen(context, 'ios');
  const signaturePattern = /- \(void\)([^;{]+\)reject)/g;

  assert.match(
    readGenerated(/RCTModuleProviders\.mm$/),
    /@"CallerLabels": @"CallerLabelsModule"/,
  );
  assert.deepEqual(
    findMatches(
      readText('ios/Smetka/CallerLabels/CallerLabelsModule.mm'),
      signaturePattern,
    ),
    findMatches(readGenerated(/SmetkaSpecs\.h$/), signaturePattern),
  );
});
