import { clinicRoutes, publicRoutes } from './routes';
import type { Subject } from '../common/subject';

export { bookingsOffSale, lockDiary } from './conflicts';
export { pushSlots } from './push-slots';

export const diary: Subject = { name: 'Slots', publicRoutes, clinicRoutes };
