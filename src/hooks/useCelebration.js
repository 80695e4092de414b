import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  CELEBRATION_DURATION,
  STAR_FLIGHT_DURATION,
} from '../constants/motion';
import { EFFECT_CLIPS } from '../content/clipNames';
import { useServices } from '../context/ServicesContext';
import { useTimeout } from './useTimeout';

/**
 * The reward for every success. `celebration` is { id, isStarEarned } while it
 * runs and null otherwise. The caller stores the star first.
 */
export function useCelebration() {
  const navigation = useNavigation();
  const { audio } = useServices();
  const [celebration, setCelebration] = useState(null);

  useTimeout(
    () => audio.playEffect(EFFECT_CLIPS.starAward),
    celebration?.isStarEarned ? STAR_FLIGHT_DURATION : null,
    celebration,
  );
  useTimeout(
    () => setCelebration(null),
    celebration ? CELEBRATION_DURATION : null,
    celebration,
  );

  /** The cheer and praiseClips wait for any speech in progress. */
  const startCelebration = ({ isStarEarned, praiseClips = [] }) => {
    if (!navigation.isFocused()) {
      return;
    }
    const cheerStep = {
      clipName: audio.selectCheerClip(),
      onStart: () => audio.playEffect(EFFECT_CLIPS.celebration),
    };
    audio.enqueueSpeech([cheerStep, ...praiseClips]);
    setCelebration({ id: performance.now(), isStarEarned });
  };

  return { celebration, startCelebration };
}
