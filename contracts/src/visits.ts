import * as z from 'zod';

import { SERVICE_CATEGORIES } from './clinics';
import { idSchema, instantInputSchema, instantSchema, pageQuerySchema } from './common';
import { epochMs, HOUR_MS, type Moment } from './india-time';
import { PAYMENT_STATES } from './payments';
import { choice, paragraph } from './typed-input';

export const MAX_NOTES_LENGTH = 300;
const VISIT_STATUSES = ['pending_payment', 'confirmed', 'completed', 'cancelled', 'no_show'] as const;
const PAY_MODES = ['online', 'clinic'] as const;

/** The last moment at which an owner can still cancel or reschedule a confirmed visit. */
export const changeDeadline = (start: Moment): number => epochMs(start) - 2 * HOUR_MS;

export const isChangeable = (start: Moment, now: Moment): boolean => epochMs(now) <= changeDeadline(start);

const visitStepSchema = z.object({
  event: z.enum(['held', 'confirmed', 'rescheduled', 'cancelled', 'completed', 'no_show']),
  at: instantSchema,
  fromStart: instantSchema.optional(),
  fromClinicName: z.string().optional(),
});
export type VisitStep = z.output<typeof visitStepSchema>;

export const visitSchema = z.object({
  id: z.string(),
  reference: z.string(),
  userId: z.string(),
  petId: z.string(),
  petName: z.string(),
  clinicId: z.string(),
  clinicName: z.string(),
  clinicPhone: z.string(),
  serviceItemId: z.string(),
  serviceName: z.string(),
  category: z.enum(SERVICE_CATEGORIES),
  start: instantSchema,
  end: instantSchema,
  status: z.enum(VISIT_STATUSES),
  payMode: z.enum(PAY_MODES),
  paymentState: z.enum(PAYMENT_STATES),
  pricePaise: z.int(),
  discountPaise: z.int(),
  amountPaise: z.int(),
  notes: z.string(),
  holdUntil: instantSchema.nullable(),
  canChange: z.boolean(),
  cancelledBy: z.enum(['owner', 'clinic', 'system']).nullable(),
  cancelReason: z
    .string()
    .nullable()
    .describe("hold_expired, owner_cancelled, pet_deleted, account_deleted, or the clinic's own words"),
  history: z.array(visitStepSchema),
  createdAt: instantSchema,
});
export type Visit = z.output<typeof visitSchema>;

export const visitQuoteRequestSchema = z.object({ serviceItemId: idSchema });

export const visitQuoteSchema = visitSchema.pick({
  pricePaise: true,
  discountPaise: true,
  amountPaise: true,
});
export type VisitQuote = z.output<typeof visitQuoteSchema>;

export const newVisitSchema = z.object({
  petId: idSchema,
  clinicId: idSchema,
  serviceItemId: idSchema,
  start: instantInputSchema,
  payMode: choice('The way to pay', PAY_MODES),
  notes: paragraph('Notes', MAX_NOTES_LENGTH).nullish(),
});
export type NewVisit = z.output<typeof newVisitSchema>;

export const visitMoveSchema = z.object({ start: instantInputSchema, clinicId: idSchema.optional() });
export type VisitMove = z.output<typeof visitMoveSchema>;

export const visitsQuerySchema = pageQuerySchema.extend({
  when: choice('When', ['upcoming', 'past'])
    .optional()
    .describe('Upcoming comes soonest first; past, and all visits when left out, latest first'),
  petId: idSchema.optional(),
});
export type VisitsQuery = z.output<typeof visitsQuerySchema>;
