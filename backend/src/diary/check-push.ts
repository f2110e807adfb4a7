import type { SlotPush } from '@pet-clinic/contracts/clinic-system';
import type { ServiceCategory } from '@pet-clinic/contracts/clinics';
import { DAY_MS, epochMs, indiaDate, MINUTE_MS } from '@pet-clinic/contracts/india-time';

import { invalid } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';

/** A slot of the push, with its row number, or a stored one on the day before or after. */
interface Span {
  row?: number;
  category: ServiceCategory;
  start: number;
  end: number;
}

type RowProblem = [field: string, message: string];

function overlapProblems(spans: Span[]): RowProblem[] {
  const lastOf = new Map<ServiceCategory, Span>();
  const problems: RowProblem[] = [];
  for (const span of spans.toSorted((a, b) => a.start - b.start)) {
    const last = lastOf.get(span.category);
    if (last && span.start < last.end) {
      const [blamed, other] = span.row === undefined ? [last, span] : [span, last];
      const otherName =
        other.row === undefined ? `a stored slot on ${indiaDate(other.start)}` : `row ${other.row}`;
      problems.push([`slots.${blamed.row}.start`, `Row ${blamed.row} overlaps ${otherName}.`]);
    }
    if (!last || span.end > last.end) lastOf.set(span.category, span);
  }
  return problems;
}

function rowProblems({ from, to, slots }: SlotPush, offered: ServiceCategory[]): RowProblem[] {
  return slots.flatMap(({ start, serviceCategory }, row): RowProblem[] => {
    const date = indiaDate(start);
    if (date < from || date > to) {
      return [[`slots.${row}.start`, `Row ${row} starts on ${date}, outside ${from} to ${to}.`]];
    }
    return offered.includes(serviceCategory)
      ? []
      : [
          [
            `slots.${row}.serviceCategory`,
            `Row ${row} is for ${serviceCategory}, which this clinic does not offer.`,
          ],
        ];
  });
}

/** Call it once the range's own slots are deleted, so that those left are its neighbours. */
export async function checkPush(
  { db }: UnitOfWork,
  clinicId: string,
  push: SlotPush,
  from: Date,
  until: Date,
): Promise<void> {
  if (push.to < push.from) throw invalid({ to: 'The range ends before it starts.' });
  const { services } = await db
    .selectFrom('clinics')
    .select('services')
    .where('id', '=', clinicId)
    .executeTakeFirstOrThrow();
  const neighbours = await db
    .selectFrom('slots')
    .select(['category', 'startsAt', 'endsAt'])
    .where('clinicId', '=', clinicId)
    .where('startsAt', '>', new Date(from.getTime() - DAY_MS).toISOString())
    .where('startsAt', '<', new Date(until.getTime() + DAY_MS).toISOString())
    .execute();

  const problems = [
    ...overlapProblems([
      ...neighbours.map(({ category, startsAt, endsAt }) => ({
        category,
        start: epochMs(startsAt),
        end: epochMs(endsAt),
      })),
      ...push.slots.map(({ serviceCategory, start, durationMin }, row) => ({
        row,
        category: serviceCategory,
        start: epochMs(start),
        end: epochMs(start) + durationMin * MINUTE_MS,
      })),
    ]),
    ...rowProblems(push, services),
  ];
  if (problems.length > 0) throw invalid(problems);
}
