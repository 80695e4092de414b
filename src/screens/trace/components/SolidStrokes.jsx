import { memo } from 'react';
import BoxLayer from '../../../components/BoxLayer';
import StrokePath from '../../../components/StrokePath';
import { getGlyph, getInkRect } from '../../../domain/glyphGeometry';
import { TRACE_STROKE_WIDTH } from '../../../domain/traceGuide';

/** The first strokeCount strokes of a character, drawn in full. */
const SolidStrokes = ({ itemId, strokeCount, color, testID }) => (
  <BoxLayer inkRect={getInkRect(itemId)}>
    {getGlyph(itemId)
      .strokes.slice(0, strokeCount)
      .map(({ index, path }) => (
        <StrokePath
          key={index}
          path={path}
          color={color}
          width={TRACE_STROKE_WIDTH}
          testID={testID}
        />
      ))}
  </BoxLayer>
);

export default memo(SolidStrokes);
