import { memo } from 'react';
import BoxLayer from '../../../components/BoxLayer';
import StrokePath from '../../../components/StrokePath';
import { COLORS } from '../../../constants/tokens';
import {
  getGlyph,
  getInkRect,
  joinStrokePaths,
} from '../../../domain/glyphGeometry';
import { TRACE_STROKE_WIDTH } from '../../../domain/traceGuide';

const OUTLINE_WIDTH = 10;

/** The whole character as a pale, outlined track. */
const GuideTrack = ({ itemId }) => {
  const path = joinStrokePaths(getGlyph(itemId).strokes);

  return (
    <BoxLayer inkRect={getInkRect(itemId)}>
      <StrokePath
        path={path}
        color={COLORS.guide.outline}
        width={TRACE_STROKE_WIDTH + 2 * OUTLINE_WIDTH}
      />
      <StrokePath
        path={path}
        color={COLORS.guide.fill}
        width={TRACE_STROKE_WIDTH}
      />
    </BoxLayer>
  );
};

export default memo(GuideTrack);
