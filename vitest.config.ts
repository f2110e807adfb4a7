import { defineConfig } from 'vitest/config';

const api = ['backend/src/**/*.test.ts'];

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
