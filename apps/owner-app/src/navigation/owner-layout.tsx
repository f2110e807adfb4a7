import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Everything behind sign-in. A route file under `app/(owner)` needs no entry here. */
export function OwnerLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
