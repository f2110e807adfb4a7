import { readFile } from 'node:fs/promises';

import { rupeeText } from '@pet-clinic/contracts/money';

import type { DemoControls } from './support/demo-controls';
import { expect, test } from './support/fixtures';
import type { TestOwner } from './support/owners';
import { button, checkScreen, shown } from './support/screen-checks';
import { pdfPages } from '../backend/testing/pdf-text';
import { HOME } from '../backend/testing/shop-scene';

/** Answers a function that pushes, or corrects, one clinic invoice of the owner's. */
async function clinicBill(demo: DemoControls, owner: TestOwner, externalId: string) {
  const clinicSystem = await demo.clinicSystem();
  const [clinic] = (await owner.api.get('/clinics')).items;
  return (amountPaise: number, status = 'unpaid') =>
    clinicSystem.put(`/clinic-system/clinics/${clinic.id}/invoices/${externalId}`, {
      userId: owner.id,
      status,
      lines: [
        { desc: 'Ear cleaning under light sedation, with a swab sent to the laboratory', amountPaise },
        { desc: 'Ear drops', qty: 2, amountPaise: 40_000 },
        { desc: 'Member discount', amountPaise: -4_000 },
      ],
    });
}

test('Acceptance check 12: Invoice PDF', async ({ page, context, owner, demo }) => {
  await page.goto('/invoices');
  await expect(shown(page, 'No invoices yet')).toBeVisible();
  await checkScreen(page, 'invoices-empty');

  const address = await owner.api.post('/addresses', HOME);
  const { sku } = (await owner.api.get('/products?sort=price_asc')).items
    .flatMap((product: any) => product.variants)
    .find((variant: any) => variant.stock > 0);
  const order = await owner.api.post('/orders', { addressId: address.id, lines: [{ sku, qty: 1 }] });
  await owner.api.post('/payments', { purpose: 'order', refId: order.id });
  const total = rupeeText(order.totalPaise);

  await page.reload();
  const row = button(page, new RegExp(`^Shop order, .*${total}, Paid$`));
  await row.click();
  await expect(page.getByTestId('price-total')).toHaveText(`Paid in the app${total}`);
  await expect(button(page, 'Pay now')).toBeHidden();
  await checkScreen(page, 'invoice-paid');

  await demo.fault('GET', '/invoices/:id/pdf', 429);
  await button(page, 'Download PDF').click();
  await expect(shown(page, 'The PDF could not be downloaded')).toBeVisible();
  await expect(shown(page, 'Too many requests')).toBeVisible();
  const downloading = page.waitForEvent('download');
  await button(page, 'Download PDF').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^Invoice .*\d{6}\.pdf$/);
  const [text] = await pdfPages(await readFile(await download.path()));
  expect(text).toContain('Asha Rao Paid in the app');
  expect(text).toContain(`Delivery ₹49 Total ${total}`);

  await button(page, 'Back').click();
  await context.setOffline(true);
  await row.click();
  await expect(shown(page, order.lines[0].name).last()).toBeVisible();
  await expect(button(page, 'Download PDF')).toBeDisabled();
});

test('Pay now stops at a corrected total, fails, and is retried', async ({ page, owner, demo }) => {
  const push = await clinicBill(demo, owner, 'pay-now');
  await (
    await clinicBill(demo, owner, 'voided')
  )(12_345_600, 'void');
  await (
    await clinicBill(demo, owner, 'at-counter')
  )(20_000, 'paid');
  await push(50_000);
  await page.goto('/invoices');
  await expect(button(page, /Cancelled$/)).toBeVisible();
  await checkScreen(page, 'invoices');
  await button(page, /^Clinic visit, .*₹860, Unpaid$/).click();
  await expect(shown(page, 'Ear drops × 2')).toBeVisible();
  await checkScreen(page, 'invoice-unpaid');

  await push(60_000);
  await button(page, 'Pay now').click();
  await expect(shown(page, 'The total has changed')).toBeVisible();
  await expect(page.getByTestId('price-total')).toHaveText('Total₹960');

  await demo.nextPayment('failed');
  await button(page, 'Pay now').click();
  await expect(shown(page, 'Payment failed')).toBeVisible();
  await checkScreen(page, 'invoice-failed');
  await button(page, 'Retry payment of ₹960').click();
  await expect(page.getByTestId('price-total')).toHaveText('Paid in the app₹960');
  expect((await owner.api.get('/payments')).items).toMatchObject([
    { status: 'success', amountPaise: 96_000 },
    { status: 'failed', amountPaise: 96_000 },
  ]);
  await button(page, 'Back').click();
  await expect(button(page, /₹960, Paid$/)).toBeVisible();
});

test('a payment that crosses one at the counter is shown as refunded', async ({ page, owner, demo }) => {
  const push = await clinicBill(demo, owner, 'crossing');
  await page.goto(`/invoices/${(await push(50_000)).id}`);
  await demo.nextPayment('success', 1500);
  await button(page, 'Pay now').click();
  await expect
    .poll(async () => (await owner.api.get('/payments')).items, { intervals: [25] })
    .toHaveLength(1);
  await push(50_000, 'paid');
  await expect(shown(page, 'Your payment is refunded')).toBeVisible();
  await expect(page.getByTestId('price-total')).toHaveText('Paid at the clinic₹860');
  await checkScreen(page, 'invoice-crossed');
});
