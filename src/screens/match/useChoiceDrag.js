import { useEffect, useEffectEvent } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRING } from '../../constants/motion';
import { MAX_PRESS_DRIFT } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { containsPoint, getCenter } from '../../domain/rect';
import { useObservable } from '../../hooks/useObservable';

const ZERO_OFFSET = { x: 0, y: 0 };
const LIFT_SCALE = 0.12;
const UNHELD_OPACITY = 0.7;
const LIFT_ANGLE = 7;
const WIGGLE_ANGLES = [-14, 14, -10, 10, 0];
const WIGGLE_STEP_DURATION = 70;

/** Moves a choice on the UI thread, and reports its pick-up, tap and drop. */
export function useChoiceDrag({
  slot,
  layout: { card, answerSlot },
  isTargetHovered,
  isAnyChoiceHeld,
  isAnswer,
  isSolved,
  onPickUp,
  onTap,
  onDrop,
}) {
  const { foregroundState, touchMonitor } = useServices();
  const isInForeground = useObservable(foregroundState);
  const offset = useSharedValue(ZERO_OFFSET);
  // Not zero when a choice is picked up on its way back to the slot.
  const pickUpOffset = useSharedValue(ZERO_OFFSET);
  const isHeld = useSharedValue(false);
  const lift = useSharedValue(0);
  const wiggleAngle = useSharedValue(0);
  const slotCenter = getCenter(slot);
  const answerOffsetX = answerSlot.left - slot.left;
  const answerOffsetY = answerSlot.top - slot.top;
  const isPlaced = isAnswer && isSolved;

  const getDragOffset = ({ translationX, translationY }) => {
    'worklet';
    const { x, y } = pickUpOffset.get();
    return { x: x + translationX, y: y + translationY };
  };

  const isOverTarget = event => {
    'worklet';
    const { x, y } = getDragOffset(event);
    return containsPoint(card, { x: slotCenter.x + x, y: slotCenter.y + y });
  };

  const releaseChoice = () => {
    'worklet';
    isHeld.set(false);
    isAnyChoiceHeld.set(false);
    isTargetHovered.set(false);
    lift.set(withSpring(0, SPRING));
  };

  const handlePickUp = () => {
    touchMonitor.reportGesture();
    onPickUp();
  };

  const dropOnTarget = () => {
    if (!isAnswer) {
      const steps = WIGGLE_ANGLES.map(angle =>
        withTiming(angle, { duration: WIGGLE_STEP_DURATION }),
      );
      wiggleAngle.set(withSequence(...steps));
      offset.set(
        withDelay(
          steps.length * WIGGLE_STEP_DURATION,
          withSpring(ZERO_OFFSET, SPRING),
        ),
      );
    }
    onDrop();
  };

  // Solving the round, rotating and backgrounding each end any drag.
  const onSettle = useEffectEvent(restingOffset => {
    releaseChoice();
    offset.set(withSpring(restingOffset, SPRING));
  });
  useEffect(() => {
    onSettle(isPlaced ? { x: answerOffsetX, y: answerOffsetY } : ZERO_OFFSET);
  }, [isInForeground, isPlaced, isSolved, answerOffsetX, answerOffsetY]);

  const gesture = Gesture.Pan()
    .enabled(!isSolved)
    .minDistance(0)
    .onBegin(() => {
      cancelAnimation(offset);
      pickUpOffset.set(offset.get());
      isHeld.set(true);
      isAnyChoiceHeld.set(true);
      lift.set(withSpring(1, SPRING));
      scheduleOnRN(handlePickUp);
    })
    .onUpdate(event => {
      if (isHeld.get()) {
        offset.set(getDragOffset(event));
        isTargetHovered.set(isOverTarget(event));
      }
    })
    .onFinalize((event, isReleased) => {
      if (!isHeld.get()) {
        return;
      }
      releaseChoice();
      if (isReleased && isOverTarget(event)) {
        scheduleOnRN(dropOnTarget);
        return;
      }
      offset.set(withSpring(ZERO_OFFSET, SPRING));
      const drift = Math.hypot(event.translationX, event.translationY);
      if (drift <= MAX_PRESS_DRIFT) {
        scheduleOnRN(onTap);
      }
    });

  const dragStyle = useAnimatedStyle(() => ({
    // Raising the held choice by zIndex would reorder native views mid-gesture,
    // so the others fade to let it show through.
    opacity: isAnyChoiceHeld.get() && !isHeld.get() ? UNHELD_OPACITY : 1,
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: 1 + LIFT_SCALE * lift.get() },
      {
        rotate: `${LIFT_ANGLE * lift.get() + wiggleAngle.get()}deg`,
      },
    ],
  }));

  return { gesture, dragStyle, dropOnTarget };
}
