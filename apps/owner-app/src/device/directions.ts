import type { Point } from '@pet-clinic/contracts/distance';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Hands the place to the phone's own maps app. Resolves to false where there is none. */
export function openDirections({ lat, lng }: Point): Promise<boolean> {
  const place = `${lat},${lng}`;
  const link = Platform.select({
    ios: `maps://?daddr=${place}`,
    android: `geo:${place}?q=${place}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${place}`,
  });
  return openURL(link).then(
    () => true,
    () => false,
  );
}
