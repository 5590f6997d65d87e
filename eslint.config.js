import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/test/**'];

/** Imports run one way: nothing in `target` may import from the folders after it. */
const mayNotImport = (target, ...from) => ({ target, from });

export default [
  {
    ignores: [
      '**/dist/',
      '**/generated/',
      '**/coverage/',
      '.cache/',
      '.data/',
      'mobile/{android,ios,public}/',
    ],
  },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { 'import-x/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'max-lines': ['error', 250],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import-x/named': 'error',
      'import-x/no-duplicates': 'error',
    },
  },
  {
    ignores: TESTS,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            mayNotImport('packages/shared', 'server', 'mobile', 'web'),
            mayNotImport('server', 'mobile', 'web'),
            mayNotImport('mobile/src', 'server', 'web'),
            mayNotImport('web/src', 'server', 'mobile'),
            mayNotImport('server/repositories', 'server/services', 'server/routes'),
            mayNotImport('server/services', 'server/routes'),
            mayNotImport('server/routes', 'server/repositories'),
            mayNotImport('mobile/src/components', 'mobile/src/screens'),
            mayNotImport('mobile/src/data', 'mobile/src/screens', 'mobile/src/components'),
            mayNotImport(
              'mobile/src/runtime',
              'mobile/src/screens',
              'mobile/src/components',
              'mobile/src/device',
            ),
            mayNotImport(
              'mobile/src/device',
              'mobile/src/screens',
              'mobile/src/components',
              'mobile/src/runtime',
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.js', 'web/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: '19' } },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['mobile/src/**/*.js'],
    ignores: [...TESTS, 'mobile/src/theme/**'],
    plugins: { i18next },
    languageOptions: {
      globals: { __DEV__: 'readonly', requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly' },
    },
    rules: {
      'no-console': ['error', { allow: ['warn'] }],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: { exclude: ['.*'] },
          'jsx-attributes': { include: ['label', 'title', 'hint', 'message', 'placeholder', 'aria-label'] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=/^(Button|IconButton|Touchable)$/]:not(:has(JSXAttribute[name.name="label"], JSXSpreadAttribute))',
          message: 'Whatever can be pressed needs a label for screen readers.',
        },
      ],
    },
  },
  { files: ['web/**', '**/*.web.js'], languageOptions: { globals: globals.browser } },
  { files: ['**/*.phone.test.js', 'mobile/test/phone/**'], languageOptions: { globals: globals.jest } },
  {
    files: [...TESTS, 'mobile/src/i18n/text/**'],
    rules: { 'max-lines': ['error', 450], 'react-hooks/rules-of-hooks': 'off' },
  },
];
