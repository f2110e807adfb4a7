import { indiaDate, indiaInstant, shiftDate } from '@pet-clinic/contracts/india-time';
import type { Locator, Page, Route } from '@playwright/test';

import {
  dayOf,
  findOpening,
  leaveSeats,
  type Opening,
  reviewPath,
  timeOf,
  upcomingVisits,
} from './support/diary';
import { expect, test } from './support/fixtures';
import { hurryNextTimeout } from './support/network';
import { signInBrowser, signUpOwner } from './support/owners';
import { button, checkScreen, shown } from './support/screen-checks';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const serviceCard = (page: Page, { service }: Opening) =>
  page.getByRole('button', { name: `${service.name}, ₹` }).first();
const clinicRow = (page: Page, { clinic }: Opening) =>
  page.getByText(clinic.name, { exact: true }).filter({ visible: true });
const freeTimes = (page: Page) => page.getByRole('button', { name: /^\d+:\d\d [ap]m/, disabled: false });

test('Acceptance check 2: Grooming booking', async ({ page, api, owner, server }) => {
  await owner.addPet();
  const opening = await findOpening(api);
  const when = `${dayOf(opening.slot.start)}, ${timeOf(opening.slot.start)}`;
  await page.goto('/');
  await button(page, 'Book Grooming').click();
  await expect(serviceCard(page, opening)).toBeVisible();
  await checkScreen(page, 'book-service');

  await test.step('earliest times that arrive late move no clinic', async () => {
    const request = new Promise<Route>((hold) => page.route('**/availability/earliest*', hold, { times: 1 }));
    const lastClinic = button(page, / Pet (Clinic|Hospital), /).last();
    await serviceCard(page, opening).click();
    await expect(shown(page, /never leaves this phone/)).toBeVisible();
    const before = await lastClinic.boundingBox();
    await (await request).continue();
    await expect(button(page, /^Earliest at /).first()).toBeVisible();
    expect(await lastClinic.boundingBox()).toEqual(before);
  });
  await checkScreen(page, 'book-clinic');
  await clinicRow(page, opening).click();
  await button(page, new RegExp(`^${dayOf(opening.slot.start)},`)).click();
  const time = button(page, new RegExp(`^${timeOf(opening.slot.start)}`));
  await time.click();
  await page.getByLabel('Notes for the clinic').fill('Nervous of dryers');

  await test.step('Back keeps every choice', async () => {
    await button(page, 'Back').click();
    await expect(time).toHaveAttribute('aria-pressed', 'true');
    await checkScreen(page, 'book-time');
    await page.goBack();
    await clinicRow(page, opening).click();
    await expect(time).toHaveAttribute('aria-pressed', 'true');
    await time.click();
    await expect(page.getByLabel('Notes for the clinic')).toHaveValue('Nervous of dryers');
  });

  await page.getByRole('radio', { name: 'Pay at clinic' }).click();
  await checkScreen(page, 'book-review');
  await button(page, 'Confirm booking').click();
  await expect(heading(page, 'Booking confirmed')).toBeVisible();
  const [visit] = await upcomingVisits(owner);
  expect(visit).toMatchObject({ status: 'confirmed', payMode: 'clinic', notes: 'Nervous of dryers' });
  await expect(shown(page, visit!.reference)).toBeVisible();
  await expect(shown(page, when)).toBeVisible();
  await checkScreen(page, 'confirmation');

  await button(page, 'Done').click();
  await expect(button(page, /^Next appointment/)).toContainText(when);
  await checkScreen(page, 'home-booked');
  await page.getByRole('tab', { name: 'Appointments' }).click();
  const listed = button(
    page,
    `${opening.service.name} for Bruno, ${when}, ${opening.clinic.name}, Confirmed`,
  );
  await expect(listed).toBeVisible();
  await checkScreen(page, 'appointments');

  await test.step('it outlives the server being killed', async () => {
    await server.kill();
    try {
      await listed.click();
      await expect(shown(page, "You're offline")).toBeVisible();
      await expect(button(page, 'Cancel visit')).toBeDisabled();
      await checkScreen(page, 'visit-offline');
    } finally {
      await server.startAgain();
    }
    await expect(button(page, 'Cancel visit')).toBeEnabled();
    expect(await upcomingVisits(owner)).toMatchObject([{ reference: visit!.reference, status: 'confirmed' }]);
  });
});

