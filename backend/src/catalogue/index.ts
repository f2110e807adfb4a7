import { clinicRoutes, publicRoutes } from './routes';
import type { Subject } from '../common/subject';

export { putCollection } from './collections';
export { type PushedProduct, putProducts } from './put-products';

export const catalogue: Subject = { name: 'Catalogue', publicRoutes, clinicRoutes };
