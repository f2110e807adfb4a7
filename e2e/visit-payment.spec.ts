import { epochMs, MINUTE_MS } from '@pet-clinic/contracts/india-time';

import { bookOpening, findOpening, leaveSeats, reviewPath, upcomingVisits } from './support/diary';
import { expect, test } from './support/fixtures';
import type { TestOwner } from './support/owners';
import { button, checkScreen, shown } from './support/screen-checks';

const paymentStatuses = async (owner: TestOwner) =>
  (await owner.api.get('/payments')).items.map((payment: { status: string }) => payment.status).sort();

test('a failed payment keeps its hold across a restart, a lost answer is checked, and cancelling refunds', async ({
  page,
  api,
  owner,
  demo,
}) => {
  await owner.addPet();
  await demo.nextPayment('failed');
  await page.goto(reviewPath(await findOpening(api)));
  await page.getByRole('radio', { name: 'Pay online' }).click();
  await button(page, /^Pay ₹/).click();
  await expect(shown(page, 'Payment failed')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/(10:0\d|9:\d\d) left to pay/);
  await checkScreen(page, 'payment-failed');

  await page.goto('/');
  await button(page, /^Next appointment.*Payment pending$/).click();
  await demo.nextPayment('success', 4000);
  await page.route(
    '**/api/v1/payments',
    async (route) => {
      await route.fetch({ timeout: 500 }).catch(() => undefined);
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, /^Retry payment/).click();
  await expect(shown(page, 'Checking payment')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
  expect(await paymentStatuses(owner)).toEqual(['failed', 'success']);

  await button(page, 'View details').click();
  await button(page, 'Cancel visit').click();
  await expect(shown(page, /You will get ₹[\d,]+ back in full/)).toBeVisible();
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, /was returned to the way you paid/)).toBeVisible();
  await checkScreen(page, 'visit-refunded');
  expect(await paymentStatuses(owner)).toEqual(['failed', 'refunded']);
});

test('a hold can be turned into pay-at-clinic', async ({ page, api, owner }) => {
  const hold = await bookOpening(owner, await findOpening(api), { payMode: 'online' });
  await page.goto(`/appointments/${hold.id}`);
  await button(page, 'Complete payment').click();
  await button(page, 'Pay at clinic instead').click();

  await expect(shown(page, /to pay at the clinic$/)).toBeVisible();
  expect(await upcomingVisits(owner)).toMatchObject([
    { id: hold.id, status: 'confirmed', payMode: 'clinic' },
  ]);
});

test('paying for a hold that ran out and was taken charges nothing and offers other times', async ({
  page,
  api,
  owner,
  demo,
}) => {
  const opening = await findOpening(api);
  const hold = await bookOpening(owner, opening, { payMode: 'online', notes: 'Hates baths' });
  await demo.setClock(new Date(epochMs(hold.createdAt) + 11 * MINUTE_MS));
  await leaveSeats(api, opening, 0);
  await page.goto(`/appointments/${hold.id}/confirmation`);
  await expect(shown(page, 'The hold has run out')).toBeVisible();
  await button(page, /^Pay ₹/).click();

  await expect(page.getByRole('heading', { name: 'Slot just filled' })).toBeVisible();
  expect(await paymentStatuses(owner)).not.toContain('success');
  await button(page.getByRole('dialog'), /\d:\d\d [ap]m$/)
    .first()
    .click();
  await expect(page.getByLabel('Notes for the clinic')).toHaveValue('Hates baths');
});

test('a price that changes under the review is shown before anything is charged', async ({
  page,
  api,
  owner,
  demo,
}) => {
  await owner.addPet();
  const opening = await findOpening(api);
  const service = { ...opening.service, id: 'repriced', pricePaise: 700_000 };
  const network = await demo.clinicSystem();
  await network.put('/clinic-system/services/repriced', service);
  await page.goto(reviewPath({ ...opening, service }));
  await page.getByRole('radio', { name: 'Pay online' }).click();
  await expect(button(page, 'Pay ₹7,000')).toBeEnabled();
  await network.put('/clinic-system/services/repriced', { ...service, pricePaise: 800_000 });
  await button(page, 'Pay ₹7,000').click();

  await expect(shown(page, 'Your total has changed to ₹8,000')).toBeVisible();
  await checkScreen(page, 'payment-repriced');
  expect(await paymentStatuses(owner)).toEqual([]);
  await button(page, 'Pay ₹8,000').click();
  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
  expect((await owner.api.get('/payments')).items).toMatchObject([{ amountPaise: 800_000 }]);
});
