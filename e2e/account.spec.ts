import { expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screen-checks';

test('an owner changes their name and city, then signs out', async ({ page, owner }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(shown(page, `+91 98450 ${owner.phone.slice(-5)}`)).toBeVisible();
  await checkScreen(page, 'account');

  await button(page, 'Edit name and city').click();
  await page.getByLabel('Your name').fill(' ');
  await button(page, 'Save').click();
  await expect(shown(page, 'Name is required.')).toBeVisible();
  await page.getByLabel('Your name').fill('Meera Rao');
  await button(page, 'Pune').click();
  await checkScreen(page, 'account-edit');
  await button(page, 'Save').click();
  await expect(shown(page, 'Meera Rao')).toBeVisible();
  expect(await owner.api.get('/me')).toMatchObject({ name: 'Meera Rao', city: 'Pune' });

  await button(page, 'Sign out').click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  expect((await owner.api.send('GET', '/me')).status).toBe(401);
});
