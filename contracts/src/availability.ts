import * as z from 'zod';

import { serviceCategoryInputSchema } from './clinics';
import { dateSchema, idSchema, instantInputSchema, instantSchema, plainDateSchema } from './common';

const movingId = idSchema.optional().describe('A visit being rescheduled, whose own seats count as free');

export const slotsQuerySchema = z.object({
  clinicId: idSchema,
  category: serviceCategoryInputSchema,
  date: plainDateSchema,
  serviceItemId: idSchema.optional(),
  movingId,
});
export type SlotsQuery = z.output<typeof slotsQuerySchema>;

export const slotSchema = z.object({
  start: instantSchema,
  end: instantSchema,
  capacity: z.int(),
  booked: z.int(),
  available: z.boolean(),
  seatsLeft: z.int().describe('In the fullest slot that a visit from this start covers; 0 if unavailable'),
});
export type Slot = z.output<typeof slotSchema>;

export const daysQuerySchema = z.object({ clinicId: idSchema, serviceItemId: idSchema, movingId });
export type DaysQuery = z.output<typeof daysQuerySchema>;

export const dayRoomSchema = z.object({
  date: dateSchema,
  free: z.int(),
  closed: z.boolean().describe('Nothing is on sale that day, as opposed to everything being taken'),
});
export type DayRoom = z.output<typeof dayRoomSchema>;

export const earliestQuerySchema = z.object({ serviceItemId: idSchema });

export const clinicStartSchema = z.object({ clinicId: z.string(), start: instantSchema });
export type ClinicStart = z.output<typeof clinicStartSchema>;

export const alternativesQuerySchema = daysQuerySchema.extend({ start: instantInputSchema });
export type AlternativesQuery = z.output<typeof alternativesQuerySchema>;

export const alternativesSchema = z.object({
  sameClinic: z.array(clinicStartSchema).describe('The free starts nearest in time, in order'),
  sameTime: z.array(clinicStartSchema).describe('Every other clinic with room at that start'),
});
export type Alternatives = z.output<typeof alternativesSchema>;
