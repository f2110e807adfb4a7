import * as z from 'zod';

import { durationMinSchema, serviceCategoryInputSchema, SERVICE_CATEGORIES } from './clinics';
import {
  idSchema,
  instantInputSchema,
  instantSchema,
  MAX_PAGE_SIZE,
  pageQuerySchema,
  plainDateSchema,
} from './common';
import { mobileSchema } from './phone';
import { choice, optionalLine } from './typed-input';

const MAX_PUSHED_SLOTS = 50_000;

export const externalIdParamsSchema = z.object({ id: idSchema, externalId: idSchema });
export type ExternalIdParams = z.output<typeof externalIdParamsSchema>;

export const newKeySchema = z.object({
  clinicId: idSchema.nullish().describe('Leave out for a key that reaches the whole network'),
  label: optionalLine('Label', 80).default(''),
});
export type NewKey = z.output<typeof newKeySchema>;

export const keySummarySchema = z.object({
  id: z.string(),
  clinicId: z.string().nullable(),
  label: z.string(),
  createdAt: instantSchema,
});
export type KeySummary = z.output<typeof keySummarySchema>;

export const issuedKeySchema = keySummarySchema.extend({ key: z.string().describe('Shown this once') });
export type IssuedKey = z.output<typeof issuedKeySchema>;

const pushedSlotSchema = z.object({
  serviceCategory: serviceCategoryInputSchema,
  start: instantInputSchema,
  durationMin: durationMinSchema,
  capacity: z
    .int({ error: 'Capacity is a whole number of seats.' })
    .min(0, 'Capacity cannot be negative.')
    .max(1_000_000, 'Capacity is at most 10,00,000.'),
});
export type PushedSlot = z.output<typeof pushedSlotSchema>;

export const slotPushSchema = z.object({
  from: plainDateSchema,
  to: plainDateSchema,
  slots: z.array(pushedSlotSchema).max(MAX_PUSHED_SLOTS, 'A push holds at most 50,000 slots.'),
});
export type SlotPush = z.output<typeof slotPushSchema>;

export const conflictsSchema = z.object({
  conflicts: z.array(z.string()).describe('Ids of upcoming visits that the diary no longer has room for'),
  deskConflicts: z.array(z.string()).describe('External ids of desk bookings in the same position'),
});
export type Conflicts = z.output<typeof conflictsSchema>;

export const deskBookingPushSchema = pushedSlotSchema
  .omit({ capacity: true })
  .extend({ petId: idSchema.nullish() });
export type DeskBookingPush = z.output<typeof deskBookingPushSchema>;

export const deskBookingSchema = z.object({
  clinicId: z.string(),
  externalId: z.string(),
  serviceCategory: z.enum(SERVICE_CATEGORIES),
  start: instantSchema,
  end: instantSchema,
  petId: z.string().nullable(),
});
export type DeskBooking = z.output<typeof deskBookingSchema>;

export const checkInRequestSchema = z.object({ phone: mobileSchema });

export const checkInSchema = z.object({
  userId: z.string(),
  pets: z.array(z.object({ id: z.string(), name: z.string() })),
});
export type CheckIn = z.output<typeof checkInSchema>;

export const visitOutcomeSchema = z.object({
  status: choice('Status', ['completed', 'no_show', 'cancelled']),
  reason: optionalLine('Reason', 300).nullish().describe('Shown to the owner of a cancelled visit'),
});
export type VisitOutcome = z.output<typeof visitOutcomeSchema>;

export const changesQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(MAX_PAGE_SIZE),
});

const changeSchema = z.object({
  type: z.enum(['appointment', 'order', 'invoice']),
  id: z.string(),
  data: z
    .record(z.string(), z.unknown())
    .describe('The resource as it was after the change, with `owner`, and `pet` or `address`'),
});
export type Change = z.output<typeof changeSchema>;

export const changesPageSchema = z.object({ items: z.array(changeSchema), nextCursor: z.string() });
export type ChangesPage = z.output<typeof changesPageSchema>;
