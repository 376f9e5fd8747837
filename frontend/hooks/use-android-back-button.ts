import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For steps outside the router, where the back button would otherwise close the app. */
export function useAndroidBackButton(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
