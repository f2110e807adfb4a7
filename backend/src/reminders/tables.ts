import type { Reminder } from '@pet-clinic/contracts/reminders';
import type { Generated, Selectable } from 'kysely';

import type { Timestamp } from '../common/database/tables';

interface RemindersTable extends Omit<Reminder, 'dueAt' | 'done'> {
  userId: string;
  dueAt: Timestamp;
  doneAt: Timestamp | null;
  edited: Generated<boolean>;
  nextId: string | null;
  isAftercare: Generated<boolean>;
  recordVaccine: string | null;
  recordDueDate: string | null;
  deletedAt: Timestamp | null;
}

export type StoredReminder = Selectable<RemindersTable>;

declare module '../common/database/tables' {
  interface Tables {
    reminders: RemindersTable;
  }
}
