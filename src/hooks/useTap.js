import { useContext, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING, TAP_THROTTLE_DURATION } from '../constants/motion';
import { EFFECT_CLIPS } from '../content/clipNames';
import { useServices } from '../context/ServicesContext';
import { TapGuardContext } from '../context/TapGuardContext';
import { getActivationProps } from './accessibility';

const MAX_PRESS_DURATION = 5000;
const MAX_PRESS_DRIFT = 20;

/**
 * The behaviour of every tappable control. It uses Gesture.Tap because on
 * Android a thumb resting anywhere disables Pressable. `pressProgress` is 1
 * while pressed and springs back to 0.
 */
export function useTap({
  label,
  role = 'button',
  isDisabled = false,
  isChecked,
  isSelected,
  onPress,
}) {
  const { audio, touchMonitor } = useServices();
  const isScreenAcceptingTaps = useContext(TapGuardContext);
  const lastPressTime = useRef(-Infinity);
  const pressProgress = useSharedValue(0);

  const handleTouchDown = () => {
    pressProgress.set(1);
    touchMonitor.reportGesture();
    audio.playEffect(EFFECT_CLIPS.buttonPress);
  };

  const handleActivation = () => {
    const time = performance.now();
    const isThrottled = time - lastPressTime.current < TAP_THROTTLE_DURATION;
    if (!isDisabled && !isThrottled && isScreenAcceptingTaps()) {
      lastPressTime.current = time;
      onPress();
      // The OS can leave music paused after a call or unplugged headphones.
      audio.updateMusic();
    }
  };

  const gesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(!isDisabled)
    .maxDuration(MAX_PRESS_DURATION)
    .maxDistance(MAX_PRESS_DRIFT)
    .shouldCancelWhenOutside(false)
    .onBegin(handleTouchDown)
    .onStart(handleActivation)
    .onFinalize(() => pressProgress.set(withSpring(0, SPRING)));

  const accessibilityProps = {
    ...getActivationProps(handleActivation),
    role,
    'aria-label': label,
    'aria-disabled': isDisabled,
    'aria-checked': isChecked,
    'aria-selected': isSelected,
  };

  return { gesture, pressProgress, accessibilityProps };
}
