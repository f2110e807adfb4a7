import { expect, it } from 'vitest';

import { matchCity } from './places';

it.each([
  [' BANGALORE ', 'Bengaluru'],
  ['new-delhi', 'Delhi'],
  ['Gurgaon', 'Gurugram'],
  ['bombay', 'Mumbai'],
  ['navimumbai', 'Navi Mumbai'],
  ['Poona', undefined],
  ['', undefined],
])('takes "%s" to mean %s', (typed, city) => {
  expect(matchCity(typed, ['Bengaluru', 'Delhi', 'Gurugram', 'Mumbai', 'Navi Mumbai'])).toBe(city);
});
