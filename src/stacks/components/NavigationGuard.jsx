import { useCallback, useLayoutEffect, useRef } from 'react';
import { TAP_THROTTLE_DURATION } from '../../constants/motion';
import { ROUTES } from '../../constants/routes';
import { useServices } from '../../context/ServicesContext';
import { TapGuardContext } from '../../context/TapGuardContext';
import { useSystemBackBlocker } from '../../hooks/useSystemBackBlocker';

// A stroke that starts at the screen's edge is also Android's back gesture.
const ROUTES_WITHOUT_SYSTEM_BACK = [ROUTES.home, ROUTES.trace, ROUTES.paint];

/**
 * The rules of every screen change: the old screen's voice stops, taps are
 * ignored until the new screen has settled, and system Back never exits.
 */
const NavigationGuard = ({ state, navigation, children }) => {
  const { audio } = useServices();
  const { key, name } = state.routes.at(-1);
  const shownScreen = useRef(null);

  // A layout effect runs before the effect that starts the new screen's prompt.
  useLayoutEffect(() => {
    shownScreen.current = { key, time: performance.now() };
    return audio.stopSpeech;
  }, [audio, key]);

  useSystemBackBlocker(ROUTES_WITHOUT_SYSTEM_BACK.includes(name));

  const isAcceptingTaps = useCallback(() => {
    const screen = shownScreen.current;
    const isLeaving = navigation.getState().routes.at(-1).key !== screen.key;
    return (
      !isLeaving && performance.now() - screen.time >= TAP_THROTTLE_DURATION
    );
  }, [navigation]);

  return <TapGuardContext value={isAcceptingTaps}>{children}</TapGuardContext>;
};

export default NavigationGuard;
