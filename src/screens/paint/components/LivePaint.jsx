import PaintLayer from '../../../components/painting/PaintLayer';
import { useObservable } from '../../../hooks/useObservable';

/** The stroke under the finger: the only component that a move re-renders. */
const LivePaint = ({ itemId, draftState }) => {
  const liveStroke = useObservable(draftState, snapshot => snapshot.liveStroke);
  return (
    <PaintLayer itemId={itemId} strokes={liveStroke ? [liveStroke] : []} />
  );
};

export default LivePaint;
