import * as z from 'zod';

import { instantSchema, latitudeSchema, longitudeSchema } from './common';
import { epochMs, HOUR_MS, indiaClock, indiaDate, indiaInstant, type Moment, shiftDate } from './india-time';
import { digitGroup, requiredLine } from './typed-input';

export const MAX_ADDRESSES = 20;
export const FREE_DELIVERY_FROM_PAISE = 49_900;
const DELIVERY_FEE_PAISE = 4_900;
const STORE_OPENS = '08:00';
const STORE_CLOSES = '21:00';
const FIRST_DELIVERY = '10:00';

/** Takes the subtotal before any discount. */
export const deliveryFee = (subtotalPaise: number): number =>
  subtotalPaise >= FREE_DELIVERY_FROM_PAISE ? 0 : DELIVERY_FEE_PAISE;

/** When an order placed at that moment must have arrived. */
export function deliveryPromise(placedAt: Moment): Date {
  const [date, clock] = [indiaDate(placedAt), indiaClock(placedAt)];
  if (clock < STORE_OPENS) return indiaInstant(date, FIRST_DELIVERY);
  if (clock >= STORE_CLOSES) return indiaInstant(shiftDate(date, 1), FIRST_DELIVERY);
  return new Date(epochMs(placedAt) + 2 * HOUR_MS);
}

// A spreadsheet exports a pincode as a number.
export const pincodeSchema = z.preprocess(
  (typed: string | number) => (typeof typed === 'number' ? String(typed) : typed),
  digitGroup(6, 'Enter a 6-digit pincode, such as 560001.'),
);

export const newAddressSchema = z.object({
  label: requiredLine('Label', 30),
  line1: requiredLine('Address', 200),
  pincode: pincodeSchema,
  city: requiredLine('City', 60),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
});
export type NewAddress = z.output<typeof newAddressSchema>;

export const addressPatchSchema = newAddressSchema.partial();
export type AddressPatch = z.output<typeof addressPatchSchema>;

export const addressSchema = z.object({
  id: z.string(),
  userId: z.string(),
  label: z.string(),
  line1: z.string(),
  pincode: z.string(),
  city: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Address = z.output<typeof addressSchema>;

export const deliveryQuerySchema = z.object({ pincode: pincodeSchema });

export const deliveryOfferSchema = z.object({
  served: z.boolean(),
  promisedBy: instantSchema.optional().describe('For an order placed now'),
});
export type DeliveryOffer = z.output<typeof deliveryOfferSchema>;

export const cityParamsSchema = newAddressSchema.pick({ city: true });

export const pincodePushSchema = z.object({
  pincodes: z
    .array(pincodeSchema, { error: 'Give the pincodes as a list.' })
    .max(20_000, 'A city has at most 20,000 pincodes.'),
});

export const cityPincodesSchema = z.object({ city: z.string(), pincodes: z.array(z.string()) });
export type CityPincodes = z.output<typeof cityPincodesSchema>;
