/** Directories of src/, highest layer first. A layer imports only itself and those after it. */
const LAYERS = [
  ['native'],
  ['runtime'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['services'],
  ['store'],
  ['api'],
  ['domain'],
  ['theme', 'config', 'utils', 'adapters'],
];

const DEVICE_PACKAGES = [
  '@invertase/react-native-apple-authentication',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-google-signin/google-signin',
  'react-native-calendar-events',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-nitro-sound',
  'react-native-notify-kit',
  'react-native-permissions',
];

const DEVICE_MESSAGE = 'Only src/native/ imports device modules. Use an adapter.';
const DEVICE_IMPORTS = [
  ...DEVICE_PACKAGES.map(name => ({ name, message: DEVICE_MESSAGE })),
  { name: 'react-native', importNames: ['NativeModules'], message: DEVICE_MESSAGE },
];

const PACKAGE_INDEX_IMPORTS = ['date-fns', 'lucide-react-native'].map(name => ({
  name,
  message: 'Metro bundles the whole index. Import date-fns/NAME or lucide-react-native/icons/NAME.',
}));

const DOM_GLOBALS = ['document', 'localStorage', 'location', 'navigator', 'window'];

/** Returns an override that forbids files to import dev/ and the modules in higherModules. */
function restrictImports(files, higherModules, { allowsDeviceImports = false } = {}) {
  const group = ['dev', ...higherModules].flatMap(name => [`../**/${name}`, `./src/${name}`]);
  const options = {
    paths: [...PACKAGE_INDEX_IMPORTS, ...(allowsDeviceImports ? [] : DEVICE_IMPORTS)],
    patterns: [
      {
        group: [...group, './dev'],
        caseSensitive: true,
        message: 'Imports point down the layer list in docs/architecture.md.',
      },
    ],
  };
  return { files, rules: { 'no-restricted-imports': ['error', options] } };
}

const layerOverrides = LAYERS.map((layer, index) =>
  restrictImports(
    layer.flatMap(name => [`src/${name}/**`, `src/${name}.js`]),
    LAYERS.slice(0, index).flat(),
    { allowsDeviceImports: layer.includes('native') },
  ),
);

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  parserOptions: { ecmaVersion: 'latest' },
  ignorePatterns: ['/android/', '/ios/', '/server/', '/build/', '/src/api/generated/'],
  reportUnusedDisableDirectives: true,
  rules: {
    'no-empty': 'error',
    'no-undef': 'error',
    'prefer-const': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    ...layerOverrides,
    restrictImports(['App.js'], ['native', 'runtime']),
    restrictImports(['./index.js'], [], { allowsDeviceImports: true }),
    {
      files: ['./index.js', 'App.js', 'src/**'],
      rules: {
        'no-restricted-globals': ['error', ...DOM_GLOBALS],
        'no-restricted-syntax': [
          'error',
          {
            selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
            message: 'The app has no web branch. Use an adapter.',
          },
        ],
      },
    },
    {
      files: ['*.mjs', '*.config.js', '__tests__/**', 'bench/**', 'dev/**', 'e2e/**'],
      env: { browser: true, node: true },
    },
    {
      // Playwright reads a fixture's dependencies from its destructuring pattern, even if empty.
      files: ['e2e/**'],
      rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
    },
    {
      files: ['__tests__/**'],
      rules: { 'jest/no-disabled-tests': 'error', 'jest/no-focused-tests': 'error' },
    },
  ],
};
