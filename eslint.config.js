const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const testFiles = ['**/__tests__/**'];

// Each layer may import only its own modules and those of the layers after it.
const layers = [
  ['screens'],
  ['components', 'hooks'],
  ['store', 'api', 'services'],
  ['adapters', 'utils'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const importZones = [
  ...layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
    message: 'Import direction: screens, components and hooks, store, api and services, utils.',
  })),
  { target: './src', from: ['./dev', './test', './e2e'], message: 'src must not import tooling.' },
  {
    target: ['./src/!(adapters)/**', './src/*.tsx', './src/adapters/*.ts'],
    from: './src/adapters/native',
    message: 'Native adapters are passed in by index.ts; use the Adapters interface.',
  },
];

// Metro does not tree-shake, so a barrel import adds the whole package to the bundle.
const barrelImports = [
  { name: 'date-fns', message: "Import by subpath, such as 'date-fns/format'." },
  { name: 'date-fns/locale', message: "Import by subpath, such as 'date-fns/locale/es'." },
  { name: 'zod', message: "Import 'zod/v3'. Version 4 brings every locale: 0.5 MB more." },
  { name: '@expo/vector-icons', message: "Import '@expo/vector-icons/Ionicons'." },
  { name: '@expo-google-fonts/barlow', message: 'Import each weight by its subpath.' },
];

const unthemedText = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Use Text from components/ui, which applies the font and the font scale limit.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'server',
    'src/api/generated',
    'playwright-report',
  ]),
  expoConfig,
  prettierConfig,
  { rules: { 'import/no-named-as-default-member': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, and each of them parses the imported packages again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': ['error', { paths: [...barrelImports, unthemedText] }],
    },
  },
  {
    files: ['src/components/ui/Text.tsx'],
    rules: { 'no-restricted-imports': ['error', { paths: barrelImports }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...testFiles, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='fontSize'] > Literal",
          message: 'Use a text variant or a font size token from the theme.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
          message: 'Use a colour token from the theme.',
        },
      ],
    },
  },
  {
    // React Navigation loads a screen's module on first use through `getComponent` and `require`.
    files: ['src/navigation/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright names a fixture's callback `use`, and requires an object pattern before it.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
