import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Lets Android's Back go to the previous step within a screen, where it would close the app. */
export function useHardwareBack(enabled: boolean, stepBack: () => void): void {
  const onBack = useEffectEvent(() => {
    if (enabled) {
      stepBack();
    }
    return enabled;
  });

  useEffect(() => {
    if (Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => onBack());
      return () => listener.remove();
    }
  }, []);
}
