import { readFile, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { MAX_FILE_BYTES } from '@pet-clinic/contracts/media';
import type { Page } from '@playwright/test';
import Pdf from 'pdfkit';

import { expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screen-checks';
import { PDF as BROKEN_PDF, pdfOfSize } from '../backend/testing/files';

function realPdf(options = {}) {
  const document = new Pdf(options).fontSize(40).text('Test report');
  document.end();
  return buffer(document);
}

/** A JPEG that is stored on its side, as a phone's camera does, with a place in its EXIF data. */
async function sidewaysPhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 800 });
    const pen = canvas.getContext('2d')!;
    pen.fillStyle = 'tan';
    pen.fillRect(0, 0, 1200, 800);
    pen.clearRect(200, 250, 300, 300);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  const turnedRight = '4578696600004d4d002a00000008000101120003000000010006000000000000';
  const exif = Buffer.concat([Buffer.from(`ffe1002a${turnedRight}`, 'hex'), Buffer.from('GPS12.97')]);
  return Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);
}

/** Goes through the disk, as Playwright takes seconds to hand a page a large buffer. */
async function choose(page: Page, source: string, files: Record<string, Buffer>) {
  const pathOf = (name: string) => test.info().outputPath(name);
  for (const [name, bytes] of Object.entries(files)) await writeFile(pathOf(name), bytes);
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles(Object.keys(files).map(pathOf));
}

const pixelsOf = (page: Page, selector: string) =>
  page
    .locator(selector)
    .filter({ visible: true })
    .evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]);
const drawnPage = (page: Page) => page.locator('canvas[aria-busy="false"]');

test('Acceptance check 8: Oversized upload', async ({ page, owner }) => {
  const pet = await owner.addPet();
  const uploads: string[] = [];
  page.on('request', (request) => request.url().endsWith('/media') && uploads.push(request.url()));
  await page.goto(`/records?petId=${pet.id}`);
  await expect(shown(page, 'No records yet')).toBeVisible();
  await checkScreen(page, 'records-empty');
  await button(page, 'Upload a record').click();

  await choose(page, 'Files', {
    'big.pdf': pdfOfSize(12 * 2 ** 20),
    'empty.pdf': Buffer.alloc(0),
    'notes.pdf': Buffer.from('Plain text'),
    'largest.txt': pdfOfSize(MAX_FILE_BYTES),
  });
  await expect(page.getByRole('alert')).toHaveText([
    /big\.pdf.*larger than 10 MB/,
    /empty\.pdf.*is empty/,
    /notes\.pdf.*not a JPEG, PNG or PDF/,
  ]);
  await expect(button(page, /^Remove /)).toHaveAccessibleName('Remove largest.txt');
  await checkScreen(page, 'record-files-refused');

  await choose(
    page,
    'Files',
    Object.fromEntries(Array.from({ length: 10 }, (_, index) => [`${index}.pdf`, BROKEN_PDF])),
  );
  await expect(page.getByRole('alert')).toHaveText(/9\.pdf.*at most 10 files/);
  await expect(button(page, /^Remove /)).toHaveCount(10);
  expect(uploads).toEqual([]);
});

