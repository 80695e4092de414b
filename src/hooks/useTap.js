import { useLayoutEffect, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { getAccessibilityProps } from '../components/accessibilityProps';
import { SPRING } from '../constants/motion';
import { MAX_PRESS_DRIFT } from '../constants/tokens';
import { EFFECT_CLIPS } from '../content/clipNames';
import { useServices } from '../context/ServicesContext';
import { getDistance } from '../domain/geometry';
import { useTapGuard } from './useTapGuard';

const MAX_PRESS_DURATION = 5000;

// Screen coordinates, because a scrolling control moves with the finger.
const getScreenPoint = touch => ({ x: touch.absoluteX, y: touch.absoluteY });

/**
 * The behaviour of every tappable control. It uses Gesture.Tap because on
 * Android a thumb resting anywhere disables Pressable. `pressProgress` is 1
 * while pressed and springs back to 0.
 */
export function useTap({
  label,
  role,
  isDisabled = false,
  isChecked,
  isSelected,
  onPress,
}) {
  const { audio, touchMonitor } = useServices();
  const acceptTap = useTapGuard();
  // By touch id, which the OS reuses. The value is null for a finger that landed
  // on the disabled control or has drifted beyond MAX_PRESS_DRIFT.
  const [landingPoints] = useState(() => new Map());
  const pressProgress = useSharedValue(0);

  // Gesture Handler applies a render's callbacks and `enabled` asynchronously,
  // so a tap could reach the control's previous state. A ref has no such delay.
  const latestOptions = useRef(null);
  useLayoutEffect(() => {
    latestOptions.current = { isDisabled, onPress };
  });
  const isEnabled = () => !latestOptions.current.isDisabled;

  const handleTouchDown = () => {
    if (isEnabled()) {
      pressProgress.set(1);
      touchMonitor.reportGesture();
      audio.playEffect(EFFECT_CLIPS.buttonPress);
    }
  };

  const handleActivation = () => {
    if (isEnabled() && acceptTap()) {
      latestOptions.current.onPress();
      // The OS can leave music paused after a call or unplugged headphones.
      audio.updateMusic();
    }
  };

  const addFingers = ({ changedTouches }) => {
    for (const touch of changedTouches) {
      landingPoints.set(touch.id, isEnabled() ? getScreenPoint(touch) : null);
    }
  };

  const removeDriftedFingers = ({ changedTouches }) => {
    for (const touch of changedTouches) {
      const landingPoint = landingPoints.get(touch.id);
      if (
        landingPoint &&
        getDistance(landingPoint, getScreenPoint(touch)) > MAX_PRESS_DRIFT
      ) {
        landingPoints.set(touch.id, null);
      }
    }
  };

  const liftFingers = ({ changedTouches }) => {
    if (changedTouches.some(touch => landingPoints.get(touch.id))) {
      handleActivation();
    }
  };

  // A cancelled press does not spring, so that it adds no work to a scroll.
  const releaseControl = (event, isCompleted) =>
    pressProgress.set(isCompleted ? withSpring(0, SPRING) : 0);

  // Each finger is judged by itself, because on iOS a second finger on the same
  // control prevents Tap's own activation.
  const gesture = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_PRESS_DURATION)
    .shouldCancelWhenOutside(false)
    .onBegin(handleTouchDown)
    .onTouchesDown(addFingers)
    .onTouchesMove(removeDriftedFingers)
    .onTouchesUp(liftFingers)
    .onFinalize(releaseControl);

  const accessibilityProps = {
    ...getAccessibilityProps({
      label,
      role,
      isDisabled,
      onActivate: handleActivation,
    }),
    'aria-checked': isChecked,
    'aria-selected': isSelected,
  };

  return { gesture, pressProgress, accessibilityProps };
}
