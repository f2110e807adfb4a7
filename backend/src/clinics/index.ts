import { clinicRoutes, publicRoutes } from './routes';
import type { Subject } from '../common/subject';

export { putClinic } from './put-clinic';
export { putService } from './put-service';
export { listCities, listClinics } from './read-network';

export const clinics: Subject = { name: 'Clinics and services', publicRoutes, clinicRoutes };
