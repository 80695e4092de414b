import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { createHintScheduler } from '../services/hintScheduler';
import { useObservable } from './useObservable';

/** Decides when an idle child sees the hint hand, and speaks clipName with it. */
export function useIdleHint({ clipName, isEnabled }) {
  const { foregroundState, audio, touchMonitor } = useServices();
  const isInForeground = useObservable(foregroundState);
  const isRunning = useIsFocused() && isInForeground && isEnabled;
  const [isHintVisible, setIsHintVisible] = useState(false);
  const schedulerRef = useRef(null);

  const onVisibilityChange = useEffectEvent(isVisible => {
    setIsHintVisible(isVisible);
    if (isVisible) {
      audio.enqueueSpeech([clipName]);
    }
  });

  useEffect(() => {
    if (isRunning) {
      const scheduler = createHintScheduler(isVisible =>
        onVisibilityChange(isVisible),
      );
      const unsubscribe = touchMonitor.subscribe(scheduler.restartCountdown);
      scheduler.restartCountdown();
      schedulerRef.current = scheduler;
      return () => {
        unsubscribe();
        scheduler.cancelHint();
        schedulerRef.current = null;
      };
    }
  }, [isRunning, touchMonitor]);

  return { isHintVisible, showHint: () => schedulerRef.current?.showHint() };
}
