import { deleteAddressesOfAccount } from './addresses';
import { clinicRoutes, ownerRoutes, publicRoutes } from './routes';
import type { Subject } from '../common/subject';

export { requireAddress } from './addresses';
export { putPincodes, requireServed } from './pincodes';

export const delivery: Subject = {
  name: 'Delivery',
  publicRoutes,
  ownerRoutes,
  clinicRoutes,
  reactions: { accountDeleted: deleteAddressesOfAccount },
};
