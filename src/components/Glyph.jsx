import { memo } from 'react';
import Svg from 'react-native-svg';
import {
  formatViewBox,
  getGlyph,
  getTextMetrics,
  joinStrokePaths,
} from '../domain/glyphGeometry';
import StrokePath from './StrokePath';

/**
 * A character drawn from its strokes and cropped to its ink. With
 * isOnWritingLines, top-aligned glyphs share a baseline.
 */
const Glyph = ({ itemId, capHeight, color, isOnWritingLines = false }) => {
  const { inkRect, strokeWidth, width, height, topOffset } =
    getTextMetrics(itemId);
  const marginTop = isOnWritingLines ? topOffset * capHeight : 0;

  return (
    <Svg
      width={width * capHeight}
      height={height * capHeight}
      viewBox={formatViewBox(inkRect)}
      style={{ marginTop }}
    >
      <StrokePath
        path={joinStrokePaths(getGlyph(itemId).strokes)}
        color={color}
        width={strokeWidth}
      />
    </Svg>
  );
};

export default memo(Glyph);
