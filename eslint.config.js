const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Each layer may import only the layers after it. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'feedback',
  'runtime',
  'export',
  'sync',
  'stores',
  'db',
  'domain',
];
const FIRST_LAYER_WITHOUT_REACT = LAYERS.indexOf('runtime');

const DEV_IMPORTS = { group: ['@dev/*', '**/dev/*'], message: 'Production code must not import from dev/.' };
const REACT_IMPORTS = {
  regex: '^(react|expo|@expo)',
  allowTypeImports: true,
  message: 'This layer must run without React and Expo.',
};

function restrictLayerImports(layer, layerIndex) {
  const patterns = [
    DEV_IMPORTS,
    ...LAYERS.slice(0, layerIndex).map((name) => ({
      regex: `^@/${name}(/|$)`,
      message: `${layer} must not import from ${name}.`,
    })),
  ];
  if (layerIndex >= FIRST_LAYER_WITHOUT_REACT) patterns.push(REACT_IMPORTS);
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    '.data',
    '**/dist',
    '**/.expo',
    'src/api/generated',
    'src/db/migrations',
    'test-results',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^@(assets|dev)?/'], ['^\\.']] },
      ],
      // tsc reports these, and the rules would parse every imported package again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'i18next/no-literal-string': 'error',
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Production code must not test for a browser.' },
      ],
    },
  },
  LAYERS.map(restrictLayerImports),
]);
