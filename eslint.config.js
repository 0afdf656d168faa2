const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**'];

/** Directories of src/, from top to bottom. A directory imports from its own row or a later one. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'stores'],
  ['documents'],
  ['repositories', 'content'],
  ['services'],
  ['i18n'],
  ['domain', 'schemas', 'constants'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

const OVERSIZED_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: the index adds 2.7 MB to the bundle.',
  },
  { name: 'zod', message: 'Import zod/v3: the default entry adds 600 KB to the bundle.' },
];

const DEVICE_APIS = ['AccessibilityInfo', 'AppState', 'Linking', 'Share', 'Vibration'];
const OVERLAYS = ['Alert', 'Modal'];

const DEVICE_MODULES = {
  group: [
    'firebase/*',
    '@react-native-*/*',
    'expo-*',
    '!expo-image',
    '!expo-linear-gradient',
    '!expo-navigation-bar',
    '!expo-status-bar',
  ],
  message: 'Only src/services imports firebase or a device module.',
};

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

/** One-word names that the specification, a library or the language fixes. */
const FIXED_FUNCTION_NAMES = [
  // `MediaStore` and `PushService`.
  'save',
  'get',
  'remove',
  'register',
  // React, React Navigation, Testing Library and the interface strings.
  'constructor',
  'render',
  'children',
  'inject',
  'layout',
  'wrapper',
  'translate',
  // Expo's native objects.
  'create',
  'delete',
  'list',
  'move',
  'release',
];

const ONE_WORD_NAME = `/^(?!(${FIXED_FUNCTION_NAMES.join('|')})$)[a-z]+$/`;

const ONE_WORD_FUNCTIONS = [
  `FunctionDeclaration[id.name=${ONE_WORD_NAME}] > .id`,
  `VariableDeclarator[init.type=/FunctionExpression$/][id.name=${ONE_WORD_NAME}] > .id`,
  `:matches(MethodDefinition[kind="method"], TSMethodSignature)[key.name=${ONE_WORD_NAME}] > .key`,
  `TSPropertySignature[typeAnnotation.typeAnnotation.type="TSFunctionType"][key.name=${ONE_WORD_NAME}] > .key`,
].map((selector) => ({ selector, message: 'Name a function with a verb and a noun.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'functions/lib', 'test-results']),
  expoConfig,
  {
    rules: {
      // tsc resolves every import, and these rules parse each dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-syntax': ['error', ...ONE_WORD_FUNCTIONS],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './functions'] },
            { target: './src/components/ui', from: toSourcePaths(['stores', 'repositories']) },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: OVERSIZED_IMPORTS }],
      'no-restricted-globals': ['error', 'crypto', '__DEV__', 'window', 'document'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        ...ONE_WORD_FUNCTIONS,
        {
          selector: 'Literal[value="web"]',
          message: 'Code for the browser preview belongs in dev/.',
        },
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal[raw=/^'/]",
          message: 'React Native cannot render a string outside a Text component.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...OVERSIZED_IMPORTS,
            { name: 'react-native', importNames: DEVICE_APIS, message: DEVICE_MODULES.message },
            {
              name: 'react-native',
              importNames: OVERLAYS,
              message: 'An overlay would cover the crisis button.',
            },
          ],
          patterns: [DEVICE_MODULES],
        },
      ],
    },
  },
]);
