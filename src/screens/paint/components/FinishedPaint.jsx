import PaintLayer from '../../../components/painting/PaintLayer';
import { useObservable } from '../../../hooks/useObservable';

const FinishedPaint = ({ itemId, draft }) => {
  const layers = useObservable(draft, snapshot => snapshot.layers);
  return layers.map(({ strokes }, index) => (
    <PaintLayer key={index} itemId={itemId} strokes={strokes} />
  ));
};

export default FinishedPaint;
