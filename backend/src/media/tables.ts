import type { FileType } from '@pet-clinic/contracts/media';
import type { Generated } from 'kysely';

import type { Timestamp } from '../common/database/tables';

declare module '../common/database/tables' {
  interface Tables {
    files: {
      key: string;
      uploader: string;
      state: 'arriving' | 'stored' | 'discarded';
      // Both are null only before the file is stored.
      contentType: Generated<FileType>;
      sizeBytes: Generated<number>;
      requestKey: string | null;
      wasAttached: Generated<boolean>;
      unusedSince: Timestamp | null;
    };
    fileUses: { holder: string; key: string; petId: string | null };
  }
}
