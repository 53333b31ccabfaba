const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];
const shippedPaths = ['index.ts', 'src', 'modules'];
const shippedFiles = ['index.ts', '{src,modules}/**/*.{ts,tsx}'];
const sharedLayers = ['src/store', 'src/setup-code', 'src/services', 'src/ui'];

// Imports point one way: app -> features -> shared layers -> modules/relay.
const importZones = [
  { target: shippedPaths, from: ['dev', 'test', 'tools', 'benchmarks'] },
  { target: 'modules', from: 'src' },
  { target: sharedLayers, from: ['src/app', 'src/features'] },
  { target: 'src/features', from: 'src/app' },
  { target: 'src/setup-code', from: ['src/store', 'src/services', 'src/ui'] },
  { target: ['src/app', 'src/features', 'src/store', 'src/ui'], from: 'src/services/device' },
];

// The other features that each feature may import.
const featureDependencies = {
  home: ['provisioning', 'pairing', 'settings', 'buttons', 'events'],
  provisioning: ['pairing', 'buttons', 'events'],
  pairing: ['buttons', 'events'],
  settings: ['buttons', 'events'],
  buttons: ['events'],
  events: [],
};

const featureZones = Object.entries(featureDependencies).map(([feature, dependencies]) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature, ...dependencies],
  message: `featureDependencies.${feature} in eslint.config.js does not list that feature.`,
}));

const deviceLibraries = [
  '@react-native-community/netinfo',
  'expo-clipboard',
  'expo-file-system',
  'expo-haptics',
  'expo-image-picker',
  'expo-local-authentication',
  'expo-notifications',
  'expo-secure-store',
  'expo-symbols',
  'react-native-vision-camera',
];

const deviceImports = [
  ...deviceLibraries.map((name) => ({ name })),
  { name: 'expo', importNames: ['requireNativeModule', 'uuid'] },
  {
    name: 'react-native',
    importNames: ['ActionSheetIOS', 'Alert', 'AppState', 'Linking', 'Share'],
  },
].map((path) => ({
  ...path,
  message: 'Only src/services/device/ touches the hardware or the OS.',
}));

// Built-ins that TypeScript declares and that Hermes 260318099.0.5 lacks, even with the polyfills of
// React Native and Expo. The tests run on Node and the preview on Chromium, so neither fails on them.
const missingInHermes = {
  globals: [
    'AsyncDisposableStack',
    'Atomics',
    'BroadcastChannel',
    'Buffer',
    'CompressionStream',
    'crypto',
    'DecompressionStream',
    'DisposableStack',
    'Float16Array',
    'MessageChannel',
    'SharedArrayBuffer',
    'SuppressedError',
    'Temporal',
    'URLPattern',
    'WebAssembly',
  ],
  staticMembers: {
    Array: ['fromAsync'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    JSON: ['isRawJSON', 'rawJSON'],
    Math: ['f16round'],
    RegExp: ['escape'],
    Symbol: ['asyncDispose', 'dispose'],
    Uint8Array: ['fromBase64', 'fromHex'],
  },
  methods: ['formatRange', 'getOrInsert', 'getOrInsertComputed', 'toBase64', 'toHex', 'toSorted'],
};

const hermesMessage = 'Hermes, which runs the app on the phone, lacks this.';

const hermesProperties = [
  ...Object.entries(missingInHermes.staticMembers).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property, message: hermesMessage })),
  ),
  ...missingInHermes.methods.map((property) => ({ property, message: hermesMessage })),
];

const hermesGlobals = missingInHermes.globals.map((name) => ({ name, message: hermesMessage }));

const hermesSyntax = [
  'Literal[regex.flags=/v/]',
  '[callee.name="RegExp"][arguments.1.value=/v/]',
].map((selector) => ({ selector, message: 'Hermes lacks the regular-expression flag v.' }));

module.exports = defineConfig([
  globalIgnores(['.build', '**/.expo', 'dist', 'ios']),
  expoConfig,
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...importZones, ...featureZones] },
      ],
    },
  },
  {
    files: shippedFiles,
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        { globals: ['__DEV__', ...hermesGlobals], checkGlobalObject: true },
      ],
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-syntax': ['error', ...hermesSyntax],
    },
  },
  {
    files: shippedFiles,
    ignores: [...testFiles, 'src/services/device/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: deviceImports, patterns: ['node:*'] }],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }] },
  },
]);
