import type { Clinic } from '@pet-clinic/contracts/clinics';
import { indiaDate, indiaInstant, shiftDate } from '@pet-clinic/contracts/india-time';
import type { Page } from '@playwright/test';

import type { ApiCaller } from './support/api-client';
import { expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screen-checks';

// On the Delhi side of the border, yet nearer to Gurugram's DLF Phase 3 than to Vasant Kunj.
const AT_BORDER = { geolocation: { latitude: 28.505, longitude: 77.11 }, permissions: ['geolocation'] };

const tomorrowAt = (clock: string) => indiaInstant(shiftDate(indiaDate(Date.now()), 1), clock);
const rows = (page: Page) => page.getByRole('button', { name: /^[\w ]+ Pet (Clinic|Hospital), / });
const row = (page: Page, name: string) => rows(page).filter({ hasText: name });

const clinicIn = async (api: ApiCaller, area: string) =>
  ((await api.get('/clinics')).items as Clinic[]).find((clinic) => clinic.area === area)!;

/** Doubles every text, as a phone's largest setting does, and asserts that none is cut off sideways. */
async function expectLargeTextFits(page: Page, name: string) {
  const cutOff = await page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[role=main] [dir=auto]')].filter(
      (text) => text.offsetParent && !text.closest('[aria-hidden=true]'),
    );
    for (const text of texts) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.style.fontSize = `calc(${fontSize} * 2)`;
      text.style.lineHeight = `calc(${lineHeight} * 2)`;
    }
    // The filter chips scroll sideways by design.
    return texts
      .filter((text) => !text.closest('[aria-pressed]'))
      .filter(
        (text) => text.scrollWidth > text.clientWidth + 1 || text.getBoundingClientRect().right > innerWidth,
      )
      .map((text) => text.textContent);
  });
  expect(cutOff, name).toEqual([]);
}

/** Catches the numbers that the app hands to the dialer. */
async function watchCalls(page: Page) {
  const calls: string[] = [];
  await page.exposeFunction('noteCall', (link: string) => calls.push(link.slice('tel:'.length)));
  await page.addInitScript(`navigation.addEventListener('navigate', (event) => {
    if (!event.destination.url.startsWith('tel:')) return;
    event.preventDefault();
    noteCall(event.destination.url);
  })`);
  return calls;
}

test.describe('near the Delhi–Gurugram border', () => {
  test.use(AT_BORDER);

  test('the nearest come first across the border, and an earliest time books', async ({
    page,
    owner,
    demo,
  }) => {
    await demo.setClock(tomorrowAt('12:00'));
    await owner.addPet();
    const sent: string[] = [];
    page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
    await page.goto('/clinics');
    await expect(rows(page).nth(0)).toContainText('DLF Phase 3, Gurugram · 2 km');
    await expect(rows(page).nth(1)).toContainText('Vasant Kunj, Delhi · 5.1 km');
    await checkScreen(page, 'finder');

    await button(page, 'Service').click();
    await page.getByRole('radio', { name: 'X-ray' }).click();
    await expect(rows(page).first()).toContainText('Jamun Pet Clinic');
    await button(page, 'Soonest first').click();
    await checkScreen(page, 'finder-service');
    await button(page, /^Earliest at Aravalli Pet Hospital/).click();
    await expect(page.getByLabel('Notes for the clinic')).toBeVisible();
    await expect(shown(page, /Aravalli Pet Hospital/).first()).toBeVisible();
    expect(sent.filter((request) => /28\.505|77\.11/.test(request))).toEqual([]);
  });

  test('at 2 am the emergency call skips nearer clinics that are shut', async ({
    page,
    api,
    owner,
    demo,
  }) => {
    await owner.addPet();
    await demo.setClock(tomorrowAt('02:00'));
    const calls = await watchCalls(page);
    await page.goto('/clinics');
    await expect(rows(page).first()).toContainText(/Palash Pet Clinic.*Opens (9|10) am/);
    await button(page, 'Open now').click();
    await expect(shown(page, 'No clinics match')).toBeVisible();

    await button(page, 'Emergency call').click();
    await checkScreen(page, 'emergency');
    await button(page, 'Call Aravalli Pet Hospital').click();
    await button(page, 'No answer? Try Amaltas Pet Hospital').click();
    const expected = [await clinicIn(api, 'Sector 56'), await clinicIn(api, 'Greater Kailash')];
    await expect.poll(() => calls).toEqual(expected.map(({ phone }) => phone));
  });
});

