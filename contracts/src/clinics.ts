import * as z from 'zod';

import { dateSchema, latitudeSchema, longitudeSchema, paiseSchema, plainDateSchema } from './common';
import { WEEKDAYS } from './india-time';
import { DISCOUNT_CATEGORIES, type DiscountCategory } from './money';
import { SPECIES, speciesListSchema } from './pets';
import { asciiDigits, choice, clearable, distinctList, optionalLine, requiredLine } from './typed-input';

export const SERVICE_CATEGORIES = [
  'consultation',
  'vaccination',
  'surgery',
  'diagnostics',
  'grooming',
] as const;
export type ServiceCategory = (typeof SERVICE_CATEGORIES)[number];
export const serviceCategoryInputSchema = choice('Category', SERVICE_CATEGORIES);

export const durationMinSchema = z
  .int({ error: 'A length is a whole number of minutes.' })
  .min(5, 'A length is at least 5 minutes.')
  .max(720, 'A length is at most 720 minutes.');

const clockSchema = z
  .string()
  .trim()
  .overwrite((clock) => clock.padStart(5, '0'))
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Give a time of day as HH:mm, from 00:00 to 24:00.');

/** A period that closes at or before its opening time ends on the next day. */
export interface OpeningPeriod {
  opens: string;
  closes: string;
}

const dayHoursSchema = z
  .array(z.object({ opens: clockSchema, closes: clockSchema }))
  .max(6, 'A day has at most 6 periods.');

export const clinicSchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  area: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  phone: z.string(),
  hours: z.partialRecord(z.enum(WEEKDAYS), z.array(z.object({ opens: z.string(), closes: z.string() }))),
  closures: z.array(z.object({ date: dateSchema, reason: z.string() })),
  emergency24x7: z.boolean(),
  services: z.array(z.enum(SERVICE_CATEGORIES)),
});
export type Clinic = z.output<typeof clinicSchema>;

export const clinicPushSchema = z.object({
  name: requiredLine('Name', 80),
  city: requiredLine('City', 60),
  area: requiredLine('Area', 80),
  address: optionalLine('Address', 240).default(''),
  lat: latitudeSchema,
  lng: longitudeSchema,
  phone: requiredLine('Phone', 30)
    .overwrite((typed) => asciiDigits(typed).replace(/[\s().\p{Pd}]/gu, ''))
    .regex(/^\+?\d{6,15}$/, 'A phone number is 6 to 15 digits, with an optional +.'),
  hours: z
    .partialRecord(z.enum(WEEKDAYS), dayHoursSchema, {
      error: `Give the periods by day: ${WEEKDAYS.join(', ')}.`,
    })
    .describe('A day left out is closed'),
  closures: z
    .array(z.object({ date: plainDateSchema, reason: optionalLine('Reason', 120).default('') }))
    .max(366, 'A clinic has at most 366 closures.')
    .default([]),
  emergency24x7: z.boolean().default(false),
  services: distinctList(serviceCategoryInputSchema, 25, 'Name at most 25 categories.'),
  retired: z.boolean().default(false).describe('Hides the clinic and stops its sales; its visits stay'),
});
export type ClinicPush = z.output<typeof clinicPushSchema>;

export const serviceItemSchema = z.object({
  id: z.string(),
  category: z.enum(SERVICE_CATEGORIES),
  name: z.string(),
  description: z.string(),
  species: z.array(z.enum(SPECIES)),
  durationMin: z.int(),
  pricePaise: z.int(),
  memberDiscountCategory: z.enum(DISCOUNT_CATEGORIES).nullable(),
});
export type ServiceItem = z.output<typeof serviceItemSchema>;

const OTHER_DISCOUNT_NAMES = new Map<string, DiscountCategory>([['consultation', 'checkup']]);

const discountCategorySchema = clearable(
  choice('The discount category', [...DISCOUNT_CATEGORIES, 'none'], OTHER_DISCOUNT_NAMES),
).transform((category) => (category === 'none' ? null : category));

export const servicePushSchema = z.object({
  category: serviceCategoryInputSchema,
  name: requiredLine('Name', 80),
  description: optionalLine('Description', 200).default(''),
  species: speciesListSchema,
  durationMin: durationMinSchema,
  pricePaise: paiseSchema,
  memberDiscountCategory: discountCategorySchema.default(null),
  retired: z.boolean().default(false).describe('Hides the service and stops its sales; its visits stay'),
});
export type ServicePush = z.output<typeof servicePushSchema>;
