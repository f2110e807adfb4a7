import type { Clinic, ServiceItem } from '@pet-clinic/contracts/clinics';

import type { Json } from '../common/database/tables';

declare module '../common/database/tables' {
  interface Tables {
    clinics: Omit<Clinic, 'hours' | 'closures'> & { hours: Json<Clinic['hours']>; retired: boolean };
    clinicClosures: { clinicId: string; date: string; reason: string };
    serviceItems: ServiceItem & { retired: boolean };
  }
}
