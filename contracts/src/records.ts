import * as z from 'zod';

import { dateSchema, idSchema, pageQuerySchema, plainDateSchema } from './common';
import { storedFileSchema } from './media';
import { choice, clearable, distinctList, requiredLine } from './typed-input';

export const RECORD_TYPES = [
  'prescription',
  'blood_report',
  'xray',
  'vaccination',
  'diagnostic',
  'other',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const MAX_RECORD_FILES = 10;
export const TOO_MANY_FILES = `A record can have at most ${MAX_RECORD_FILES} files.`;

const fileKeysSchema = distinctList(idSchema, MAX_RECORD_FILES, TOO_MANY_FILES);

/** What an owner types about a record. */
export const recordDetailsSchema = z.object({
  type: choice('Type', RECORD_TYPES),
  title: requiredLine('Title', 120),
  date: plainDateSchema,
  vaccineName: clearable(requiredLine('Vaccine name', 120)).optional(),
  nextDueDate: clearable(plainDateSchema).optional(),
});
export type RecordDetails = z.output<typeof recordDetailsSchema>;

export const newRecordSchema = recordDetailsSchema.extend({ fileKeys: fileKeysSchema.optional() });
export type NewRecord = z.output<typeof newRecordSchema>;

export const recordPatchSchema = newRecordSchema.partial();
export type RecordPatch = z.output<typeof recordPatchSchema>;

export const recordPushSchema = newRecordSchema.extend({
  petId: idSchema,
  visitId: idSchema.nullish().describe('An appointment of this pet at this clinic'),
});
export type RecordPush = z.output<typeof recordPushSchema>;

export const recordsQuerySchema = pageQuerySchema.extend({ type: choice('Type', RECORD_TYPES).optional() });
export type RecordsQuery = z.output<typeof recordsQuerySchema>;

/** `today` is the date in India. */
export function recordDateProblems(
  { date, nextDueDate }: Pick<RecordDetails, 'date' | 'nextDueDate'>,
  today: string,
): [field: string, message: string][] {
  const problems: [string, string][] = [];
  if (date > today) problems.push(['date', "A record's date cannot be in the future."]);
  if (nextDueDate && nextDueDate < date)
    problems.push(['nextDueDate', "The next due date cannot be before the record's date."]);
  return problems;
}

export const recordSchema = z.object({
  id: z.string(),
  petId: z.string(),
  source: z.enum(['clinic', 'user']),
  type: z.enum(RECORD_TYPES),
  title: z.string(),
  date: dateSchema,
  fileKeys: z.array(z.string()),
  files: z.array(storedFileSchema).describe('The type and size of each of `fileKeys`'),
  vaccineName: z.string().nullable(),
  nextDueDate: dateSchema.nullable(),
  visitId: z.string().nullable(),
  clinicId: z.string().nullable(),
  clinicName: z.string().nullable(),
});
export type HealthRecord = z.output<typeof recordSchema>;
