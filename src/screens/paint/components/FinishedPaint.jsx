import PaintLayer from '../../../components/painting/PaintLayer';
import { useObservable } from '../../../hooks/useObservable';

const FinishedPaint = ({ itemId, draftState }) => {
  const layers = useObservable(draftState, snapshot => snapshot.layers);
  return layers.map(({ strokes }, index) => (
    <PaintLayer key={index} itemId={itemId} strokes={strokes} />
  ));
};

export default FinishedPaint;
