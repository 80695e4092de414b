import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Frame from '../../../components/Frame';
import { INFINITE_REPETITIONS } from '../../../constants/motion';
import { COLORS } from '../../../constants/tokens';
import {
  getFirstArrowIndex,
  getGuideMarkers,
  getMarkerRect,
} from '../../../domain/traceGuide';
import { useObservable } from '../../../hooks/useObservable';
import GuideArrow from './GuideArrow';

const STAR_RATIO = 0.095;
const WAVE_TIMING = { duration: 1500, easing: Easing.linear };

/** The arrows ahead of the green dot, and the star at the stroke's end. */
const GuideMarkers = ({ samples, traceState, boxSize }) => {
  const firstArrowIndex = useObservable(traceState, state =>
    getFirstArrowIndex(state.progressIndex),
  );
  const { arrows, end } = getGuideMarkers(samples, firstArrowIndex);
  const wavePhase = useSharedValue(0);

  useEffect(() => {
    wavePhase.set(withRepeat(withTiming(1, WAVE_TIMING), INFINITE_REPETITIONS));
  }, [wavePhase]);

  return (
    <>
      {arrows.map(sample => {
        const sampleIndex = samples.indexOf(sample);
        return (
          <GuideArrow
            key={sampleIndex}
            sample={sample}
            sampleIndex={sampleIndex}
            wavePhase={wavePhase}
            boxSize={boxSize}
          />
        );
      })}
      {end && (
        <Frame rect={getMarkerRect(end, boxSize, STAR_RATIO)}>
          <FontAwesomeIcon
            icon={faStar}
            size={boxSize * STAR_RATIO}
            color={COLORS.amber.base}
          />
        </Frame>
      )}
    </>
  );
};

export default GuideMarkers;
