import { defineConfig } from 'vitest/config';

import { findPostgresBin } from './scripts/postgres-bin.ts';

const api = ['backend/src/**/*.test.ts'];
// These are long and test the HTTP layer, so one database is enough.
const onOneDatabase = ['**/every-route.test.ts', '**/live-mode.test.ts'];

export default defineConfig({
  test: {
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'contracts', include: ['contracts/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'embedded',
          include: api,
          exclude: findPostgresBin() ? onOneDatabase : [],
          isolate: false,
          globalSetup: 'backend/testing/with-embedded.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: api,
          isolate: false,
          globalSetup: 'backend/testing/with-postgres.ts',
        },
      },
      { extends: true, test: { name: 'proof', include: ['backend/proof/*.test.ts'] } },
    ],
  },
});
