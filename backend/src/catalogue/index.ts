import type { Subject } from '../common/subject';

export const catalogue: Subject = { name: 'Catalogue' };
