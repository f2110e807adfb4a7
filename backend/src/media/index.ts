import type { Subject } from '../common/subject';

export const media: Subject = { name: 'Files' };
