import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const components = './src/components';
const screenAreas = readdirSync(new URL(`${components}/screens`, import.meta.url));

const layers = [
  { target: './src/utils', from: ['./src/state', components] },
  { target: './src/state', from: components },
  { target: `${components}/screens`, from: `${components}/navigation` },
  {
    target: [`${components}/tape`, `${components}/ui`],
    from: ['./src/state', `${components}/screens`, `${components}/navigation`],
  },
  { target: `${components}/ui`, from: `${components}/tape` },
  ...screenAreas.map((area) => ({
    target: `${components}/screens/${area}`,
    from: `${components}/screens`,
    except: [`./${area}`],
  })),
  { target: './src/utils/contract', from: './src', except: ['./utils/contract'] },
  { target: './src', from: './server' },
  { target: './server', from: './src', except: ['./utils/contract'] },
  {
    target: ['./server/features', './server/http'],
    from: './server/db',
    except: ['./viewer.ts', './generated.ts'],
    message: 'Routes reach the database only through the per-viewer transaction.',
  },
  { target: ['./server/features', './server/http'], from: ['./server/commands', './server/jobs'] },
];

const NO_MODAL = {
  name: 'react-native',
  importNames: ['Modal'],
  message: 'iOS shows one at a time, and drops a second. Use Sheet.',
};

const forbidImports = (regex, message) => ({
  'no-restricted-imports': [
    'error',
    { paths: [NO_MODAL], patterns: [{ regex, message, allowTypeImports: true }] },
  ],
});

// Each file is checked with the types of the first of these projects that includes it.
const TYPE_CHECKED = ['App.tsx', 'src/**', 'web/**', 'server/**'];
const PROJECTS = ['tsconfig.json', 'tsconfig.node.json'];

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', '.cache', '.toolchain', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.json' })],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: TYPE_CHECKED,
    ignores: ['**/*.js'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: PROJECTS, tsconfigRootDir: import.meta.dirname } },
    rules: {
      // A callback that is typed as a property can be passed around without its object.
      '@typescript-eslint/method-signature-style': 'error',
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    // A Fastify plugin says that it is ready by being async, whether or not it waits for anything.
    files: ['server/**'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: ['App.tsx', 'src/**', 'server/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layers }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExportAllDeclaration, ExportNamedDeclaration[source]',
          message: 'No barrel files: import from the file that defines it.',
        },
        {
          selector: 'JSXAttribute[name.name="role"] Literal[value=/^(alert|status)$/]',
          message: 'A phone does not speak this role. Use LiveText or useLiveRegion.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=/ScrollView/]:not(:has(> JSXAttribute[name.name="keyboardShouldPersistTaps"]))',
          message:
            'While a field has the focus, the first tap is lost. Set keyboardShouldPersistTaps.',
        },
        {
          selector: 'CallExpression[callee.property.name=/^(selectAll|returningAll)$/]',
          message: 'Name the columns: a prepared `select *` fails once an upgrade adds one.',
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      ...forbidImports('^lucide-react-native$', 'It adds 3.4 MB. Import from its icons/ folder.'),
    },
  },
  {
    files: ['src/utils/contract/**'],
    rules: forbidImports('^(?!zod$|\\.\\.?/)', 'The contract imports only zod and itself.'),
  },
  {
    files: ['server/features/**', 'server/http/**'],
    rules: forbidImports('^(pg|@electric-sql/.*)$', 'Use the per-viewer transaction.'),
  },
  {
    files: ['**/*.cjs', '__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['__tests__/**', 'bench/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
);
