import { deletePetsOfAccount } from './delete-pet';
import { ownerRoutes } from './routes';
import type { Subject } from '../common/subject';

export { requirePet } from './read-pets';
export { addPet } from './save-pet';

export const pets: Subject = {
  name: 'Pets',
  ownerRoutes,
  reactions: { accountDeleted: deletePetsOfAccount },
};
