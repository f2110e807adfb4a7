import { indiaDate } from '@pet-clinic/contracts/india-time';
import type { Page } from '@playwright/test';

import type { DemoControls } from './support/demo-controls';
import { expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screen-checks';
import { HOME } from '../backend/testing/shop-scene';
import { at } from '../backend/testing/world';

// Fixed at the start, so that a run that crosses midnight stays on one day.
const TODAY = indiaDate(Date.now());
const today = (clock: string) => at(TODAY, clock);

/** Pushes a product with one pack, whose SKU is its id. Pushing it again changes it. */
async function shelve(demo: DemoControls, id: string, name: string, pricePaise: number, stock: number) {
  const variants = [{ sku: id, label: '1 kg', pricePaise, mrpPaise: pricePaise, stock }];
  const product = { name, brand: 'Testbrand', species: ['dog'], category: 'food', variants };
  await (await demo.clinicSystem()).put(`/clinic-system/products/${id}`, product);
}

async function addFromShop(page: Page, id: string) {
  await page.goto(`/shop/products/${id}`);
  await button(page, /^Add .* to cart$/).click();
}

async function saveAddress(page: Page, label: string, pincode: string) {
  await page.getByLabel('Flat, building and street').fill('12 MG Road');
  await page.getByLabel('Pincode').fill(pincode);
  await page.getByLabel('Label').fill(label);
  await button(page, 'Save address').click();
}

test('Acceptance check 6: Unserved pincode', async ({ page, owner, demo }) => {
  await shelve(demo, 'millet', 'Millet Crunch', 45_000, 5);
  await addFromShop(page, 'millet');
  await button(page, /^View cart/).click();
  await button(page, 'Add address').click();
  await saveAddress(page, 'Farm', '7990');
  await expect(shown(page, 'Enter a 6-digit pincode')).toBeVisible();
  await checkScreen(page, 'address-form');
  await saveAddress(page, 'Farm', '799001');

  await expect(button(page, 'Pay ₹499')).toBeDisabled();
  await expect(shown(page, 'Delivery not available here')).toBeVisible();
  await checkScreen(page, 'cart-unserved');

  await button(page, 'Change address').click();
  await button(page, 'Add address').click();
  await saveAddress(page, 'Home', '560 001');
  await expect(button(page, 'Pay ₹499')).toBeEnabled();
  await expect(shown(page, 'Delivery not available here')).toBeHidden();
  await button(page, 'Change address').click();
  await checkScreen(page, 'address-picker');
  await page.getByRole('radio', { name: /^Farm/ }).click();
  await page.goto('/shop');
  await expect(shown(page, 'Delivery not available here')).toBeVisible();
  await button(page, 'Use another address').click();
  await page.getByRole('radio', { name: /^Home/ }).click();
  await expect(shown(page, 'Delivery not available here')).toBeHidden();

  await page.goto('/addresses');
  await button(page, 'Add address').click();
  await expect(page.getByLabel('Label')).toBeEmpty();
  await button(page, 'Back').click();
  await button(page, /^Farm/).click();
  await button(page, 'Delete address').click();
  await button(page, 'Delete').click();
  await button(page, /^Home, /).click();
  await saveAddress(page, 'Flat', '560002');
  await expect(button(page, 'Flat, 12 MG Road, Bengaluru 560002')).toBeVisible();
  await checkScreen(page, 'addresses');
  expect((await owner.api.get('/addresses')).items).toMatchObject([{ label: 'Flat', pincode: '560002' }]);
  expect((await owner.api.get('/orders')).items).toEqual([]);
});

test('Acceptance check 7: Delivery promise', async ({ page, owner, demo }) => {
  await page.clock.install();
  await demo.setClock(today('21:00'));
  await owner.api.post('/addresses', HOME);
  await shelve(demo, 'oats', 'Oat Bites', 22_500, 3);
  await shelve(demo, 'lamb', 'Lamb Stew', 10_000, 1);
  await addFromShop(page, 'lamb');
  await expect(button(page, /^One more/)).toBeDisabled();
  await addFromShop(page, 'oats');
  await button(page, /^One more/).click({ clickCount: 2 });
  await button(page, 'View cart · 4 items').click();
  await expect(button(page, 'Pay ₹775')).toBeEnabled();
  await expect(shown(page, 'Tomorrow by 10:00 am')).toBeVisible();
  await expect(shown(page, 'Next-day delivery')).toBeVisible();
  await checkScreen(page, 'cart');

  await demo.setClock(today('14:00'));
  await shelve(demo, 'oats', 'Oat Bites', 22_500, 2);
  await shelve(demo, 'lamb', 'Lamb Stew', 10_000, 0);
  await button(page, 'Pay ₹775').click();
  await expect(shown(page, /Lamb Stew.* is out of stock, so we removed it/)).toBeVisible();
  await expect(shown(page, /Only 2 left of Oat Bites/)).toBeVisible();
  await expect(shown(page, 'Today by 4:00 pm')).toBeVisible();
  await expect(shown(page, /^₹49$/)).toBeVisible();
  await checkScreen(page, 'cart-cut');
  await button(page, 'Pay ₹499').dblclick();

  await expect(shown(page, 'Promised delivery')).toBeVisible();
  await expect(shown(page, 'Today by 4:00 pm')).toBeVisible();
  await checkScreen(page, 'order-placed');
  const { items } = await owner.api.get('/orders');
  expect(items).toMatchObject([{ subtotalPaise: 45_000, totalPaise: 49_900, promisedBy: today('16:00') }]);

  await demo.setClock(today('14:20'));
  await button(page, 'Cancel order').click();
  const shop = await demo.clinicSystem();
  await shop.post(`/clinic-system/orders/${items[0].id}/status`, { status: 'packed' });
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, 'cannot be cancelled once it has been packed')).toBeVisible();
  await button(page, 'Keep it').click();
  await expect(shown(page, /, 2:20 pm/)).toBeVisible();
  await expect(button(page, 'Cancel order')).toBeHidden();

  await demo.setClock(today('15:10'));
  await shop.post(`/clinic-system/orders/${items[0].id}/status`, { status: 'delivered' });
  await page.clock.fastForward(15_000);
  await expect(shown(page, /, 3:10 pm/)).toBeVisible();
  await expect(button(page, 'Add these to cart')).toBeVisible();
});

