import { epochMs, HOUR_MS } from '@pet-clinic/contracts/india-time';

import { bookOpening, findOpening, upcomingVisits } from './support/diary';
import { expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screen-checks';

test('the pet form checks its input, keeps it through a failure, and asks before discarding it', async ({
  page,
  owner,
  demo,
}) => {
  await page.goto('/pets/new');
  await page.getByLabel('Weight in kg').fill('heavy');
  await page.getByLabel('Date of birth').fill('2190-01-01');
  await button(page, 'Save pet').click();
  await expect(shown(page, 'Name is required.')).toBeVisible();
  await expect(shown(page, 'Enter a weight in kg')).toBeVisible();
  await checkScreen(page, 'pet-form');

  await page.getByLabel('Name', { exact: true }).fill('  Misty ');
  await page.getByLabel('Weight in kg').fill('४,५ kg');
  await expect(shown(page, 'A date of birth cannot be in the future.')).toBeVisible();
  await page.getByLabel('Date of birth').fill('2021-03-14');
  await button(page, 'Cat').click();
  await page.getByLabel('Breed').selectOption('Indie');
  await button(page, 'Female').click();
  await page.getByRole('switch', { name: 'Neutered or spayed' }).click();
  await button(page, 'Back').click();
  await expect(shown(page, 'Discard your changes?')).toBeVisible();
  await checkScreen(page, 'discard-dialog');
  await button(page, 'Keep editing').click();

  await demo.fault('POST', '/pets', 429);
  await button(page, 'Save pet').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'Save pet').click();
  await expect(shown(page, /^Female · \d+ years · 4\.5 kg · Neutered$/)).toBeVisible();
  await checkScreen(page, 'pet-profile');
  expect((await owner.api.get('/pets')).items).toMatchObject([
    { name: 'Misty', species: 'cat', breed: 'Indie', dob: '2021-03-14' },
  ]);

  await button(page, 'Edit Misty').click();
  await page.getByLabel('Name', { exact: true }).fill('Mishti');
  await button(page, 'Save pet').click();
  await expect(page.getByRole('heading', { name: 'Mishti', exact: true })).toBeVisible();
});

test('deleting a pet cancels its visits, unless one is inside the 2 hours', async ({
  page,
  api,
  owner,
  demo,
}) => {
  const visit = await bookOpening(owner, await findOpening(api));
  await demo.setClock(new Date(epochMs(visit.start) - HOUR_MS));
  await page.goto('/');
  await button(page, "Bruno's profile").click();
  await page.getByRole('tab', { name: 'Appointments' }).click();
  await expect(button(page, /for Bruno, .*Confirmed$/)).toBeVisible();
  await checkScreen(page, 'pet-visits');
  await button(page, 'Edit Bruno').click();
  await button(page, 'Delete pet').click();
  await expect(shown(page, /visits will be cancelled, and refunded.* Your invoices stay/)).toBeVisible();
  await button(page, 'Delete').click();
  await expect(button(page, 'Call clinic')).toBeVisible();
  await checkScreen(page, 'pet-delete-refused');
  expect(await upcomingVisits(owner)).toHaveLength(1);

  await demo.setClock(null);
  await button(page, 'Delete').click();
  await expect(shown(page, 'Add your first pet')).toBeVisible();
  expect(await upcomingVisits(owner)).toEqual([]);
});
