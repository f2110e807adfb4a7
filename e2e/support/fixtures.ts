import { test as base, expect } from '@playwright/test';

import { ApiCaller } from './api-client';
import { DemoControls } from './demo-controls';
import { DemoServer } from './demo-server';
import { signInBrowser, signUpOwner, type TestOwner } from './owners';

interface TestFixtures {
  /** The API, signed out. */
  api: ApiCaller;
  demo: DemoControls;
  /** A new account in Bengaluru with no pets. `page` opens signed in as it. */
  owner: TestOwner;
}

export const test = base.extend<TestFixtures, { server: DemoServer }>({
  server: [
    async ({}, use) => {
      const server = await DemoServer.start();
      await use(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  api: ({ server }, use) => use(new ApiCaller(server.url)),
  demo: async ({ api }, use) => {
    const demo = new DemoControls(api);
    await use(demo);
    await demo.reset();
  },
  owner: async ({ api, context }, use) => {
    const owner = await signUpOwner(api);
    await signInBrowser(context, owner);
    await use(owner);
  },
  page: async ({ page }, use) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await use(page);
    expect(crashes).toEqual([]);
  },
});

export { expect };
