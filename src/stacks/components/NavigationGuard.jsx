import { useLayoutEffect, useRef } from 'react';
import { ROUTES } from '../../constants/routes';
import { ScreenChangeContext } from '../../context/ScreenChangeContext';
import { useServices } from '../../context/ServicesContext';
import { useSystemBackBlocker } from '../../hooks/useSystemBackBlocker';

// A stroke that starts at the screen's edge is also Android's back gesture.
const DRAWING_ROUTES = [ROUTES.trace, ROUTES.paint];

/** Stops the voice and notes the time on each screen change, and limits system Back. */
const NavigationGuard = ({ state, children }) => {
  const { audio } = useServices();
  const { key, name } = state.routes.at(-1);
  const screenChangeTime = useRef(null);

  // A layout effect runs before the effect that starts the new screen's prompt.
  useLayoutEffect(() => {
    screenChangeTime.current = performance.now();
    return audio.stopSpeech;
  }, [audio, key]);

  // The newest Back listener runs first. This one predates the navigator's, so
  // it receives only the events that would exit the app from Home.
  useSystemBackBlocker(true);
  useSystemBackBlocker(DRAWING_ROUTES.includes(name));

  return (
    <ScreenChangeContext value={screenChangeTime}>
      {children}
    </ScreenChangeContext>
  );
};

export default NavigationGuard;
