const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['benchmarks', 'build', 'server', 'web'];

function createDirectoryPattern(name) {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[^\w]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern).concat(
      defaultConfig.resolver.blockList,
    ),
  },
});
