import type { Subject } from '../common/subject';

export const invoices: Subject = { name: 'Invoices' };
