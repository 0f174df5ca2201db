import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/tests/**'];

/** Code in `folder` may not import from the named siblings. */
const layer = (root, folder, forbidden) => ({
  target: `${root}/${folder}`,
  from: forbidden.map((each) => `${root}/${each}`),
});

const zones = [
  { target: './contract', from: ['./client', './server', './dev'] },
  { target: './client', from: ['./server', './dev'] },
  { target: './server', from: ['./client', './dev'] },

  layer('./server/src', 'api', ['queries', 'jobs']),
  layer('./server/src', 'middleware', ['queries', 'jobs', 'api', 'adapters']),
  layer('./server/src', 'jobs', ['queries', 'api', 'adapters']),
  layer('./server/src', 'controllers', ['api', 'middleware', 'jobs', 'adapters']),
  layer('./server/src', 'queries', ['api', 'middleware', 'jobs', 'adapters', 'controllers']),
  layer('./server/src', 'core', ['api', 'middleware', 'jobs', 'adapters', 'controllers', 'queries']),

  layer('./client/src', 'routes', ['adapters']),
  layer('./client/src', 'screens', ['adapters', 'services']),
  layer('./client/src', 'hooks', ['adapters', 'screens', 'components']),
  layer('./client/src', 'components', ['adapters', 'screens', 'hooks', 'services']),
  layer('./client/src', 'services', ['adapters', 'routes', 'screens', 'hooks', 'components']),
  layer('./client/src', 'stores', ['adapters', 'routes', 'screens', 'hooks', 'components', 'services']),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/ios', '**/android', 'dev/.data']),
  expo,
  { files: ['**/*.{ts,tsx}'], rules: tseslint.configs.strict.at(-1).rules },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      // TypeScript checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['{client,contract}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: "Metro would bundle all 300 of its modules. Import from 'date-fns/<function>'." },
      ],
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
