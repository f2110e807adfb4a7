import fc from 'fast-check';
import { expect, it } from 'vitest';

import { mobileSchema, spacedMobile } from './phone';

const mobiles = fc.stringMatching(/^9\d{9}$/);
const prefixes = fc.constantFrom('', '0', '91', '091', '+91', '0091', '+91 (0)');
const gaps = fc.array(fc.constantFrom('', ' ', '-', '–', '(', ')', '\u00a0', '\u202a'), { maxLength: 17 });
const devanagari = (text: string) => text.replace(/\d/g, (digit) => '०१२३४५६७८९'.charAt(Number(digit)));

it('reads a mobile the same with any prefix, spacing or script', () => {
  fc.assert(
    fc.property(mobiles, prefixes, gaps, fc.boolean(), (digits, prefix, between, inHindi) => {
      const typed = [...prefix, ...digits].map((mark, index) => mark + (between[index] ?? '')).join('');
      const number = mobileSchema.parse(inHindi ? devanagari(typed) : typed);
      expect(number).toBe(`+91${digits}`);
      expect(mobileSchema.parse(spacedMobile(number))).toBe(number);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it.each(['6300012345', '7012345678', '8888812345', '9198765432'])('accepts %s', (digits) => {
  expect(spacedMobile(mobileSchema.parse(digits))).toBe(`+91 ${digits.slice(0, 5)} ${digits.slice(5)}`);
});

it.each([
  ['011 2345 6789', /landline/],
  ['080 2345 6789', /landline/],
  ['+91 22 2345 6789', /landline/],
  ['98765 4321', /too short/],
  ['98765 432101', /too long/],
  ['+1 415 555 0100', /Only Indian/],
  ['0044 7911 123456', /Only Indian/],
  ['98765 4321O', /10-digit/],
])('says why %s cannot sign in', (typed, reason) => {
  expect(mobileSchema.safeParse(typed).error?.issues[0]?.message).toMatch(reason);
});