test('a record is uploaded, viewed, shared, edited and deleted', async ({ page, owner }) => {
  const pet = await owner.addPet();
  const stored = async () => (await owner.api.get(`/pets/${pet.id}/records`)).items;
  const locked = await realPdf({ userPassword: 'secret' });
  await page.goto(`/pets/${pet.id}`);
  await page.getByRole('tab', { name: 'Vaccinations' }).click();
  await button(page, 'Upload a record').click();
  await choose(page, 'Camera', { 'card.jpg': await sidewaysPhoto(page) });
  await choose(page, 'Files', {
    'report.pdf': await realPdf(),
    'locked.pdf': locked,
    'broken.pdf': BROKEN_PDF,
  });
  await page.getByLabel('Title').fill('टीका 1/2');
  await page.getByLabel('Vaccine name').fill('Rabies');
  await page.getByLabel('Next due date').fill('2020-01-01');
  await button(page, 'Save record').click();
  await expect(shown(page, 'The next due date cannot be before')).toBeVisible();
  await checkScreen(page, 'record-form');
  await page.getByLabel('Next due date').fill('2099-01-05');
  await button(page, 'Save record').click();

  await button(page, /^टीका 1\/2, Vaccination.*Rabies · Next due 5 Jan 2099$/).click();
  const photo = 'img[alt="टीका 1/2 1"]';
  await expect.poll(() => pixelsOf(page, photo)).toEqual([800, 1200]);
  const sent = await owner.api.send('GET', `/media/${(await stored())[0].fileKeys[0]}`);
  expect(Buffer.from(await sent.arrayBuffer()).toString('latin1')).not.toMatch(/Exif|GPS12/);

  const touch = await page.context().newCDPSession(page);
  for (const gap of [20, 30, 40, 60, 90, 120]) {
    const touchPoints = [-gap, gap].map((offset, id) => ({ id, x: 195 + offset, y: 450 }));
    await touch.send('Input.dispatchTouchEvent', {
      type: gap === 20 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  const photoWidth = async () => (await page.locator(photo).boundingBox())!.width;
  await expect.poll(photoWidth).toBeGreaterThan(500);
  const pinchedWidth = await photoWidth();
  await button(page, 'Zoom out').click();
  await expect.poll(photoWidth).toBeLessThan(pinchedWidth - 50);

  await button(page, 'File 2').click();
  await expect(drawnPage(page)).toBeVisible();
  await button(page, 'File 4').click();
  await expect(shown(page, 'This PDF looks damaged')).toBeVisible();
  await button(page, 'File 3').click();
  await expect(shown(page, 'This PDF needs a password')).toBeVisible();
  await checkScreen(page, 'record-locked-pdf');
  const [shared] = await Promise.all([page.waitForEvent('download'), button(page, 'Share').click()]);
  expect([shared.suggestedFilename(), await readFile(await shared.path())]).toEqual([
    'टीका 1 2 3.pdf',
    locked,
  ]);

  await button(page, 'Edit record').click();
  await page.getByLabel('Title').fill('Health card');
  await button(page, 'Other').click();
  await checkScreen(page, 'record-edit');
  await button(page, 'Remove File 4').click();
  await button(page, 'Remove File 3').click();
  await choose(page, 'Files', { 'more.pdf': await realPdf() });
  await button(page, 'Save record').click();
  await expect(page.getByRole('heading', { name: 'Health card' })).toBeVisible();
  expect(await stored()).toMatchObject([{ type: 'other', nextDueDate: null, fileKeys: { length: 3 } }]);

  await button(page, 'Delete record').click();
  await button(page, 'Delete').click();
  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(shown(page, 'No records yet')).toBeVisible();
  expect(await stored()).toEqual([]);

  await button(page, 'Edit Bruno').click();
  await choose(page, 'Gallery', { 'bruno.jpg': await sidewaysPhoto(page) });
  await expect(button(page, 'Remove photo')).toBeVisible();
  await checkScreen(page, 'pet-photo');
  await button(page, 'Save pet').click();
  await expect(page.getByRole('tab', { name: 'Records' })).toBeVisible();
  await expect(page).not.toHaveURL(/edit/);
  await page.reload();
  await expect.poll(() => pixelsOf(page, 'img')).toEqual([427, 640]);
});

test('an upload queued offline survives a reload and arrives once, though its answer is lost', async ({
  page,
  owner,
}) => {
  const pet = await owner.addPet();
  const report = await realPdf();
  let isOffline = false;
  let recordPosts = 0;
  await page.route('**/api/**', async (route) => {
    if (isOffline) return route.abort();
    const request = route.request();
    if (request.method() !== 'POST' || !request.url().endsWith('/records') || recordPosts++ > 0)
      return route.continue();
    await route.fetch();
    return route.abort();
  });
  await page.goto('/records');
  await expect(shown(page, 'No records yet')).toBeVisible();
  isOffline = true;
  await page.reload();
  await expect(shown(page, "You're offline")).toBeVisible();

  await button(page, 'Upload a record').click();
  await choose(page, 'Files', { 'report.pdf': report });
  await page.getByLabel('Title').fill('Ear drops');
  await button(page, 'Save record').click();
  await expect(button(page, 'Discard Ear drops')).toBeVisible();
  await expect(page).toHaveURL('/records');
  await page.reload();
  await expect(shown(page, 'Bruno · Will upload when you are back online')).toBeVisible();
  await expect(shown(page, 'No records yet')).toBeHidden();
  await checkScreen(page, 'records-queued');

  isOffline = false;
  await expect(button(page, /^Ear drops, Prescription/)).toBeVisible({ timeout: 20_000 });
  await expect(shown(page, /^Bruno · /)).toBeHidden();
  const { items } = await owner.api.get(`/pets/${pet.id}/records`);
  expect(items).toMatchObject([{ title: 'Ear drops', files: [{ sizeBytes: report.length }] }]);
  expect(recordPosts).toBe(2);
});

test("the sample account has the clinic's records, read-only, and filters them offline", async ({ page }) => {
  const cards = button(page, /\(sample\), /);
  await page.goto('/');
  const sampleAccount = button(page, 'Use the sample account, 98000 55555');
  await expect(sampleAccount).toBeVisible();
  await checkScreen(page, 'sign-in-sample');
  await sampleAccount.click();
  await button(page, 'Use this code').click();
  await button(page, "Simba's profile").click();
  await expect(cards.first()).toBeVisible();
  await checkScreen(page, 'pet-records');
  await button(page, /^Complete blood count/).click();
  await expect(drawnPage(page)).toBeVisible();
  await expect(button(page, /^(Edit|Delete) record$/)).toHaveCount(0);
  await checkScreen(page, 'record-pdf');
  await button(page, 'Back').click();
  await button(page, /^Left front paw/).click();
  await expect.poll(() => pixelsOf(page, 'img[alt^="Left front paw"]')).toEqual([360, 460]);
  await checkScreen(page, 'record-picture');

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/records');
  await expect(shown(page, "You're offline")).toBeVisible();
  await checkScreen(page, 'records-offline');
  for (const type of ['Prescription', 'Blood report', 'X-ray', 'Diagnostic', 'Other', 'Vaccination']) {
    await button(page, type).click();
    await expect(cards).toHaveAccessibleName(new RegExp(`, ${type} · `));
  }
  await cards.click();
  await expect(page.getByRole('heading', { name: 'Rabies vaccination (sample)' })).toBeVisible();
  await expect(shown(page, 'No connection')).toBeVisible();
});
