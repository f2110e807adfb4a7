import type { StoredFile } from '@pet-clinic/contracts/media';
import type { HealthRecord } from '@pet-clinic/contracts/records';

import type { Json } from '../common/database/tables';

declare module '../common/database/tables' {
  interface Tables {
    records: Omit<HealthRecord, 'source' | 'fileKeys' | 'files'> & {
      files: Json<StoredFile[]>;
      externalId: string | null;
    };
  }
}
