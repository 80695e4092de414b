import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { COLORS } from '../../../constants/tokens';
import { BOX_UNITS, getGlyph } from '../../../domain/glyphGeometry';

const MIN_EDGE_DISTANCE = 16;
const MIDLINE_DASH_PATTERN = [8, 8];

/** Ruled lines, which tell a small letter from a capital of the same shape. */
const WritingLines = ({ itemId, box, cardHeight }) => {
  const { writingLines } = getGlyph(itemId);
  const lines = Object.entries(writingLines).map(([name, y]) => ({
    name,
    top: box.top + (y / BOX_UNITS) * box.height,
  }));
  const visibleLines = lines.filter(
    ({ top }) =>
      top > MIN_EDGE_DISTANCE && top < cardHeight - MIN_EDGE_DISTANCE,
  );

  return visibleLines.map(({ name, top }) => (
    <View key={name} className="absolute inset-x-5" style={{ top }}>
      <Svg width="100%" height={2}>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={COLORS.blue.tint}
          strokeWidth={2}
          strokeDasharray={
            name === 'midline' ? MIDLINE_DASH_PATTERN : undefined
          }
        />
      </Svg>
    </View>
  ));
};

export default WritingLines;