test('Acceptance check 11: Failed payment', async ({ page, owner, demo }) => {
  const statuses = async () => (await owner.api.get('/orders')).items.map((order) => order.status);
  await owner.api.post('/addresses', HOME);
  await shelve(demo, 'fish', 'Fish Feast', 60_000, 1);
  await addFromShop(page, 'fish');
  await button(page, /^View cart/).click();
  await expect(button(page, 'Pay ₹600')).toBeEnabled();
  await shelve(demo, 'fish', 'Fish Feast', 65_000, 1);
  await button(page, 'Pay ₹600').click();
  await expect(shown(page, 'Your total has changed to ₹650')).toBeVisible();

  await demo.nextPayment('failed');
  await button(page, 'Pay ₹650').click();
  await expect(shown(page, 'Payment failed')).toBeVisible();
  await checkScreen(page, 'order-payment-failed');
  expect(await statuses()).toEqual(['pending_payment']);
  await button(page, 'Retry payment of ₹650').click();
  await expect(shown(page, 'Paid online')).toBeVisible();
  expect(await statuses()).toEqual(['placed']);

  await button(page, 'Cancel order').click();
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, '₹650 was returned to the way you paid')).toBeVisible();
  await checkScreen(page, 'order-refunded');

  // The last unit is ordered again, the answer is lost, and the app is restarted.
  await button(page, 'Add these to cart').click();
  await page.route('**/api/v1/orders', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Pay ₹650').click();
  await expect(shown(page, 'We could not confirm your order')).toBeVisible();
  await checkScreen(page, 'cart-unconfirmed');
  await page.reload();
  await button(page, 'Check my order').click();
  await expect(page.getByRole('timer')).toBeVisible();
  expect(await statuses()).toEqual(['pending_payment', 'cancelled']);

  await page.goto('/cart');
  await expect(shown(page, 'Your cart is empty')).toBeVisible();
  await page.goto('/orders');
  await expect(button(page, /^Fish Feast.*₹650, Payment pending$/)).toBeVisible();
  await checkScreen(page, 'orders');
});
