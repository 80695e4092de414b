import { memo } from 'react';
import { COLORS } from '../../constants/tokens';
import { getGlyph, getInkRect } from '../../domain/glyphGeometry';
import BoxLayer from '../BoxLayer';
import StrokePath from '../StrokePath';

const OUTLINE_WIDTH = 14;

/** Drawn above the paint, where it also hides Android's jagged clip edge. */
const GlyphOutline = ({ itemId, color = COLORS.ink.DEFAULT }) => (
  <BoxLayer inkRect={getInkRect(itemId)}>
    <StrokePath
      path={getGlyph(itemId).svgPath}
      color={color}
      width={OUTLINE_WIDTH}
    />
  </BoxLayer>
);

export default memo(GlyphOutline);
