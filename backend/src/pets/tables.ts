import type { Pet } from '@pet-clinic/contracts/pets';
import type { Generated } from 'kysely';

import type { Timestamp } from '../common/database/tables';

declare module '../common/database/tables' {
  interface Tables {
    pets: Omit<Pet, 'sex' | 'neutered'> & {
      sex: Generated<Pet['sex']>;
      neutered: Generated<boolean>;
      deletedAt: Timestamp | null;
    };
  }
}
