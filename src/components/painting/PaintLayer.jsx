import { memo, useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { getGlyph, getInkRect } from '../../domain/glyphGeometry';
import BoxLayer from '../BoxLayer';
import PaintStroke from './PaintStroke';

/**
 * Paint strokes clipped to a glyph. Renderers differ in which element they read
 * clipRule from, so both have it.
 */
const PaintLayer = ({ itemId, strokes }) => {
  const clipId = useId();

  return (
    <BoxLayer inkRect={getInkRect(itemId)}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={getGlyph(itemId).svgPath} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} clipRule="evenodd">
        {strokes.map((stroke, index) => (
          <PaintStroke key={index} stroke={stroke} />
        ))}
      </G>
    </BoxLayer>
  );
};

export default memo(PaintLayer);
