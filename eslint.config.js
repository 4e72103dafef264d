const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const boundaries = require('eslint-plugin-boundaries');
const i18nJson = require('eslint-plugin-i18n-json');
const i18next = require('eslint-plugin-i18next');

const SLICED_LAYERS = ['pages', 'widgets', 'features', 'entities'];
const TESTS = ['**/*.test.{ts,tsx}', 'test-support/**', 'e2e/**'];

/** A layer may use shared code, and the public files of the layers below. */
const layerPolicies = ['app', ...SLICED_LAYERS].map((type, depth) => ({
  from: { element: { type } },
  allow: {
    to: [
      { element: { type: 'shared' } },
      ...SLICED_LAYERS.slice(depth).map((lower) => ({
        element: {
          type: lower,
          fileInternalPath:
            lower === 'entities' ? ['index.ts', 'lib/**'] : 'index.ts',
        },
      })),
    ],
  },
}));

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.cache', 'ios', 'android', 'test-results'] },
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The compiler checks these, far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', 'targets/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { boundaries, i18next },
    settings: {
      'boundaries/elements': [
        { type: 'app', pattern: 'src/app' },
        ...SLICED_LAYERS.map((type) => ({ type, pattern: `src/${type}/*` })),
        { type: 'shared', pattern: 'src/shared' },
      ],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        { default: 'disallow', policies: layerPolicies },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['label', 'title', 'hint', 'placeholder', 'aria-label'],
          },
        },
      ],
      // A log could carry journal text off the phone.
      'no-console': 'error',
    },
  },
  {
    files: ['src/{entities,features}/*/lib/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@/shared/ui)',
              allowTypeImports: true,
              message: 'Rules are pure: no React or Expo.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/shared/locales/es/*.json'],
    plugins: { 'i18n-json': i18nJson },
    processor: { meta: { name: 'i18n-json' }, ...i18nJson.processors['.json'] },
    rules: {
      'i18n-json/identical-keys': [
        'error',
        {
          filePath: Object.fromEntries(
            require('node:fs')
              .readdirSync(`${__dirname}/src/shared/locales/en`)
              .map((file) => [
                file,
                `${__dirname}/src/shared/locales/en/${file}`,
              ])
          ),
        },
      ],
    },
  },
]);
