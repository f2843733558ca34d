const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

// A layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['services'],
  ['data', 'utils'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  {
    target: [...LAYERS.flat(), './src/bootstrap', './src/design', './src/i18n', './App.js'],
    from: './src/platform',
    message: 'Only entry points and tests import platform adapters.',
  },
  {
    target: ['./src', './scripts', './plugins', './modules', './App.js', './index.js'],
    from: ['./dev', './test'],
    message: 'Production code must work without dev/ and test/.',
  },
];

module.exports = [
  { ignores: ['**/dist/', '.cache/', 'android/', 'ios/', '**/.expo/'] },
  ...expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 2025, parserOptions: { ecmaVersion: 2025 } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'id-length': ['error', { min: 2, exceptions: ['t', 'x', 'y', '_'], properties: 'never' }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // These rules parse every imported package and fail on Flow syntax.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'WebAssembly', message: HERMES_MESSAGE },
        { name: 'Iterator', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'The entry point injects development services.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          ...MISSING_INTL_APIS.map((property) => ({ object: 'Intl', property })),
          { object: 'Array', property: 'fromAsync' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Object', property: 'groupBy' },
          { property: 'toSorted' },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/server/**', 'dev/*.cjs', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
    // These rules concern the inlining of variables by Metro, which does not bundle these files.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
];
