import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back gesture do nothing while isBlocking. */
export function useSystemBackBlocker(isBlocking) {
  useEffect(() => {
    if (isBlocking && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => true,
      );
      return () => subscription.remove();
    }
  }, [isBlocking]);
}
