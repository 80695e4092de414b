import { CARD_SHADOW, RADII } from '../constants/tokens';
import { useViewport } from '../hooks/useViewport';
import Frame from './Frame';

/** The white rounded card that an activity is played on. */
const Card = ({
  rect,
  radius = RADII.card,
  isClipping = false,
  style,
  children,
}) => {
  const borderRadius = radius * useViewport().scale;
  const overflow = isClipping ? 'hidden' : 'visible';

  return (
    <Frame
      rect={rect}
      className="bg-white"
      style={[CARD_SHADOW, { borderRadius, overflow }, style]}
    >
      {children}
    </Frame>
  );
};

export default Card;
