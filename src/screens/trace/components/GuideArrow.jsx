import { memo } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';
import Arrow from '../../../../assets/images/guide_arrow.svg';
import AnimatedFrame from '../../../components/motion/AnimatedFrame';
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
      <Arrow width="100%" height="100%" />
    </AnimatedFrame>
  );
};

export default memo(GuideArrow);
