import { PRODUCT_CATEGORIES } from '@pet-clinic/contracts/catalogue';
import { productPushSchema } from '@pet-clinic/contracts/catalogue-push';
import { expect, test } from 'vitest';

import { sampleProducts } from './sample-products';

test('the sample catalogue is one that a clinic system could push, with over 1,000 foods', () => {
  const products = sampleProducts();
  expect(sampleProducts()).toEqual(products);
  expect(new Set(products.map(({ id }) => id)).size).toBe(products.length);
  expect(
    products.filter((product) => !productPushSchema.safeParse({ ...product, images: [] }).success),
  ).toEqual([]);
  expect(products.filter(({ category }) => category === 'food').length).toBeGreaterThan(1000);
  expect(new Set(products.map(({ category }) => category))).toEqual(new Set(PRODUCT_CATEGORIES));
  expect(products.some(({ variants }) => variants.every(({ stock }) => stock === 0))).toBe(true);
  expect(products.every(({ description }) => description.includes('Sample data'))).toBe(true);
});
