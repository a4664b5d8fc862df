import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import {XcodeProject} from '@bacons/xcode';
import {parse as parsePlist} from 'plist';
import {ROOT_DIRECTORY} from '../runReactNative.mjs';
import {findFiles, hasFile, readText, readXml} from './projectFiles.mjs';

const project = XcodeProject.open(
  path.join(ROOT_DIRECTORY, 'ios/Smetka.xcodeproj/project.pbxproj'),
);
const findTarget = name =>
  project.rootObject.props.targets.find(({props}) => props.name === name);
const appTarget = findTarget('Smetka');
const extensionTarget = findTarget('CallDirectory');

const findSourceFiles = pattern => [
  ...findFiles('ios/CallDirectory', pattern),
  ...findFiles('ios/Smetka', pattern),
];

function getReleaseSetting(target, settingName) {
  const {buildConfigurations} = target.props.buildConfigurationList.props;
  const {props} = buildConfigurations.find(
    configuration => configuration.props.name === 'Release',
  );
  return props.buildSettings[settingName];
}

const readTargetPlist = (target, settingName) =>
  parsePlist(readText(`ios/${getReleaseSetting(target, settingName)}`));

function listPhasePaths(target, phaseType) {
  return target.props.buildPhases
    .filter(({props}) => props.isa === phaseType)
    .flatMap(({props}) => props.files)
    .map(({props}) => props.fileRef)
    .flatMap(reference => reference.props.children ?? [reference])
    .map(({props}) => path.join('ios', props.path));
}

test('iOS: every plist, entitlements file and storyboard parses', () => {
  findSourceFiles(/\.(plist|entitlements|xcprivacy|storyboard)$/).forEach(
    readXml,
  );
});

test('iOS: the targets compile exactly the source files on disk', () => {
  const compiledPaths = [appTarget, extensionTarget].flatMap(target =>
    listPhasePaths(target, 'PBXSourcesBuildPhase'),
  );

  assert.deepEqual(
    [...new Set(compiledPaths)].sort(),
    findSourceFiles(/\.(swift|mm)$/),
  );
});

test('iOS: every resource in the project file exists', () => {
  const missingPaths = [appTarget, extensionTarget]
    .flatMap(target => listPhasePaths(target, 'PBXResourcesBuildPhase'))
    .filter(filePath => !hasFile(filePath));

  assert.deepEqual(missingPaths, []);
});

test('iOS: every font is copied and registered', () => {
  const {UIAppFonts} = readTargetPlist(appTarget, 'INFOPLIST_FILE');
  const resourcePaths = listPhasePaths(appTarget, 'PBXResourcesBuildPhase');
  const missingPaths = findFiles('assets/fonts', /\.ttf$/).filter(
    fontPath =>
      !resourcePaths.includes(fontPath) ||
      !UIAppFonts.includes(path.basename(fontPath)),
  );

  assert.deepEqual(missingPaths, []);
});

for (const language of ['ru', 'en']) {
  test(`iOS: every usage description is translated to ${language}`, () => {
    const strings = readText(`ios/Smetka/${language}.lproj/InfoPlist.strings`);
    const missingKeys = Object.keys(
      readTargetPlist(appTarget, 'INFOPLIST_FILE'),
    )
      .filter(key => key.endsWith('UsageDescription'))
      .filter(key => !strings.includes(`"${key}" = "`));

    assert.deepEqual(missingKeys, []);
  });
}

test('iOS: the app builds and embeds the Call Directory extension', () => {
  const {NSExtension} = readTargetPlist(extensionTarget, 'INFOPLIST_FILE');

  assert.equal(
    NSExtension.NSExtensionPointIdentifier,
    'com.apple.callkit.call-directory',
  );
  assert.deepEqual(
    appTarget.props.dependencies.map(({props}) => props.target.uuid),
    [extensionTarget.uuid],
  );
  assert.deepEqual(listPhasePaths(appTarget, 'PBXCopyFilesBuildPhase'), [
    path.join('ios', 'CallDirectory.appex'),
  ]);
});

test('iOS: the app reloads the extension by its bundle identifier', () => {
  const [, identifier] = readText(
    'ios/Smetka/CallerLabels/CallDirectoryClient.swift',
  ).match(/extensionIdentifier = "(.+)"/);

  assert.equal(
    identifier,
    getReleaseSetting(extensionTarget, 'PRODUCT_BUNDLE_IDENTIFIER'),
  );
});

test('iOS: both targets are entitled to the App Group of the label file', () => {
  const [, appGroup] = readText(
    'ios/Smetka/CallerLabels/CallerLabelStore.swift',
  ).match(/appGroupIdentifier = "(.+)"/);

  for (const target of [appTarget, extensionTarget]) {
    const entitlements = readTargetPlist(target, 'CODE_SIGN_ENTITLEMENTS');
    assert.deepEqual(entitlements['com.apple.security.application-groups'], [
      appGroup,
    ]);
  }
});
