import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { getAccessibilityProps } from '../components/accessibilityProps';
import { HOLD_TEXT_FADE_DURATION } from '../constants/motion';
import { useServices } from '../context/ServicesContext';
import { createObservable } from '../services/observable';
import { useInterruption } from './useInterruption';
import { useObservable } from './useObservable';
import { useTimeout } from './useTimeout';

const HOLD_DURATION = 3000;
// A gesture can begin before its own finger reaches the touch monitor.
const FINGER_COUNT_DELAY = 250;
const MAX_HOLD_DRIFT = 50;
const FILL_TIMING = {
  duration: HOLD_DURATION,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/**
 * The 3-second hold that guards every grown-up action. It needs the only finger
 * on the screen. A screen reader's activation starts or cancels a countdown of
 * the same length. `holdProgress` is for display and never authorises anything.
 */
export function useHold({ label, isDisabled = false, onComplete }) {
  const { t } = useTranslation();
  const { touchMonitor } = useServices();
  // 'touch', 'screenReader', or null when idle. An observable, so that a
  // cancelled hold cannot complete before the next render.
  const [inputState] = useState(() => createObservable(null));
  const inputSource = useObservable(inputState);
  const [isInstructionVisible, setIsInstructionVisible] = useState(false);
  const holdProgress = useSharedValue(0);
  const isHolding = inputSource !== null;

  const startHold = source => {
    inputState.setSnapshot(source);
    setIsInstructionVisible(true);
    holdProgress.set(withTiming(1, FILL_TIMING));
  };

  const resetHold = () => {
    // Every move of a stroke calls this for the Gate, which stays mounted.
    if (inputState.getSnapshot() !== null) {
      inputState.setSnapshot(null);
      holdProgress.set(0);
    }
  };

  const completeHold = () => {
    if (inputState.getSnapshot() !== null) {
      resetHold();
      setIsInstructionVisible(false);
      onComplete();
    }
  };

  // reportGesture resets every hold, this one too, so it precedes startHold.
  const handleTouchDown = () => {
    touchMonitor.reportGesture();
    startHold('touch');
  };

  const requireSingleFinger = () => {
    if (touchMonitor.getFingerCount() !== 1) {
      resetHold();
    }
  };

  const toggleCountdown = () => {
    if (isHolding || isDisabled) {
      resetHold();
    } else {
      startHold('screenReader');
    }
  };

  const onTouch = useEffectEvent(({ isGesture }) => {
    if (isGesture || touchMonitor.getFingerCount() > 1) {
      resetHold();
    }
  });
  useEffect(
    () => touchMonitor.subscribe(touch => onTouch(touch)),
    [touchMonitor],
  );
  useInterruption(resetHold);
  useTimeout(
    requireSingleFinger,
    inputSource === 'touch' ? FINGER_COUNT_DELAY : null,
  );
  useTimeout(
    completeHold,
    inputSource === 'screenReader' ? HOLD_DURATION : null,
  );
  useTimeout(
    () => setIsInstructionVisible(false),
    isInstructionVisible && !isHolding ? HOLD_TEXT_FADE_DURATION : null,
  );

  const gesture = Gesture.LongPress()
    .runOnJS(true)
    .enabled(!isDisabled)
    .minDuration(HOLD_DURATION)
    .maxDistance(MAX_HOLD_DRIFT)
    .shouldCancelWhenOutside(false)
    .onBegin(handleTouchDown)
    .onStart(completeHold)
    .onFinalize(resetHold);

  const accessibilityProps = {
    ...getAccessibilityProps({
      label,
      isDisabled,
      onActivate: toggleCountdown,
    }),
    'aria-busy': isHolding,
    accessibilityHint: t('common.holdHint'),
  };

  return {
    gesture,
    holdProgress,
    isHolding,
    isInstructionVisible,
    accessibilityProps,
  };
}
