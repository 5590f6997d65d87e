import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/test/**'];

const mayNotImport = (target, ...from) => ({ target, from });

/** Imports run one way: a folder of `root` may not import from one that is listed before it. */
const layers = (root, names) =>
  names
    .split(' ')
    .map((name) => `${root}/${name}`)
    .map((folder, index, folders) => mayNotImport(folder, ...folders.slice(0, index)))
    .slice(1);

const ZONES = [
  mayNotImport('packages/shared', 'server', 'mobile', 'web', 'scripts', 'bench'),
  mayNotImport('server', 'mobile', 'web', 'scripts', 'bench'),
  mayNotImport('mobile/src', 'server', 'web', 'scripts', 'bench'),
  mayNotImport('web/src', 'server', 'mobile', 'scripts', 'bench'),
  ...layers('packages/shared/src', 'api schemas guidance briefing map places text calc constants'),
  ...layers(
    'server',
    'commands middleware routes realtime jobs services repositories roads tracks geo media lessons messaging db config lib',
  ),
  ...layers(
    'mobile/src',
    'navigation screens components hooks device runtime auth data store i18n theme lib',
  ),
  mayNotImport('server/routes', 'server/repositories'),
  mayNotImport('mobile/src/device', 'mobile/src/runtime', 'mobile/src/data', 'mobile/src/store'),
];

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
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
    },
  },
  { ignores: TESTS, rules: { 'import-x/no-restricted-paths': ['error', { zones: ZONES }] } },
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
