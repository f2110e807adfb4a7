import type { Page } from '@playwright/test';

import { bookOpening, dayOf, findOpening, timeOf } from './support/diary';
import { expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screen-checks';

const field = (page: Page, label: string | RegExp) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

test('Acceptance check 9: Vaccination reminder', async ({ page, owner }) => {
  const pet = await owner.addPet();
  await page.goto(`/pets/${pet.id}`);
  await tab(page, 'Reminders').click();
  await expect(shown(page, 'No reminders yet')).toBeVisible();
  await checkScreen(page, 'reminders-empty');

  await tab(page, 'Vaccinations').click();
  await button(page, 'Upload a record').click();
  await field(page, /^Title/).fill('Vaccination card');
  await field(page, /^Vaccine name/).fill('Rabies');
  await field(page, /^Next due date/).fill('2099-01-05');
  await button(page, 'Save record').click();
  await tab(page, 'Reminders').click();
  await expect(button(page, 'Rabies, Vaccination · 5 Jan 2099')).toBeVisible();
});

test('a repeating reminder is added, due on Home, done, edited and deleted', async ({
  page,
  owner,
  demo,
}) => {
  await demo.setClock('2027-03-01T11:00:00+05:30');
  const pet = await owner.addPet();
  await page.goto(`/pets/${pet.id}`);
  await tab(page, 'Reminders').click();
  await button(page, 'Add reminder').click();
  await button(page, 'Grooming').click();
  await field(page, 'Title').fill('Nail trim');
  await field(page, 'Due date').fill('2027-02-28');
  await button(page, '30 days').click();
  await button(page, 'Save reminder').click();
  await expect(shown(page, 'Choose today or a later date.')).toBeVisible();
  await checkScreen(page, 'reminder-new');
  await field(page, 'Due date').fill('2027-03-03');
  await button(page, 'Save reminder').click();
  await expect(button(page, 'Nail trim, Grooming · 3 Mar 2027 · Every 30 days')).toBeVisible();
  await expect(page).toHaveURL(/\/pets\//);

  await page.goto('/');
  await expect(shown(page, 'Due in 2 days')).toBeVisible();
  await checkScreen(page, 'home-due');
  await button(page, 'Book: Bruno: Nail trim').click();
  await expect(page).toHaveURL(`/book?category=grooming&petId=${pet.id}`);
  await button(page, 'Back').click();
  await page.getByRole('checkbox', { name: 'Done: Bruno: Nail trim' }).click();
  await expect(shown(page, 'Due reminders')).toBeHidden();

  await button(page, "Bruno's profile").click();
  await tab(page, 'Reminders').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  await checkScreen(page, 'pet-reminders');
  await button(page, /^Nail trim, Grooming · 2 Apr 2027/).click();
  await field(page, 'Title').fill('Paw care');
  await field(page, /^Days between repeats/).fill('४५');
  await checkScreen(page, 'reminder-edit');
  await button(page, 'Save reminder').click();
  await button(page, 'Paw care, Grooming · 2 Apr 2027 · Every 45 days').click();
  await button(page, 'Delete reminder').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Recently done')).toBeVisible();
  await expect(shown(page, 'Paw care')).toBeHidden();
  expect((await owner.api.get('/reminders')).items).toMatchObject([{ title: 'Nail trim', done: true }]);

  await page.goto('/notifications');
  await page.getByRole('switch', { name: 'Grooming' }).click();
  await expect.poll(async () => (await owner.api.get('/me')).notifications.grooming).toBe(false);
  await checkScreen(page, 'notifications');
});

test("the confirmation's reminder follows a reschedule", async ({ page, api, owner }) => {
  const opening = await findOpening(api);
  const visit = await bookOpening(owner, opening);
  const { start } = opening.others.at(-1)!;
  const saved = async () => (await owner.api.get('/reminders')).items;
  const toggle = page.getByRole('switch', { name: 'Add a reminder' });

  await page.goto(`/appointments/${visit.id}/confirmation`);
  for (const count of [1, 0, 1]) {
    await toggle.click();
    await expect.poll(saved).toHaveLength(count);
  }
  await expect(toggle).toBeChecked();
  await checkScreen(page, 'confirmation-reminder');

  await page.goto(`/reminders/${(await saved())[0].id}`);
  await button(page, 'View appointment').click();
  await button(page, 'Reschedule').click();
  await button(page, new RegExp(`^${timeOf(start)}`)).click();
  await button(page, /^Move to/).click();
  await expect(shown(page, /^From /)).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, `Booked visit · ${dayOf(start)}, ${timeOf(start)}`)).toBeVisible();
  await checkScreen(page, 'reminder-of-visit');
});
