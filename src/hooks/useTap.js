import { useState } from 'react';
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
  // By touch id, for each finger that is still within MAX_PRESS_DRIFT.
  const [landingPoints] = useState(() => new Map());
  const pressProgress = useSharedValue(0);

  const handleTouchDown = () => {
    pressProgress.set(1);
    touchMonitor.reportGesture();
    audio.playEffect(EFFECT_CLIPS.buttonPress);
  };

  const handleActivation = () => {
    if (!isDisabled && acceptTap()) {
      onPress();
      // The OS can leave music paused after a call or unplugged headphones.
      audio.updateMusic();
    }
  };

  const addFingers = ({ changedTouches }) => {
    for (const touch of changedTouches) {
      landingPoints.set(touch.id, getScreenPoint(touch));
    }
  };

  const removeDriftedFingers = ({ changedTouches }) => {
    for (const touch of changedTouches) {
      const landingPoint = landingPoints.get(touch.id);
      if (
        landingPoint &&
        getDistance(landingPoint, getScreenPoint(touch)) > MAX_PRESS_DRIFT
      ) {
        landingPoints.delete(touch.id);
      }
    }
  };

  const liftFingers = ({ changedTouches }) => {
    if (changedTouches.some(touch => landingPoints.has(touch.id))) {
      handleActivation();
    }
  };

  // Each finger is judged by itself, because on iOS a second finger on the same
  // control prevents Tap's own activation.
  const gesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(!isDisabled)
    .maxDuration(MAX_PRESS_DURATION)
    .shouldCancelWhenOutside(false)
    .onBegin(handleTouchDown)
    .onTouchesDown(addFingers)
    .onTouchesMove(removeDriftedFingers)
    .onTouchesUp(liftFingers)
    .onFinalize(() => pressProgress.set(withSpring(0, SPRING)));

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
