/** The folders of src/, top first. Each may import only from those after it. */
const LAYERS = [
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'device',
  'services',
  'figure',
  'catalog',
  'theme',
  'i18n',
  'types',
].map((name) => `./src/${name}`);

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
    message: 'A folder imports only from those below it: see docs/architecture.md.',
  })),
  {
    target: LAYERS.filter((layer) => layer !== './src/device'),
    from: './src/device',
    message: 'Only phone entries import adapters. Take the Device that is handed in.',
  },
  {
    target: ['./src', './server', './contract', './index.js'],
    from: ['./dev', './scripts'],
  },
  { target: ['./src', './contract'], from: './server' },
  { target: ['./server', './contract'], from: './src' },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:@typescript-eslint/recommended'],
  plugins: ['import'],
  ignorePatterns: ['/dist', '/coverage', '/test-results', '/android', '/ios'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/no-restricted-paths': ['error', { zones }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
        alphabetize: { order: 'asc', caseInsensitive: true },
        'newlines-between': 'always',
      },
    ],
    // `void` marks a promise that is left to run on purpose.
    'no-void': 'off',
    // React Native loads assets, and modules that are wanted later, with require().
    '@typescript-eslint/no-require-imports': 'off',
    '@typescript-eslint/no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
  },
  overrides: [
    { files: ['*.config.js'], env: { node: true } },
    // On a phone, text outside a Text is an error, even a single space.
    { files: ['src/**'], rules: { 'react-native/no-raw-text': 'error' } },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': [
          'error',
          { disallowTypeAnnotations: false },
        ],
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['**/__tests__/**', 'e2e/**', 'dev/testing/**'],
      env: { jest: true },
      rules: {
        'import/no-restricted-paths': 'off',
        '@typescript-eslint/explicit-module-boundary-types': 'off',
      },
    },
  ],
};
