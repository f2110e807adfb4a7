import type { Point } from '@pet-clinic/contracts/distance';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

export type LocationAccess = 'unasked' | 'denied' | 'blocked' | 'switchedOff' | 'granted';

export interface Fix extends Point {
  isApproximate: boolean;
}

const APPROXIMATE_FROM_METRES = 1000;

const fixFrom = ({ coords }: LocationObject): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  isApproximate: (coords.accuracy ?? 0) >= APPROXIMATE_FROM_METRES,
});

/** Never shows a prompt. */
export async function readLocationAccess(): Promise<LocationAccess> {
  if (!(await hasServicesEnabledAsync())) return 'switchedOff';
  const { status, canAskAgain } = await getForegroundPermissionsAsync();
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'unasked';
  // A browser never prompts twice, although it reports that it can.
  return canAskAgain && Platform.OS !== 'web' ? 'denied' : 'blocked';
}

export async function askForLocation(): Promise<LocationAccess> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (granted) return 'granted';
  const access = await readLocationAccess();
  return access === 'unasked' ? 'denied' : access;
}

export async function lastKnownFix(): Promise<Fix | null> {
  const location = await getLastKnownPositionAsync();
  return location && fixFrom(location);
}

export const currentFix = async (): Promise<Fix> =>
  fixFrom(await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
