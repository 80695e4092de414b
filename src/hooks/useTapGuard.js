import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef } from 'react';
import { ScreenChangeContext } from '../context/ScreenChangeContext';

const TAP_THROTTLE_DURATION = 300;

const isRecent = time => performance.now() - time < TAP_THROTTLE_DURATION;

/**
 * Returns acceptTap(), which is false for a control that was just tapped and on
 * a screen that has just appeared or is no longer on top.
 */
export function useTapGuard() {
  // Both are absent on the error screen, which is outside the navigator.
  const navigation = useContext(NavigationContext);
  const screenChangeTime = useContext(ScreenChangeContext);
  const lastTapTime = useRef(-Infinity);

  return function acceptTap() {
    const isScreenChanging =
      navigation &&
      (!navigation.isFocused() || isRecent(screenChangeTime.current));
    if (isScreenChanging || isRecent(lastTapTime.current)) {
      return false;
    }
    lastTapTime.current = performance.now();
    return true;
  };
}
