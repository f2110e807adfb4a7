import type { NotificationSettings } from '@pet-clinic/contracts/identity';
import type { ColumnType, Generated } from 'kysely';

import type { Json, Timestamp } from '../common/database/tables';

declare module '../common/database/tables' {
  interface Tables {
    users: {
      id: string;
      phone: string | null;
      name: string | null;
      city: string | null;
      pushToken: string | null;
      notifications: ColumnType<NotificationSettings, undefined, string>;
      createdAt: Timestamp;
      deletedAt: Timestamp | null;
    };
    signInAttempts: {
      phone: string;
      codeHash: string | null;
      /** When the recent codes were sent, in epoch milliseconds, oldest first. */
      sentAt: Json<number[]>;
      wrongTries: Generated<number>;
      lockedUntil: Timestamp | null;
      touchedAt: Timestamp;
    };
    sessions: { tokenHash: string; userId: string; lastUsedAt: Timestamp };
  }
}
