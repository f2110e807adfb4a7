import { bookOpening, findOpening } from './support/diary';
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

test('deleting an account says what will happen, and waits for a visit that cannot be cancelled', async ({
  page,
  api,
  owner,
  demo,
}) => {
  const visit = await bookOpening(owner, await findOpening(api));
  await demo.setClock(new Date(Date.parse(visit.start) - 3_600_000));
  await page.goto('/account');
  await button(page, 'Delete account').click();
  await expect(shown(page, /visits and placed orders are cancelled and refunded/)).toBeVisible();
  await expect(shown(page, /erased within 30 days/)).toBeVisible();
  await checkScreen(page, 'account-delete');

  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toContainText('You can delete your account after it ends');
  await checkScreen(page, 'account-delete-refused');
  expect((await owner.api.get(`/appointments/${visit.id}`)).status).toBe('confirmed');

  await demo.setClock(new Date(Date.parse(visit.end) + 60_000));
  await button(page, 'Delete my account').click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  expect((await owner.api.send('GET', '/me')).status).toBe(401);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.phone);
});
