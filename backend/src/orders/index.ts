import type { Subject } from '../common/subject';

export const orders: Subject = { name: 'Orders' };
