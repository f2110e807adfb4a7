import { epochMs, MINUTE_MS } from '@pet-clinic/contracts/india-time';

import { bookOpening, dayOf, findOpening, timeOf, upcomingVisits } from './support/diary';
import { expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screen-checks';

test('Acceptance check 4: Late cancellation', async ({ page, api, owner, demo }) => {
  const visit = await bookOpening(owner, await findOpening(api));
  await demo.setClock(new Date(epochMs(visit.start) - 90 * MINUTE_MS));
  await page.goto('/');
  await expect(button(page, /^Next appointment/)).toContainText(`Today, ${timeOf(visit.start)}`);
  await button(page, /^Next appointment/).click();

  await expect(button(page, 'Cancel visit')).toBeDisabled();
  await expect(button(page, 'Reschedule')).toBeDisabled();
  await expect(shown(page, 'less than 2 hours away')).toBeVisible();
  await expect(button(page, 'Call clinic')).toBeEnabled();
  await checkScreen(page, 'visit-too-late');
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
