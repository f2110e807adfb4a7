import type { Product } from '@pet-clinic/contracts/catalogue';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screen-checks';

const tile = (page: Page, { brand, name }: Product) => page.getByRole('link', { name: `${brand}, ${name},` });

async function choose(page: Page, chip: string, option: string) {
  await button(page, chip).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

async function search(page: Page, text: string) {
  const box = page.getByRole('searchbox', { name: 'Search the shop' });
  await box.fill(text);
  await box.press('Enter');
}

test('an owner browses, searches and filters the shop, and adds a pack', async ({ page, demo, owner }) => {
  const list = async (query: string): Promise<Product[]> => (await owner.api.get(`/products?${query}`)).items;
  const expectFirst = async (query: string) => {
    const [first] = await list(query);
    await expect(page.getByRole('link').first().and(tile(page, first!))).toBeInViewport();
    return first!;
  };

  await demo.fault('GET', '/brands', 429);
  await page.goto('/');
  await page.getByRole('tab', { name: 'Shop' }).click();
  await expect(page.getByRole('link').first()).toBeVisible();
  await checkScreen(page, 'shop');

  await test.step('brands that failed to load can be asked for again', async () => {
    await button(page, 'Brand').click();
    await button(page, 'Retry').click();
    await expect(page.getByRole('radio', { name: 'Tailwell' })).toBeVisible();
    await button(page, 'Close').last().click();
  });

  await test.step('a collection and a quick filter each open their listing', async () => {
    await button(page, 'See all of Monsoon care').click();
    await expectFirst('collection=sample-monsoon-care');
    await button(page, 'Back').click();
    await choose(page, 'Life stage', 'Kitten');
    await expectFirst('lifeStage=kitten');
    await button(page, 'Back').click();
  });

  await test.step('a category pages on as it is scrolled', async () => {
    await button(page, 'Food').click();
    await expectFirst('category=food');
    await expect(page.locator('img:visible').first()).toHaveJSProperty('naturalWidth', 560);
    await checkScreen(page, 'shop-listing');
    const onSecondPage = tile(page, (await list('category=food'))[30]!);
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 900);
      await expect(onSecondPage).toBeVisible({ timeout: 150 });
    }).toPass({ intervals: [0] });
  });

  await search(page, 'xylophone');
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await checkScreen(page, 'shop-no-match');
  await button(page, 'Clear search').click();
  await expectFirst('category=food');
  await search(page, '%');
  await button(page, 'Show all products').click();
  await expectFirst('');

  await search(page, 'DRY chikcen');
  await button(page, 'Dogs').click();
  await choose(page, 'Brand', 'Tailwell');
  await choose(page, 'Price', '₹250 to under ₹500');
  await choose(page, 'Sort', 'Price: high to low');
  const narrowed = 'q=chicken dry&species=dog&brand=Tailwell&minPaise=25000&maxPaise=49999&sort=price_desc';
  await expectFirst(narrowed);
  await page.reload();
  const product = await expectFirst(narrowed);

  const clinicSystem = await demo.clinicSystem();
  const items = product.variants.map(({ sku }, index) => ({ sku, stock: [0, 2, 40][index] }));
  await clinicSystem.put('/clinic-system/stock', { items });
  // The product draws from its tile, before its own answer comes.
  await page.route(
    `**/api/v1/products/${product.id}`,
    async (route) => {
      await page.getByRole('heading', { name: product.name }).waitFor();
      await route.continue();
    },
    { times: 1 },
  );
  await tile(page, product).click();
  await expect(shown(page, 'Only 2 left')).toBeVisible();
  await button(page, `Add ${product.name}, 3 kg to cart`).click();
  await expect(button(page, 'View cart · 1 item')).toBeVisible();
  await checkScreen(page, 'shop-product');
  await button(page, '1.2 kg').click();
  await expect(shown(page, `MRP ₹${product.variants[0]!.mrpPaise / 100}`)).toBeVisible();
  await expect(button(page, 'Out of stock')).toBeDisabled();

  await clinicSystem.put(`/clinic-system/products/${product.id}`, { ...product, retired: true });
  await page.reload();
  await expect(shown(page, 'No longer on sale')).toBeVisible();
  await button(page, 'Go to the shop').click();
  await expect(shown(page, 'Shop by category')).toBeVisible();
});
