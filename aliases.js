// The `~` import aliases of the phone app, shared by Babel, the browser preview and ESLint.
const path = require('node:path');

const DIRECTORY_NAMES = [
  'components',
  'hooks',
  'native',
  'providers',
  'routes',
  'screens',
  'theme',
];

module.exports = Object.fromEntries(
  DIRECTORY_NAMES.map(name => [`~${name}`, path.join(__dirname, 'src', name)]),
);
