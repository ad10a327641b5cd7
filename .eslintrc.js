/** Each layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'views',
  'viewmodels',
  'components',
  'context',
  'services',
  'printing',
  'device',
  'ui',
  'i18n',
  'models',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(higherLayer => `./src/${higherLayer}`),
  // Route types are the one part of navigation that screens depend on.
  except: ['./routes.ts'],
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    'server/',
    'android/',
    'ios/',
    'build/',
    'test-results/',
    'src/models/api.generated.ts',
  ],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'import/order': ['error', { alphabetize: { order: 'asc' } }],
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        'no-console': 'error',
        'react-native/no-color-literals': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {
                target: ['./src/views', './src/components'],
                from: './src/services',
              },
              { target: './src/ui', from: ['./src/models', './src/i18n'] },
              {
                target: ['./App.tsx', './src/!(device)/**', './src/device/*'],
                from: './src/device/native',
              },
              {
                target: ['./App.tsx', './src'],
                from: ['./dev', './test', './e2e', './benchmarks'],
              },
            ],
          },
        ],
        'no-restricted-globals': [
          'error',
          ...[
            'Buffer',
            'TextDecoder',
            'WebAssembly',
            'crypto',
            'structuredClone',
          ].map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { object: 'Array', property: 'fromAsync' },
            { object: 'Intl', property: 'ListFormat' },
            { object: 'Intl', property: 'PluralRules' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
            { object: 'Intl', property: 'Segmenter' },
            { object: 'Map', property: 'groupBy' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Uint8Array', property: 'fromBase64' },
          ].map(api => ({ ...api, message: HERMES_MESSAGE })),
        ],
      },
    },
    {
      files: ['src/printing/**', 'dev/**', 'test/**', 'benchmarks/**'],
      rules: { 'no-bitwise': 'off' },
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['dev/**', 'e2e/**'],
      env: { browser: true, node: true },
    },
  ],
};
