import { epochMs, MINUTE_MS } from '@pet-clinic/contracts/india-time';

import { bookOpening, dayOf, findOpening, reviewPath, timeOf, upcomingVisits } from './support/diary';
import { expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screen-checks';

test('Acceptance check 4: Late cancellation', async ({ page, api, owner, demo }) => {
  await owner.addPet();
  const opening = await findOpening(api);
  await demo.setClock(new Date(epochMs(opening.slot.start) - 90 * MINUTE_MS));
  await page.goto(reviewPath(opening));
  await expect(shown(page, 'This visit starts within 2 hours')).toBeVisible();
  await page.getByRole('radio', { name: 'Pay at clinic' }).click();
  await button(page, 'Confirm booking').click();
  await button(page, 'Done').click();
  await expect(button(page, /^Next appointment/)).toContainText(`Today, ${timeOf(opening.slot.start)}`);
  await button(page, /^Next appointment/).click();

  await expect(button(page, 'Cancel visit')).toBeDisabled();
  await expect(button(page, 'Reschedule')).toBeDisabled();
  await expect(shown(page, 'less than 2 hours away')).toBeVisible();
  await expect(button(page, 'Call clinic')).toBeEnabled();
  await checkScreen(page, 'visit-too-late');
});

test("a visit moves to another clinic, and both clinics' feeds show it", async ({ page, api, owner }) => {
  const opening = await findOpening(api);
  const visit = await bookOpening(owner, opening);
  const { items: clinics } = await api.get('/clinics');
  const other = clinics.find(
    (each) => each.city === 'Bengaluru' && each.id !== visit.clinicId && each.services.includes('grooming'),
  );
  await page.goto(`/appointments/${visit.id}/reschedule`);
  await button(page, 'Change clinic').click();
  await checkScreen(page, 'reschedule-clinic');
  await shown(page, new RegExp(`^${other.name}$`)).click();
  // The other clinic may be closed on the day of the visit.
  await button(page, /^\w{3} \d+ \w{3}, \d+ /)
    .last()
    .click();
  await page
    .getByRole('button', { name: /^\d+:\d\d [ap]m/, disabled: false })
    .last()
    .click();
  await button(page, /^Move to /).click();

  await expect(shown(page, new RegExp(`^From .*${opening.clinic.name}`))).toBeVisible();
  expect(await upcomingVisits(owner)).toMatchObject([{ reference: visit.reference, clinicId: other.id }]);
  for (const clinicId of [visit.clinicId, other.id]) {
    const { key } = await api.post('/demo/clinic-keys', { clinicId });
    const { items } = await api.as(key).get('/clinic-system/changes?limit=100');
    expect(items.at(-1)).toMatchObject({ id: visit.id, data: { clinicId: other.id } });
  }
});

test.describe('on a phone set to Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a visit is rescheduled in India time, keeps its reference, and is then cancelled', async ({
    page,
    api,
    owner,
  }) => {
    const opening = await findOpening(api);
    const visit = await bookOpening(owner, opening);
    const { start } = opening.others.at(-1)!;
    const when = `${dayOf(start)}, ${timeOf(start)} IST`;
    await page.goto('/appointments');
    await button(page, /for Bruno/).click();
    await button(page, 'Reschedule').click();
    await button(page, new RegExp(`^${timeOf(start)} IST`)).click();
    await checkScreen(page, 'reschedule');
    await button(page, `Move to ${when}`).click();

    await expect(shown(page, `From ${dayOf(visit.start)}, ${timeOf(visit.start)} IST`)).toBeVisible();
    await checkScreen(page, 'visit');
    expect(await upcomingVisits(owner)).toMatchObject([{ reference: visit.reference, start }]);

    await button(page, 'Cancel visit').click();
    await button(page, 'Yes, cancel it').click();
    await expect(button(page, 'Book again')).toBeVisible();
    await button(page, 'Back').click();
    await expect(shown(page, 'No upcoming appointments')).toBeVisible();
    await page.getByRole('tab', { name: 'Past' }).click();
    await expect(button(page, new RegExp(`${when}.*Cancelled$`))).toBeVisible();
  });
});
