const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/__tests__/**', 'dev/screenshots/**'];

const DEV_IMPORTS = ['@/dev/*', '@/tests/*'];
const SERVER_IMPORTS = ['@/functions/*', 'firebase-admin*', 'firebase-functions*', 'node:*'];
const FIREBASE_IMPORTS = ['firebase/*'];
const SCREEN_IMPORTS = ['@/screens/*'];
const UI_IMPORTS = [...SCREEN_IMPORTS, '@/components/*', '@/contexts/*', '@/navigation/*', '@/lib/hooks/*'];
const NATIVE_IMPORTS = ['react', 'react-native*', 'expo', 'expo-*', '@react-navigation/*'];

/** Restricts what `files` may import. Type imports are exempt from `forbiddenValues` only. */
function defineLayer(files, forbidden, forbiddenValues = []) {
  const message = 'This import crosses a layer boundary; see docs/architecture.md.';
  const patterns = [
    { group: ['../*'], message: 'Import from outside the directory with the @/ alias.' },
    { group: [...DEV_IMPORTS, ...forbidden], message },
    ...forbiddenValues.map((pattern) => ({ group: [pattern], message, allowTypeImports: true })),
  ];
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/cache/', 'screenshots/', 'test-results/']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'no-console': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The compiler checks these, without parsing every dependency a second time.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // `async` without `await` turns a synchronous adapter's exception into a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  { files: ['dev/**', 'tests/**'], rules: { 'no-console': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  defineLayer(
    ['index.tsx', 'App.tsx', 'config/**', 'constants/**'],
    [...SERVER_IMPORTS, ...FIREBASE_IMPORTS],
  ),
  defineLayer(
    ['screens/**', 'navigation/**'],
    [...SERVER_IMPORTS, ...FIREBASE_IMPORTS, '@/lib/api/*', '@/lib/storage/*'],
    ['@/lib/services/*'],
  ),
  defineLayer(
    ['components/**'],
    [...SERVER_IMPORTS, ...FIREBASE_IMPORTS, ...SCREEN_IMPORTS, '@/lib/api/*', '@/lib/storage/*'],
    ['@/lib/services/*'],
  ),
  defineLayer(['contexts/**', 'lib/hooks/**'], [...SERVER_IMPORTS, ...FIREBASE_IMPORTS, ...SCREEN_IMPORTS]),
  defineLayer(
    ['lib/services/**'],
    [...SERVER_IMPORTS, ...FIREBASE_IMPORTS, ...UI_IMPORTS, ...NATIVE_IMPORTS],
    ['@/lib/platform/*'],
  ),
  defineLayer(['lib/api/**'], [...SERVER_IMPORTS, ...UI_IMPORTS, ...NATIVE_IMPORTS, '@/lib/services/*']),
  defineLayer(
    ['lib/storage/**', 'lib/i18n/**', 'lib/utils/**'],
    [...SERVER_IMPORTS, ...FIREBASE_IMPORTS, ...UI_IMPORTS, ...NATIVE_IMPORTS, '@/lib/services/*'],
  ),
  defineLayer(
    ['lib/platform/**'],
    [...SERVER_IMPORTS, ...FIREBASE_IMPORTS, ...UI_IMPORTS, '@/lib/services/*'],
  ),
  defineLayer(['functions/**'], [...FIREBASE_IMPORTS, ...UI_IMPORTS, ...NATIVE_IMPORTS, '@/lib/*']),
  defineLayer(
    ['domain/**'],
    [...SERVER_IMPORTS, ...FIREBASE_IMPORTS, ...UI_IMPORTS, ...NATIVE_IMPORTS, '@/lib/*', '@/constants/*'],
  ),
]);
