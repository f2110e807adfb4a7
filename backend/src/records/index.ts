import type { Subject } from '../common/subject';

export const records: Subject = { name: 'Records' };
