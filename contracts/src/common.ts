import * as z from 'zod';

export const API_PREFIX = '/api/v1';
export const SERVER_TIME_HEADER = 'x-server-time';
export const IDEMPOTENCY_HEADER = 'idempotency-key';
export const MAX_PAGE_SIZE = 100;

/** Ids that the server makes, and those that a clinic system chooses, share one alphabet. */
export const idSchema = z
  .string({ error: 'An id is required.' })
  .regex(/^[\w-]{1,64}$/, 'An id is 1 to 64 letters, digits, dashes or underscores.');

export const idParamsSchema = z.object({ id: idSchema });

const YEAR_MESSAGE = 'The year must be from 1900 to 2199.';
const hasPlausibleYear = (text: string): boolean => /^(19|20|21)/.test(text);

export const plainDateSchema = z
  .string({ error: 'Give a date as YYYY-MM-DD.' })
  .trim()
  .check(z.iso.date({ error: 'Give a real date as YYYY-MM-DD.', abort: true }))
  .refine(hasPlausibleYear, YEAR_MESSAGE);

const INSTANT_MESSAGE = 'Give a time with its offset, such as 2027-01-07T10:30:00+05:30.';

/** An instant as a caller sends it, rewritten in UTC so that equal instants are equal strings. */
export const instantInputSchema = z
  .string({ error: INSTANT_MESSAGE })
  .trim()
  .overwrite((text) => text.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .check(z.iso.datetime({ offset: true, error: INSTANT_MESSAGE, abort: true }))
  .refine(hasPlausibleYear, YEAR_MESSAGE)
  .transform((text) => new Date(text).toISOString());

// Replies are built from stored values, so their formats are documented and not checked again.
export const instantSchema = z.string().meta({ format: 'date-time' });
export const dateSchema = z.string().meta({ format: 'date' });

export const signedPaiseSchema = z.int({ error: 'An amount is a whole number of paise.' });

export const paiseSchema = signedPaiseSchema
  .min(0, 'An amount cannot be negative.')
  .max(1_000_000_000, 'An amount can be at most ₹1,00,00,000.');

export const expectedTotalSchema = signedPaiseSchema
  .optional()
  .describe('The total that the owner saw. Any other is refused with total_changed');

const degrees = (name: string, limit: number): z.ZodNumber => {
  const message = `${name} is a number from -${limit} to ${limit}.`;
  return z.number({ error: message }).min(-limit, message).max(limit, message);
};

export const latitudeSchema = degrees('Latitude', 90);
export const longitudeSchema = degrees('Longitude', 180);

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce
    .number({ error: 'The limit must be a number.' })
    .int('The limit must be a whole number.')
    .min(1, 'A page holds at least 1 item.')
    .max(MAX_PAGE_SIZE, `A page holds at most ${MAX_PAGE_SIZE} items.`)
    .default(50),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface WholeList<Item> {
  items: Item[];
}

export interface Paged<Item> extends WholeList<Item> {
  nextCursor: string | null;
}

export function wholeListOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const noContentSchema = z.custom<void>().describe('No content');

export const problemSchema = z.looseObject({
  code: z.string(),
  message: z.string().describe('Fit to show an owner'),
  requestId: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  retryAfterSeconds: z.int().optional(),
});
export type Problem = z.output<typeof problemSchema>;
