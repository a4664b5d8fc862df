import js from '@eslint/js';
import {createNodeResolver, importX} from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';
import * as hermesParser from 'hermes-eslint';
import aliases from './aliases.js';

const DEV_IMPORTS = {
  regex: '(^|/)(dev|test)/',
  message:
    'Production code receives stand-ins as arguments and never imports dev/ or test/.',
};
const DEVICE_LIBRARY_IMPORTS = {
  regex:
    '^(~native|@bugsnag/|@dr\\.pogodin/|@notifee/|@react-native-(async-storage|clipboard|community|documents)/|' +
    'react-native-(blob-util|bootsplash|calendar-events|config|date-picker|image-picker|keychain|localize|pdf|permissions|share)$)',
  message:
    'Only src/native imports device libraries. Use an adapter from useAdapters().',
};
const SERVICE_IMPORTS = {
  regex: '^(@smetka/core/(services|sync)/|axios$)',
  message: 'A screen calls a hook, and the hook calls a slice or a service.',
};
const ICON_BARREL_IMPORTS = {
  regex: '^lucide-react-native$',
  message:
    'Import each icon by path, such as lucide-react-native/icons/house. The barrel adds 1.9 MB.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react-native|react-dom|@react-native|@mantine/|node:|~)',
  message:
    'packages/core runs on the phone and in the browser. It receives adapters as arguments.',
};
const PACKAGE_IMPORTS = {
  regex: '^[^.]',
  message:
    'packages/domain has no dependencies. Receive the library function as an argument.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS, ...patterns]}],
  },
});

export default [
  {
    ignores: [
      'android/',
      'ios/',
      '**/build/',
      '**/dist/',
      'screenshots/',
      'test-results/',
    ],
  },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: {
      globals: globals['shared-node-browser'],
      parserOptions: {ecmaFeatures: {jsx: true}},
    },
    plugins: {'import-x': importX, react, 'react-hooks': reactHooks},
    settings: {
      react: {version: 'detect'},
      'import-x/extensions': ['.js', '.jsx', '.mjs'],
      'import-x/ignore': ['node_modules', 'src/native/specs'],
      'import-x/resolver-next': [
        createNodeResolver({
          extensions: ['.js', '.jsx', '.mjs', '.json'],
          alias: Object.fromEntries(
            Object.entries(aliases).map(([name, path]) => [name, [path]]),
          ),
        }),
      ],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
      'prefer-const': 'error',
      'import-x/default': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['{src,dev,web/src,packages/core}/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**'],
    languageOptions: {
      globals: {
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    plugins: {'react-native': reactNative},
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-raw-text': ['error', {skip: ['ThemedText']}],
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: [
      '*.{js,mjs}',
      '**/*.config.{js,mjs}',
      '{server,e2e,scripts,benchmarks,test}/**',
      '**/test/**',
      'dev/*.mjs',
    ],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['{web,dev,e2e}/**', 'server/public/**'],
    languageOptions: {globals: globals.browser},
  },
  {files: ['test/**'], languageOptions: {globals: globals.jest}},
  // A Codegen spec has Flow annotations.
  {files: ['src/native/specs/**'], languageOptions: {parser: hermesParser}},
  restrictImports(['index.js', 'server/src/**'], []),
  restrictImports(['packages/domain/src/**'], [PACKAGE_IMPORTS]),
  restrictImports(['packages/core/src/**'], [PLATFORM_IMPORTS]),
  restrictImports(
    ['src/**'],
    [DEVICE_LIBRARY_IMPORTS, SERVICE_IMPORTS, ICON_BARREL_IMPORTS],
  ),
  restrictImports(['src/native/**'], [ICON_BARREL_IMPORTS]),
  restrictImports(['web/src/**'], [SERVICE_IMPORTS]),
  restrictImports(['web/src/adapters/**'], []),
];
