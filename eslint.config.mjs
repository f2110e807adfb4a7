import { readdirSync } from 'node:fs';

import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import typescript from 'typescript-eslint';

const APP = 'apps/owner-app/src';
const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', 'e2e/**'];

/** Each layer of the app may import only the layers after it. */
const APP_LAYERS = [
  ['app'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['context'],
  ['device'],
  ['design', 'i18n'],
];
const appZones = APP_LAYERS.slice(1).flatMap((layer, index) =>
  layer.map((folder) => ({
    target: `${APP}/${folder}`,
    from: APP_LAYERS.slice(0, index + 1).flatMap((higher) => higher.map((name) => `${APP}/${name}`)),
    message: 'Imports point one way: routes, screens, components, services, contracts.',
  })),
);

const backendFolders = readdirSync(new URL('backend/src', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);
const backendZones = backendFolders.flatMap((importer) =>
  backendFolders
    .filter((imported) => imported !== importer && imported !== 'common')
    .map((imported) => {
      const isOffLimits =
        importer === 'common' ||
        imported === 'application' ||
        (imported === 'demo' && importer !== 'application');
      return {
        target: `backend/src/${importer}`,
        from: `backend/src/${imported}`,
        except: isOffLimits ? [] : ['./index.ts'],
        message: isOffLimits
          ? `${importer} may not use ${imported}.`
          : `Use ${imported} through its index file.`,
      };
    }),
);

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'apps/owner-app/public', 'data', 'test-results']),
  { files: ['apps/**'], extends: [expo], settings: { react: { version: '19.2' } } },
  { ignores: ['apps/**'], plugins: { import: importPlugin } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'apps/owner-app/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      // The compiler checks these already, and they parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['internal', 'parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@pet-clinic/**', group: 'external' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...appZones,
            ...backendZones,
            { target: 'contracts', from: ['apps', 'backend'] },
            { target: 'apps', from: 'backend' },
          ],
        },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
);
