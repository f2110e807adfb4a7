import { openURL } from 'expo-linking';

/** Starts a call. Resolves to false on a device that cannot make one, such as a tablet. */
export function dial(phone: string): Promise<boolean> {
  return openURL(`tel:${phone}`).then(
    () => true,
    () => false,
  );
}
