import type { Subject } from '../common/subject';

export const reminders: Subject = { name: 'Reminders' };
