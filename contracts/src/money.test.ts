import { expect, it } from 'vitest';

import { rupeeText } from './money';

it.each([
  [0, '₹0'],
  [5, '₹0.05'],
  [49_950, '₹499.50'],
  [12_345_600, '₹1,23,456'],
  [-15_000, '−₹150'],
])('shows %i paise as %s', (paise, text) => {
  expect(rupeeText(paise)).toBe(text);
});
