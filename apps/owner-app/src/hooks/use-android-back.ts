import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back to a step inside a screen, where it would otherwise leave the whole screen. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
