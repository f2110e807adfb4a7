import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { indiaDate, shiftDate } from '@pet-clinic/contracts/india-time';
import { test as base, expect } from '@playwright/test';

import { button, checkScreen, shown } from './support/screen-checks';
import { runCommand, startServerProcess } from '../backend/testing/server-process';
import { at, clientFor, ok, World } from '../backend/testing/world';

const CODE_SENDER = `
  import { writeFile } from 'node:fs/promises';
  export const codeSender = { send: (phone, code) => writeFile(new URL('code', import.meta.url), code) };
`;

/** An empty live server whose only provider is a code sender. */
const test = base.extend<{ live: { world: World; lastCode: () => Promise<string> } }>({
  live: async ({}, use) => {
    const folder = await mkdtemp(join(tmpdir(), 'pet-clinic-live-'));
    const env = {
      DATA_DIR: join(folder, 'data'),
      PROVIDERS: join(folder, 'providers.mjs'),
      SELLER_NAME: 'Test Clinics',
      SELLER_ADDRESS: '1 Test Road, Pune',
      SELLER_GSTIN: '27AAAAA0000A1Z5',
    };
    await writeFile(env.PROVIDERS, CODE_SENDER);
    const key = (await runCommand(env, 'keys')).stdout.trim();
    const server = await startServerProcess(env, 'serve');
    const world = new World(server.url);
    world.key = async () => clientFor(`${server.url}/api/v1/clinic-system`, key);
    await use({ world, lastCode: () => readFile(join(folder, 'code'), 'utf8') });
    await server.kill();
    await rm(folder, { recursive: true });
  },
});

test('with only a code sender, visits are paid at the clinic and nothing else is sold', async ({
  page,
  live: { world, lastCode },
}) => {
  const open = (path: string) => page.goto(world.url + path);
  const expectLive = async (text: string) => {
    await expect(shown(page, text)).toBeVisible();
    await expect(shown(page, /demo|sample|test store/i)).toHaveCount(0);
  };
  const date = shiftDate(indiaDate(Date.now()), 3);
  const [clinic, service] = [await world.clinic(), await world.service()];
  await world.product();
  ok(await world.slots(clinic.id, date, [['10:00', 1]]));
  ok(await world.push('/plans/care', { name: 'Care', durationDays: 30, pricePaise: 99_900, discounts: {} }));

  await open('/');
  await expectLive('Send code');
  await page.getByLabel('Mobile number').fill('98450 12345');
  await button(page, 'Send code').click();
  await expectLive('Enter your code');
  await page.getByLabel('6-digit code').fill(await lastCode());
  await page.getByLabel('Your name').fill('Asha Rao');
  await button(page, 'Pune').click();
  await button(page, 'Continue').click();
  await expectLive('Add your first pet');
  const { token, accountId } = await page.evaluate(() => JSON.parse(localStorage.credentials));
  const petId = (await world.pet(clientFor(`${world.url}/api/v1`, token))).id;

  const choices = { petId, clinicId: clinic.id, serviceItemId: service.id, start: at(date, '10:00') };
  await open(`/book?${new URLSearchParams(choices)}`);
  await expect(page.getByTestId('price-total')).toHaveText(/at .*clinic₹1,000$/);
  await expect(shown(page, 'Pay online')).toBeHidden();
  await button(page, 'Confirm booking').click();
  await expect(page).toHaveURL(/confirmation/);

  await open('/shop');
  await expectLive('Checkout is unavailable');
  await button(page, 'Food').click();
  await button(page, /^Add .* to cart$/).click();
  await button(page, /^View cart/).click();
  await expectLive('Checkout is unavailable');
  await expectLive('We do not deliver to Pune');
  await expect(button(page, /^(Pay|Place order)/)).toBeHidden();
  await checkScreen(page, 'live-cart');

  const bill = { userId: accountId, status: 'unpaid', lines: [{ desc: 'Ear drops', amountPaise: 40_000 }] };
  const invoice = ok(await world.push(`/clinics/${clinic.id}/invoices/first`, bill));
  await open(`/invoices/${invoice.id}`);
  await expectLive(`${invoice.number} at the desk of Test Clinic`);
  await expect(button(page, 'Pay now')).toBeHidden();
  await checkScreen(page, 'live-invoice');

  await open('/membership');
  await expectLive('Joining is unavailable');
  await expect(button(page, /^Join/)).toBeHidden();
});
