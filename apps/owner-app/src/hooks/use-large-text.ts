import { useWindowDimensions } from 'react-native';

const LARGE_FROM = 1.4;

/** True where the phone's text size leaves no room for decoration, or for things side by side. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale >= LARGE_FROM;
