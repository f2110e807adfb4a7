import { morningOf } from '@pet-clinic/contracts/reminders';

import { bookOpening, findOpening } from './support/diary';
import { expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screen-checks';

test('Acceptance check 10: Offline', async ({ page, api, owner, demo }) => {
  const opening = await findOpening(api);
  const { petId } = await bookOpening(owner, opening);
  const mili = await owner.addPet({ name: 'Mili', species: 'cat' });
  const missed = await bookOpening(owner, await findOpening(api), { petId });
  await owner.api.post(`/appointments/${missed.id}/cancel`);
  await owner.api.post(`/pets/${mili.id}/records`, { type: 'xray', title: 'Left paw', date: '2024-05-01' });
  await owner.api.post(`/pets/${mili.id}/reminders`, {
    type: 'checkup',
    title: 'Teeth',
    dueAt: morningOf('2024-06-01'),
  });
  const clinicSystem = await demo.clinicSystem();
  await clinicSystem.put(`/clinic-system/clinics/${opening.clinic.id}/invoices/offline`, {
    userId: owner.id,
    status: 'unpaid',
    lines: [{ desc: 'Ear drops', amountPaise: 40_000 }],
  });

  // Only Home is opened while connected. Invoices are the last of the account's lists to be saved.
  await page.goto('/');
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('"invoices"')));
  await page.route('**/api/v1/**', (route) => route.abort('internetdisconnected'));
  await page.reload();

  await expect(shown(page, "You're offline")).toBeVisible();
  for (const write of ['Book Vet', 'Book Grooming', 'Add pet', 'Book: Mili: Teeth'])
    await expect(button(page, write)).toBeDisabled();
  await expect(page.getByRole('checkbox', { name: 'Done: Mili: Teeth' })).toBeDisabled();
  await checkScreen(page, 'offline-home');

  await button(page, 'Mili').click();
  await button(page, 'Records').click();
  await expect(button(page, /^Left paw/)).toBeVisible();
  await checkScreen(page, 'offline-records');

  await page.goto(`/pets/${petId}?tab=appointments`);
  await expect(button(page, /for Bruno.*Confirmed$/)).toBeVisible();
  await button(page, /for Bruno.*Cancelled$/).click();
  await expect(shown(page, missed.reference)).toBeVisible();
  await expect(button(page, 'Book again')).toBeDisabled();

  await page.goto('/invoices');
  await button(page, /₹400, Unpaid$/).click();
  await expect(shown(page, 'Ear drops')).toBeVisible();
  await expect(button(page, 'Pay now')).toBeDisabled();

  await page.goto(`/clinics/${opening.clinic.id}`);
  await expect(page.getByRole('heading', { name: opening.clinic.name })).toBeVisible();
  await expect(shown(page, "You're offline")).toBeVisible();
  await page.unrouteAll();
  await expect(shown(page, "You're offline")).toBeHidden();
});

test('a dead link leads to Home, where a part that fails leaves the rest in view', async ({
  page,
  owner,
  demo,
}) => {
  await owner.addPet();
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/no-such-page');
  await expect(shown(page, 'Page not found')).toBeVisible();
  await checkScreen(page, 'not-found');

  await demo.fault('GET', '/appointments', 429, 100);
  // The offline copy asks for visits too, before invoices. Left to run later, it would mend Home ahead of Retry.
  const offlineCopy = page.waitForResponse('**/api/v1/invoices*');
  await button(page, 'Go to Home').click();
  await offlineCopy;
  await expect(page.getByRole('alert')).toContainText('Too many requests');
  await expect(button(page, 'Book Vet')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'home-failed');
  await demo.fault('GET', '/appointments', 429, 0);
  await button(page, 'Retry').click();
  await expect(shown(page, 'No appointments yet')).toBeVisible();
});
