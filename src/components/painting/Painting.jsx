import GlyphOutline from './GlyphOutline';
import PaintLayer from './PaintLayer';

/** Fills a square parent with a finished painting. */
const Painting = ({ itemId, strokes }) => (
  <>
    <PaintLayer itemId={itemId} strokes={strokes} />
    <GlyphOutline itemId={itemId} />
  </>
);

export default Painting;