for (const [shortcut, category, time] of [
  ['Book Grooming', 'grooming', '23:50'],
  ['Book Vet', 'consultation', '12:00'],
] as const) {
  test(`${shortcut} takes five taps from Home to a confirmed visit at ${time}`, async ({
    page,
    api,
    owner,
    demo,
  }) => {
    await demo.setClock(indiaInstant(shiftDate(indiaDate(Date.now()), 1), time));
    await owner.addPet();
    const opening = await findOpening(api, category);
    const taps: Locator[] = [
      button(page, shortcut),
      serviceCard(page, opening),
      clinicRow(page, opening),
      freeTimes(page).last(),
      button(page, 'Confirm booking'),
    ];
    await page.goto('/');
    for (const target of taps) await target.tap();

    await expect(heading(page, 'Booking confirmed')).toBeVisible();
    expect(await upcomingVisits(owner)).toMatchObject([{ category, status: 'confirmed' }]);
    await page.goBack();
    await expect(heading(page, 'Hello, Asha')).toBeVisible();
  });
}

test('Acceptance check 3: Two users, one slot', async ({ page, browser, api, owner }) => {
  const opening = await findOpening(api);
  await leaveSeats(api, opening, 1);
  const rival = await signUpOwner(api);
  await Promise.all([owner.addPet(), rival.addPet({ name: 'Simba' })]);
  const rivalBrowser = await browser.newContext();
  await signInBrowser(rivalBrowser, rival);
  const rivalPage = await rivalBrowser.newPage();

  await Promise.all([page.goto(reviewPath(opening)), rivalPage.goto(reviewPath(opening))]);
  await page.getByLabel('Notes for the clinic').fill('Sensitive skin');
  await button(rivalPage, 'Confirm booking').click();
  await expect(heading(rivalPage, 'Booking confirmed')).toBeVisible();
  await button(page, 'Confirm booking').click();

  await expect(heading(page, 'Slot just filled')).toBeVisible();
  await expect(shown(page, /^Nearest times at/)).toBeVisible();
  await checkScreen(page, 'slot-filled');
  expect(await upcomingVisits(owner)).toEqual([]);
  expect(await upcomingVisits(rival)).toHaveLength(1);
  await rivalBrowser.close();

  await button(page, 'See all times').click();
  await expect(button(page, timeOf(opening.slot.start))).toBeDisabled();
  await button(page, 'Back').click();
  await button(page, 'Confirm booking').click();
  await button(page.getByRole('dialog'), new RegExp(`^${dayOf(opening.slot.start)}, `))
    .first()
    .click();
  await expect(heading(page, 'Booking confirmed')).toBeVisible();
  const [visit] = await upcomingVisits(owner);
  expect(visit).toMatchObject({ notes: 'Sensitive skin', clinicId: opening.clinic.id });
  expect(visit!.start).not.toBe(opening.slot.start);
});

test('a refusal, a timeout and a lost answer each leave the review as it was, and book once', async ({
  page,
  api,
  owner,
  demo,
}) => {
  await owner.addPet();
  await page.goto(reviewPath(await findOpening(api)));
  const confirm = button(page, 'Confirm booking');

  await demo.fault('POST', '/appointments', 422);
  await confirm.click();
  await expect(page.getByRole('alert')).toBeVisible();

  await demo.fault('POST', '/appointments', 'timeout');
  await hurryNextTimeout(page);
  await confirm.click();
  await expect(shown(page, 'The server took too long to answer')).toBeVisible();
  expect(await upcomingVisits(owner)).toEqual([]);

  await page.route('**/api/v1/appointments', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await confirm.click();
  await expect(shown(page, "We couldn't reach the server")).toBeVisible();
  await confirm.click();
  await expect(heading(page, 'Booking confirmed')).toBeVisible();
  expect(await upcomingVisits(owner)).toHaveLength(1);
});

test('an owner with no pet adds one on the way, and one with several is asked which', async ({
  page,
  api,
  owner,
}) => {
  const opening = await findOpening(api);
  await page.goto('/appointments');
  await button(page, 'Book a visit').click();
  await checkScreen(page, 'book-type');
  await button(page, /^Grooming/).click();
  await serviceCard(page, opening).click();
  await button(page, 'Add pet').click();
  await page.getByLabel('Name', { exact: true }).fill('Bruno');
  await button(page, 'Save pet').click();
  await expect(heading(page, 'Choose a clinic')).toBeVisible();

  await owner.addPet({ name: 'Sheru' });
  await page.goto(reviewPath(opening));
  await expect(heading(page, 'Who is it for?')).toBeVisible();
  await checkScreen(page, 'book-pet');
  await button(page, /^Sheru/).click();
  await button(page, 'Confirm booking').click();
  await expect(shown(page, 'See you and Sheru soon.')).toBeVisible();
});
