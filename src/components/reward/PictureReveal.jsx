import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { SPRING } from '../../constants/motion';
import { getRevealLayout } from '../../domain/revealLayout';
import ItemPicture from '../ItemPicture';
import AnimatedFrame from '../motion/AnimatedFrame';
import ScaleIn from '../motion/ScaleIn';
import Overlay from '../Overlay';
import WordLabel from '../WordLabel';

// Delays the panel while the work moves aside.
const PANEL_STAGGER_INDEX = 4;

/**
 * Draws the child's work in `box`. When isRevealed, the work moves aside and the
 * item's picture and word appear next to it.
 */
const PictureReveal = ({ item, card, box, isRevealed, children }) => {
  const { workTransform, panel, picture, word } = getRevealLayout(
    item.id,
    card,
    box,
  );
  const reveal = useSharedValue(0);

  useEffect(() => {
    reveal.set(isRevealed ? withSpring(1, SPRING) : 0);
  }, [isRevealed, reveal]);

  const workStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: workTransform.x * reveal.get() },
      { translateY: workTransform.y * reveal.get() },
      { scale: 1 + (workTransform.scale - 1) * reveal.get() },
    ],
  }));

  return (
    <Overlay>
      <AnimatedFrame rect={box} style={workStyle} testID="glyph-box">
        {children}
      </AnimatedFrame>
      {isRevealed && (
        <ScaleIn rect={panel} staggerIndex={PANEL_STAGGER_INDEX}>
          <ItemPicture item={item} rect={picture} />
          <WordLabel item={item} rect={word} />
        </ScaleIn>
      )}
    </Overlay>
  );
};

export default PictureReveal;
