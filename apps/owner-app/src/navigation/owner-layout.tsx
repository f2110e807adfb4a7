import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useNotificationSync } from '@/hooks/use-notification-sync';
import { useOfflineCopy } from '@/hooks/use-offline-copy';
import { usePurchaseRecovery } from '@/hooks/use-purchase-recovery';
import { useUploadRunner } from '@/hooks/use-upload-runner';

/** Everything behind sign-in. A route file under `app/(owner)` needs no entry here. */
export function OwnerLayout(): ReactElement {
  useNotificationSync();
  useOfflineCopy();
  usePurchaseRecovery();
  useUploadRunner();
  return <Stack screenOptions={{ headerShown: false }} />;
}
