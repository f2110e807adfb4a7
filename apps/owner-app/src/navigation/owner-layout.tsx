import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { OfflinePrefetch } from '@/components/foundation/offline-prefetch';
import { UploadRunner } from '@/components/records/upload-runner';
import { NotificationSync } from '@/components/reminders/notification-sync';

/** Everything behind sign-in. A route file under `app/(owner)` needs no entry here. */
export function OwnerLayout(): ReactElement {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <OfflinePrefetch />
      <UploadRunner />
      <NotificationSync />
    </>
  );
}
