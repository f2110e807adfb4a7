import { morningOf } from '@pet-clinic/contracts/reminders';

import { latestDoses } from './latest-doses';
import { eraseReminder, insertReminder, updateReminder } from './write-reminder';
import type { Events } from '../common/events';
import type { UnitOfWork } from '../common/unit-of-work';

/** What the owner did to a reminder stands until its own record names another vaccine or due date. */
export async function followDoses(
  unit: UnitOfWork,
  { userId, petId, doses }: Events['dosesChanged'],
): Promise<void> {
  const followed = await unit.db
    .selectFrom('reminders')
    .selectAll()
    .where('petId', '=', petId)
    .where('recordId', 'is not', null)
    .execute();
  const latest = latestDoses(doses);

  for (const reminder of followed) {
    const dose = doses.find(({ recordId }) => recordId === reminder.recordId);
    const isOpen = !reminder.doneAt && !reminder.deletedAt;
    if (!dose?.nextDueDate || (isOpen && !latest.includes(dose))) await eraseReminder(unit, reminder);
  }

  for (const { recordId, vaccineName, nextDueDate } of latest) {
    if (!nextDueDate) continue;
    const naming = { title: vaccineName, recordVaccine: vaccineName };
    const timing = {
      dueAt: morningOf(nextDueDate),
      recordDueDate: nextDueDate,
      doneAt: null,
      deletedAt: null,
    };
    const reminder = followed.find((each) => each.recordId === recordId);
    if (!reminder) {
      await insertReminder(unit, { userId, petId, recordId, type: 'vaccination', ...naming, ...timing });
      continue;
    }
    if (reminder.recordVaccine !== vaccineName) await updateReminder(unit, reminder, naming);
    if (reminder.recordDueDate !== nextDueDate) await updateReminder(unit, reminder, timing);
  }
}
