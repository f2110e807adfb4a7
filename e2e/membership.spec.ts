import type { ServiceItem } from '@pet-clinic/contracts/clinics';

import { findOpening, reviewPath } from './support/diary';
import { expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screen-checks';

test('Acceptance check 5: Member discount', async ({ page, api, owner }) => {
  await owner.addPet();
  const opening = await findOpening(api);
  const services: ServiceItem[] = (await api.get('/services')).items;
  const service = services.find(
    ({ category, pricePaise }) => category === 'grooming' && pricePaise === 100_000,
  )!;
  await page.goto('/account');
  await button(page, /^Membership/).click();
  await expect(shown(page, '10% off grooming')).toBeVisible();
  await checkScreen(page, 'membership-plans');

  await test.step('a declined purchase buys nothing', async () => {
    await button(page, 'Join for ₹999').click();
    await checkScreen(page, 'membership-store');
    await button(page, 'Decline purchase').click();
    await expect(shown(page, 'Purchase failed')).toBeVisible();
    expect((await owner.api.get('/memberships')).items).toEqual([]);
  });

  await button(page, 'Join for ₹999').click();
  await button(page, 'Approve purchase').click();
  await expect(shown(page, 'Purchase complete')).toBeVisible();
  await checkScreen(page, 'membership-joined');
  await button(page, 'Back').click();
  await expect(shown(page, /^Member until/)).toBeVisible();
  await expect(page).toHaveURL('/account');

  await page.goto(reviewPath({ ...opening, service }));
  await expect(shown(page, 'Member discount').locator('..')).toContainText('−₹100');
  await expect(page.getByTestId('price-total')).toContainText('₹900');
  await checkScreen(page, 'membership-review');
});

test('a renewal whose request or answer was lost is completed on the next start, once', async ({
  page,
  owner,
}) => {
  await owner.api.post('/memberships', { planId: 'care', receipt: `demo:${owner.id}` });
  const countOf = async (path: string) => (await owner.api.get(path)).items.length;
  let losing: 'request' | 'answer' | 'nothing' = 'request';
  await page.route('**/api/v1/memberships', async (route) => {
    if (losing === 'nothing') return route.continue();
    if (losing === 'answer') await route.fetch();
    return route.fulfill({ status: 504 });
  });

  await page.goto('/membership');
  await page.getByRole('radio', { name: /^Complete Care/ }).click();
  await button(page, 'Renew for ₹2,499').click();
  await button(page, 'Approve purchase').click();
  await expect(shown(page, 'Your purchase is not confirmed yet')).toBeVisible();
  await checkScreen(page, 'membership-unconfirmed');
  expect(await countOf('/memberships')).toBe(1);

  losing = 'answer';
  await Promise.all([
    page.waitForResponse((response) => response.status() === 504),
    button(page, 'Finish purchase').click(),
  ]);
  expect(await countOf('/memberships')).toBe(2);

  losing = 'nothing';
  await page.reload();
  await expect(shown(page, 'Purchase complete')).toBeVisible();
  await expect(shown(page, 'Then Complete Care (sample)')).toBeVisible();
  await checkScreen(page, 'membership-renewed');
  expect(await Promise.all(['/memberships', '/payments', '/invoices'].map(countOf))).toEqual([2, 2, 2]);
});
