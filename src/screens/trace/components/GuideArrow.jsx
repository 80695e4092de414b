import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';
import AnimatedFrame from '../../../components/motion/AnimatedFrame';
import { COLORS } from '../../../constants/tokens';
import { getMarkerRect } from '../../../domain/traceGuide';

const ARROW_RATIO = 0.09;
const WAVELENGTH_IN_SAMPLES = 100;
const WAVE_AMPLITUDE = 0.16;

/** Points along the stroke, and swells as a wave passes from start to end. */
const GuideArrow = ({ sample, sampleIndex, wavePhase, boxSize }) => {
  const angle = Math.atan2(sample.tangent.y, sample.tangent.x);
  const style = useAnimatedStyle(() => {
    const phase = wavePhase.get() - sampleIndex / WAVELENGTH_IN_SAMPLES;
    return {
      transform: [
        { rotate: `${angle}rad` },
        { scale: 1 + WAVE_AMPLITUDE * Math.cos(2 * Math.PI * phase) },
      ],
    };
  });

  return (
    <AnimatedFrame
      rect={getMarkerRect(sample, boxSize, ARROW_RATIO)}
      style={style}
      testID="guide-arrow"
    >
      <FontAwesomeIcon
        icon={faArrowRight}
        size={boxSize * ARROW_RATIO}
        color={COLORS.blue.edge}
      />
    </AnimatedFrame>
  );
};

export default memo(GuideArrow);
