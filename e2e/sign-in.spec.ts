import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screen-checks';
import { unusedPhone } from '../backend/testing/world';

async function askForCode(page: Page, phone: string) {
  await page.getByLabel('Mobile number').fill(phone);
  await button(page, 'Send code').click();
}

const demoCode = async (page: Page) => (await shown(page, /^Demo code/).innerText()).slice(-6);

test('Acceptance check 1: New user', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'This is a demo')).toBeVisible();
  await checkScreen(page, 'sign-in');
  await askForCode(page, '+1 415 555 0100');
  await expect(shown(page, 'Only Indian (+91) mobile numbers can sign in.')).toBeVisible();
  await askForCode(page, `0 ${unusedPhone()}`);
  const code = await demoCode(page);
  await checkScreen(page, 'code');
  await page.getByLabel('6-digit code').fill(code);

  await page.getByLabel('Your name').fill('Asha Rao');
  await button(page, 'Pune').click();
  await checkScreen(page, 'welcome');
  await button(page, 'Continue').click();

  await expect(shown(page, 'Add your first pet')).toBeVisible();
  await checkScreen(page, 'home-empty');
  await button(page, 'Add pet').click();
  await page.getByLabel('Name', { exact: true }).fill('Bruno');
  await button(page, 'Dog').click();
  await button(page, 'Save pet').click();
  await expect(page.getByRole('heading', { name: 'Bruno' })).toBeVisible();
  await button(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Hello, Asha' })).toBeVisible();
  await expect(button(page, 'Bruno')).toBeVisible();
  await expect(shown(page, 'No appointments yet')).toBeVisible();
  await checkScreen(page, 'home');
});

test('an unreachable server offers a retry, and wrong codes end in a wait under the field', async ({
  page,
}) => {
  await page.route('**/auth/otp', (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await askForCode(page, unusedPhone());
  await expect(shown(page, "We couldn't reach the server")).toBeVisible();
  await button(page, 'Retry').click();

  const code = await demoCode(page);
  for (let tries = 1; tries <= 6; tries++) {
    const answered = page.waitForResponse('**/auth/verify');
    await page.getByLabel('6-digit code').fill(String((Number(code) + tries) % 1e6).padStart(6, '0'));
    await answered;
    await expect(page.getByRole('alert')).toBeVisible();
  }
  await expect(page.getByRole('alert')).toHaveText(/^Too many wrong codes\. Try again in 1[45]:\d\d\.$/);
  await checkScreen(page, 'code-locked');
});

test("a dead token returns to Sign-in, and the next account sees nothing of the last one's", async ({
  page,
  owner,
}) => {
  await owner.addPet({ name: 'Zorawar' });
  await page.goto('/');
  await expect(button(page, 'Zorawar')).toBeVisible();

  await owner.api.post('/auth/sign-out');
  await page.reload();
  await askForCode(page, unusedPhone());
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Zorawar');
  await button(page, 'Use this code').click();
  await page.getByLabel('Your name').fill('Vikram');
  await button(page, 'Delhi').click();
  await button(page, 'Continue').click();
  await expect(shown(page, 'Add your first pet')).toBeVisible();
});
