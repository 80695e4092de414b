import Painting from '../../../components/painting/Painting';
import { useStoredStrokes } from '../useStoredStrokes';

/** Stands in for a missing thumbnail. Unreadable strokes leave the bare outline. */
const StoredPainting = ({ painting }) => {
  const strokes = useStoredStrokes(painting.id);
  return <Painting itemId={painting.itemId} strokes={strokes ?? []} />;
};

export default StoredPainting;
