// Builds the release bundles into build/bundles/ and compiles them with Hermes, as Gradle and Xcode do.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {
  ROOT_DIRECTORY,
  getPackageDirectory,
  runReactNative,
} from './runReactNative.mjs';

const HERMES_EXECUTABLES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build/bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Hermes does its own optimization.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function findDevelopmentModules(bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.filter(source => {
    const segments = path.relative(ROOT_DIRECTORY, source).split(path.sep);
    return (
      !segments.includes('node_modules') &&
      (segments.includes('dev') || segments.includes('test'))
    );
  });
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(
      getPackageDirectory('hermes-compiler'),
      'hermesc',
      HERMES_EXECUTABLES[process.platform],
    ),
    // -output-source-map moves the debug information out of the bytecode.
    [
      '-O',
      '-w',
      '-output-source-map',
      '-emit-binary',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
  return bytecodePath;
}

for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  const developmentModules = findDevelopmentModules(bundlePath);
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules: ${developmentModules.join(', ')}`,
    );
  }
  const megabytes = statSync(compileBytecode(bundlePath)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}
