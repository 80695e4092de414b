import HintHand from '../../../components/HintHand';
import {
  convertFromBoxPoint,
  fitGlyphBox,
} from '../../../domain/glyphGeometry';
import { getCenter } from '../../../domain/rect';
import { useObservable } from '../../../hooks/useObservable';

/** Follows the rest of the current stroke, or taps Next once none is left. */
const TraceHint = ({ itemId, layout, traceState }) => {
  const { strokeSamples, strokeIndex, progressIndex } =
    useObservable(traceState);
  if (strokeIndex === strokeSamples.length) {
    return <HintHand points={[getCenter(layout.rightButton)]} />;
  }
  const box = fitGlyphBox(itemId, layout.card);
  const remainingSamples = strokeSamples[strokeIndex].slice(progressIndex);
  return (
    <HintHand
      points={remainingSamples.map(sample => convertFromBoxPoint(sample, box))}
    />
  );
};

export default TraceHint;
