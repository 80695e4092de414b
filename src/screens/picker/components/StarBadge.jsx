import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import Frame from '../../../components/Frame';
import { COLORS } from '../../../constants/tokens';
import { createSquareAt } from '../../../domain/rect';

// Shares of the tile's size.
const SIZE_RATIO = 0.32;
const CENTER = { x: 0.88, y: 0.12 };

/** Marks a completed tile. A recycled tile keeps its badge without a render. */
const StarBadge = ({ tileSize }) => {
  const size = tileSize * SIZE_RATIO;
  const center = { x: tileSize * CENTER.x, y: tileSize * CENTER.y };

  return (
    <Frame
      rect={createSquareAt(center, size)}
      className="items-center justify-center rounded-full border-[3px] border-white bg-amber-base"
    >
      <FontAwesomeIcon icon={faStar} size={size * 0.56} color={COLORS.white} />
    </Frame>
  );
};

export default memo(StarBadge);
