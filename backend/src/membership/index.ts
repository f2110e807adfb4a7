import type { Subject } from '../common/subject';

export const membership: Subject = { name: 'Membership' };
