import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Glyph from '../../../components/Glyph';
import ScaleIn from '../../../components/motion/ScaleIn';
import RaisedButton from '../../../components/RaisedButton';
import { COLORS, TILE_RADIUS_RATIO } from '../../../constants/tokens';
import { fitCapHeight } from '../../../domain/glyphGeometry';
import StarBadge from './StarBadge';

// Green repeats to make seven, so that colours do not line up in 3 or 6 columns.
const GLYPH_PALETTES = [
  COLORS.red,
  COLORS.orange,
  COLORS.green,
  COLORS.blue,
  COLORS.purple,
  COLORS.pink,
  COLORS.green,
];

// Shares of the tile's size.
const CAP_HEIGHT_RATIO = 0.5;
const PAIR_CAP_HEIGHT_RATIO = 0.34;
const MAX_GLYPHS_WIDTH_RATIO = 0.86;

/** `ringColor` marks the tile to play next, and is null on the others. */
const ItemTile = ({
  cell: { itemId, glyphIds },
  index,
  rect,
  staggerIndex,
  isStarred,
  ringColor,
  onSelect,
}) => {
  const { t } = useTranslation();
  const size = rect.width;
  const name = glyphIds.join('');
  const isPair = glyphIds.length > 1;
  const preferredCapHeight =
    size * (isPair ? PAIR_CAP_HEIGHT_RATIO : CAP_HEIGHT_RATIO);
  const capHeight = Math.min(
    preferredCapHeight,
    fitCapHeight(glyphIds, {
      width: size * MAX_GLYPHS_WIDTH_RATIO,
      height: size,
    }),
  );
  const color = GLYPH_PALETTES[index % GLYPH_PALETTES.length].base;
  const borderRadius = size * TILE_RADIUS_RATIO;

  return (
    <ScaleIn rect={rect} staggerIndex={staggerIndex}>
      <RaisedButton
        style={StyleSheet.absoluteFill}
        borderRadius={borderRadius}
        label={isStarred ? t('picker.starredTile', { name }) : name}
        onPress={() => onSelect(itemId)}
      >
        {ringColor && (
          <View
            className="absolute inset-0 border-4"
            style={{ borderRadius, borderColor: ringColor }}
            testID="suggestion-ring"
          />
        )}
        <View className="flex-row items-start">
          {glyphIds.map((glyphId, glyphIndex) => (
            <Glyph
              key={glyphIndex}
              itemId={glyphId}
              capHeight={capHeight}
              color={color}
              isOnWritingLines={isPair}
            />
          ))}
        </View>
        {isStarred && <StarBadge tileSize={size} />}
      </RaisedButton>
    </ScaleIn>
  );
};

export default memo(ItemTile);