test('with location denied, clinics are grouped by city and can be searched', async ({
  page,
  context,
  owner,
}) => {
  await owner.addPet();
  await page.goto('/clinics');
  await expect(shown(page, /never leaves this phone/)).toBeVisible();
  await checkScreen(page, 'finder-unasked');
  await context.grantPermissions([]);
  await button(page, 'Use my location').click();
  await expect(shown(page, 'Location is not allowed')).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Bengaluru',
    'Delhi',
    'Gurugram',
    'Hyderabad',
    'Mumbai',
    'Pune',
  ]);

  await page.getByRole('searchbox').fill(' vasantKUNJ ');
  await expect(rows(page)).toContainText(['Jamun Pet Clinic']);
  await page.getByRole('searchbox').fill('gurgaon');
  await expect(rows(page)).toHaveCount(2);
  await button(page, '24/7').click();
  await expect(rows(page)).toHaveText([/Aravalli Pet Hospital/]);
});

test('a closure day shows in the list and on the clinic', async ({ page, api, owner, demo }) => {
  await owner.addPet();
  const clinic = await clinicIn(api, 'Koramangala');
  await demo.setClock(indiaInstant(clinic.closures[0]!.date, '12:00'));
  await page.goto('/clinics');
  await expect(row(page, clinic.name)).toContainText(/Closed today · Opens tomorrow (9|10) am/);
  await row(page, clinic.name).click();
  await expect(shown(page, /\(today\)$/).locator('..')).toContainText('Closed');
  await expect(shown(page, 'Staff training')).toBeVisible();
  await expect(button(page, 'General consultation, ₹700 · 30 min')).toBeVisible();
  await checkScreen(page, 'clinic');
  await expectLargeTextFits(page, 'clinic');
  await button(page, 'Book here').click();
  await expect(page).toHaveURL(/\/book\?clinicId=koramangala/);
});

test.describe('on a phone in Los Angeles', () => {
  test.use({
    timezoneId: 'America/Los_Angeles',
    geolocation: { latitude: 34.05, longitude: -118.24, accuracy: 3000 },
    permissions: ['geolocation'],
  });

  test('hours are in India time, and the clinics are said to be far', async ({ page, owner, demo }) => {
    await owner.addPet();
    await demo.setClock(tomorrowAt('12:00'));
    await page.goto('/clinics');
    await expect(row(page, 'Rain Tree Pet Hospital')).toContainText(/About [\d,]+\skm.*Open until 10 pm IST/);
    await expect(shown(page, /You are far from our clinics.*in Delhi/)).toBeVisible();
    await expectLargeTextFits(page, 'finder');
  });
});

test('signed out and offline at 2 am, the emergency call takes two taps', async ({
  page,
  context,
  api,
  demo,
}) => {
  await demo.setClock(tomorrowAt('02:00'));
  const calls = await watchCalls(page);
  await page.goto('/sign-in');
  await page.waitForFunction(() => JSON.stringify({ ...localStorage }).includes('Banyan Pet Hospital'));
  await context.route('**/api/v1/**', (route) => route.abort());
  await page.reload();
  await expect(button(page, 'Emergency call')).toBeVisible();
  await context.setOffline(true);

  await button(page, 'Emergency call').click();
  await checkScreen(page, 'emergency-city');
  await button(page, 'Pune, Call Banyan Pet Hospital').click();
  await expect.poll(() => calls).toEqual([(await clinicIn(api, 'Koregaon Park')).phone]);
});

test('the city and category filters combine, and Directions opens a map at the clinic', async ({
  page,
  owner,
}) => {
  await owner.addPet();
  // The link is caught before it leaves the browser.
  const links: string[] = [];
  await page.context().route(/^https:/, (route) => {
    links.push(route.request().url());
    return route.fulfill({ body: '' });
  });
  await page.goto('/clinics');
  await button(page, 'City').click();
  await page.getByRole('radio', { name: 'Mumbai' }).click();
  await expect(rows(page)).toHaveCount(3);
  await button(page, 'Service').click();
  await page.getByRole('radio', { name: 'Surgery (all)' }).click();
  await expect(rows(page)).toHaveCount(2);

  await row(page, 'Gulmohar Pet Hospital').click();
  await button(page, 'Directions').click();
  await expect.poll(() => links[0]).toMatch(/19\.0596.+72\.8295/);
});
