import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';

const TOOLING = {
  regex: '^(\\.\\./)+(dev|test|bench)/|^@relevo/dev-app',
  message: 'Shipped code never imports dev, test or bench. An entry point hands stand-ins in.',
};

const TOO_HEAVY_FOR_THE_APP = {
  regex: '^(@relevo/domain/api/|@relevo/server|(zod|lucide-react-native|date-fns|date-fns-tz)$)',
  allowTypeImports: true,
  message: 'Too heavy for the app: import only types from here, and icons and functions singly.',
};

const restricted = (...patterns) => ({ '@typescript-eslint/no-restricted-imports': ['error', { patterns }] });

/**
 * TypeScript checks global names itself. In its files, the 1,100 browser globals would only be serialized
 * by eslint-plugin-import once for each import that it follows.
 */
function limitGlobalsToJavaScript(config) {
  const { globals, ...languageOptions } = config.languageOptions ?? {};
  if (!globals) return config;
  return [
    { ...config, languageOptions },
    { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals } },
  ];
}

export default defineConfig([
  globalIgnores(['**/dist', '**/dist-*', '**/.expo', '**/expo-env.d.ts', 'test-results', 'screenshots']),
  expo.map(limitGlobalsToJavaScript),
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'no-empty': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: '@relevo/**', group: 'external' },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['{domain,server}/**/*.ts'], rules: restricted(TOOLING) },
  { files: ['mobile/**/*.{ts,tsx}'], rules: restricted(TOOLING, TOO_HEAVY_FOR_THE_APP) },
]);
