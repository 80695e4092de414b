import { useMemo } from 'react';
import BoxLayer from '../../../components/BoxLayer';
import StrokePath from '../../../components/StrokePath';
import { COLORS } from '../../../constants/tokens';
import { getStrokeInkRect } from '../../../domain/glyphGeometry';
import {
  formatSamplePath,
  TRACE_STROKE_WIDTH,
} from '../../../domain/traceGuide';
import { useObservable } from '../../../hooks/useObservable';
import StartDot from './StartDot';

/** The colour that follows the finger, then its children, then the green dot. */
const LiveTrace = ({ stroke, samples, traceState, boxSize, children }) => {
  const progressIndex = useObservable(traceState, state => state.progressIndex);
  const inkRect = useMemo(() => getStrokeInkRect(stroke), [stroke]);
  const tracedSamples = samples.slice(0, progressIndex + 1);

  return (
    <>
      <BoxLayer inkRect={inkRect}>
        {progressIndex > 0 && (
          <StrokePath
            path={formatSamplePath(tracedSamples)}
            color={COLORS.guide.trail}
            width={TRACE_STROKE_WIDTH}
            testID="live-stroke"
          />
        )}
      </BoxLayer>
      {children}
      <StartDot
        sample={tracedSamples.at(-1)}
        boxSize={boxSize}
        testID="start-dot"
      />
    </>
  );
};

export default LiveTrace;
