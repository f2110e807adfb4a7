import type { Subject } from '../common/subject';

export const delivery: Subject = { name: 'Delivery' };
