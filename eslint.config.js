const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Imports point down this list only.
const LAYERS = [
  'app',
  'features',
  'components',
  'state',
  'storage',
  'device',
  'services',
  'domain',
  'theme',
  'lib'
];
const WITHOUT_REACT = ['state', 'storage', 'services', 'domain', 'lib'];
const WITHOUT_STORAGE = ['app', 'features', 'components'];

const ban = (regex, message) => ({ regex, message });

function importRules(layer) {
  const above = LAYERS.slice(0, LAYERS.indexOf(layer));
  const patterns = [
    ban('^(date-fns|lucide-react-native)$', 'Import the one file you need.'),
    ban('^\\.\\./\\.\\./', 'Use an @/ import.'),
    ban('(^|/)(dev|test|e2e|bench)/', 'The product takes nothing from here.'),
    above.length > 0 &&
      ban(`^(@|\\.\\.)/(${above.join('|')})/`, 'Imports point down only.'),
    layer !== 'device' &&
      ban('^(@|\\.\\.)/device/', 'Only index.ts imports the adapters.'),
    layer === 'features' &&
      ban('^@/features/', 'Reach another feature by navigation.'),
    WITHOUT_STORAGE.includes(layer) &&
      ban('^(@|\\.\\.)/storage/', 'Only src/state calls storage.'),
    WITHOUT_REACT.includes(layer) &&
      ban('^(react|expo|zustand$)', 'This layer runs without React.')
  ].filter(Boolean);
  return {
    files: [`src/${layer}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] }
  };
}

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const OFFLINE = 'Chalkmile makes no network calls.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, and they are the slowest rules by far.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off'
    }
  },
  {
    files: ['index.ts', '{src,dev,bench}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' }
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK.map(name => ({ name, message: OFFLINE }))
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK, 'sendBeacon', 'downloadFileAsync'].map(property => ({
          property,
          message: OFFLINE
        })),
        { property: 'toSorted', message: 'Hermes does not have it.' },
        {
          object: 'crypto',
          property: 'randomUUID',
          message: 'Hermes does not have it.'
        }
      ]
    }
  },
  ...LAYERS.map(importRules)
]);
