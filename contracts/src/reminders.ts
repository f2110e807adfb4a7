import * as z from 'zod';

import { instantInputSchema, instantSchema } from './common';
import { indiaDate, indiaInstant, type Moment, shiftDate } from './india-time';
import { asciiDigits, choice, clearable, requiredLine } from './typed-input';

export const REMINDER_TYPES = ['vaccination', 'checkup', 'grooming', 'custom'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

export const MAX_OPEN_REMINDERS = 50;
export const RECENTLY_DONE_PER_PET = 10;
export const EARLY_NOTICE_DAYS = 3;
export const REMINDER_CLOCK = '09:00';

const MAX_REPEAT_DAYS = 3650;
const REPEAT_MESSAGE = `Enter a whole number of days from 1 to ${MAX_REPEAT_DAYS}.`;

// Takes 30, "30" and "३० days".
function readDays(typed: number | string): unknown {
  const digits = typeof typed === 'string' && /^(\d+)\s*(days?)?$/i.exec(asciiDigits(typed).trim())?.[1];
  return digits ? Number(digits) : typed;
}

export const reminderPatchSchema = z
  .object({
    type: choice('Type', REMINDER_TYPES),
    title: requiredLine('Title', 120),
    dueAt: instantInputSchema,
    repeatDays: clearable(
      z.preprocess(
        readDays,
        z.int({ error: REPEAT_MESSAGE }).min(1, REPEAT_MESSAGE).max(MAX_REPEAT_DAYS, REPEAT_MESSAGE),
      ),
    ),
    done: z.boolean({ error: 'Done must be true or false.' }),
  })
  .partial();
export type ReminderPatch = z.output<typeof reminderPatchSchema>;

export const newReminderSchema = reminderPatchSchema.extend({
  type: reminderPatchSchema.shape.type.unwrap(),
  title: reminderPatchSchema.shape.title.unwrap(),
  dueAt: reminderPatchSchema.shape.dueAt.unwrap(),
});
export type NewReminder = z.output<typeof newReminderSchema>;

export const reminderSchema = z.object({
  id: z.string(),
  petId: z.string(),
  type: z.enum(REMINDER_TYPES),
  title: z.string(),
  dueAt: instantSchema,
  repeatDays: z.int().nullable(),
  done: z.boolean(),
  visitId: z.string().nullable().describe('The booked visit that it follows'),
  recordId: z.string().nullable().describe('The vaccination record that it follows'),
});
export type Reminder = z.output<typeof reminderSchema>;

/** 09:00 in India on a plain date. */
export const morningOf = (date: string): string => indiaInstant(date, REMINDER_CLOCK).toISOString();

/** An open reminder is due from the day of its early notice until it is done. */
export const isDue = ({ done, dueAt }: Reminder, now: Moment): boolean =>
  !done && indiaDate(dueAt) <= shiftDate(indiaDate(now), EARLY_NOTICE_DAYS);
