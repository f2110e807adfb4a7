export const DISCOUNT_CATEGORIES = [
  'checkup',
  'grooming',
  'vaccination',
  'diagnostics',
  'surgery',
  'medicine',
  'food',
] as const;
export type DiscountCategory = (typeof DISCOUNT_CATEGORIES)[number];

const wholeRupees = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 0 });
const rupeesAndPaise = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2 });

/** ₹1,23,456, with paise only when there are some. */
export function rupeeText(paise: number): string {
  const digits = (paise % 100 === 0 ? wholeRupees : rupeesAndPaise).format(Math.abs(paise) / 100);
  return `${paise < 0 ? '−' : ''}₹${digits}`;
}
