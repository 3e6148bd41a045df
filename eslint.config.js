import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TOOLING = { regex: '^(\\.\\./)+(dev|test|bench)/', message: 'Shipped code imports no tooling.' };
const APP = { regex: '^(@tallyshed/|(\\.\\./)+)mobile(/|$)', message: 'Only tooling imports the app.' };
const SERVER = { regex: '^(@tallyshed/|(\\.\\./)+)api/', message: 'Only tooling imports the server.' };
const REACT = { regex: '^(react|expo|@react|@expo)', message: 'This layer also runs under plain Node.' };
const layers = (...names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})/`,
  message: 'Imports run one way: screens, components, hooks, offline, services.',
});
const forbid = (files, ...patterns) => ({
  files: [files],
  ignores: ['**/*.test.js'],
  rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, ...patterns] }] },
});

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', '.dev-data/', 'test-results/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { ignores: ['mobile/src/**', 'packages/**'], languageOptions: { globals: globals.node } },
  { files: ['test/journeys/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/*.js', 'test/native/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], require: 'readonly', requestAnimationFrame: 'readonly' },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react/no-unescaped-entities': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['mobile/**/*.web.js'], languageOptions: { globals: globals.browser } },
  { files: ['mobile/**/*.test.js', 'test/native/**'], languageOptions: { globals: globals.jest } },
  forbid('packages/domain/**', APP, SERVER, REACT),
  forbid('api/**', APP),
  forbid('mobile/**', SERVER),
  forbid('mobile/src/components/**', SERVER, layers('screens', 'navigation')),
  forbid('mobile/src/hooks/**', SERVER, layers('screens', 'navigation', 'components')),
  forbid('mobile/src/offline/**', SERVER, REACT, layers('screens', 'components', 'hooks', 'device')),
  forbid('mobile/src/services/**', SERVER, layers('screens', 'components', 'hooks', 'offline', 'device')),
];
