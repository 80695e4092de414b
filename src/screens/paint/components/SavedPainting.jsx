import { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Card from '../../../components/Card';
import AnimatedFrame from '../../../components/motion/AnimatedFrame';
import Overlay from '../../../components/Overlay';
import Painting from '../../../components/painting/Painting';
import PictureReveal from '../../../components/reward/PictureReveal';
import { CELEBRATION_DURATION } from '../../../constants/motion';
import { fitGlyphBox } from '../../../domain/glyphGeometry';
import { getCenter, getLocalRect } from '../../../domain/rect';
import { useTimeline } from '../../../hooks/useTimeline';

const WIGGLE_CYCLE_COUNT = 4;
const WIGGLE_ANGLE = 6;
// The share of the celebration after which the painting leaves.
const FLIGHT_START = 0.8;

/** A copy of the canvas that wiggles, then shrinks into the Gallery button. */
const SavedPainting = ({ item, strokes, layout: { card, actionCell } }) => {
  const progress = useTimeline(CELEBRATION_DURATION);
  const localCard = getLocalRect(card);
  const start = getCenter(card);
  const end = getCenter(actionCell);

  const wiggleStyle = useAnimatedStyle(() => {
    const angle =
      WIGGLE_ANGLE *
      Math.sin(2 * Math.PI * WIGGLE_CYCLE_COUNT * progress.get());
    return { transform: [{ rotate: `${angle}deg` }] };
  });
  const flightStyle = useAnimatedStyle(() => {
    const flight = interpolate(
      progress.get(),
      [FLIGHT_START, 1],
      [0, 1],
      'clamp',
    );
    return {
      transform: [
        { translateX: (end.x - start.x) * flight },
        { translateY: (end.y - start.y) * flight },
        { scale: 1 - flight },
      ],
    };
  });

  return (
    <Overlay>
      <AnimatedFrame rect={card} style={flightStyle}>
        <Card rect={localCard}>
          <PictureReveal
            item={item}
            card={card}
            box={fitGlyphBox(item.id, localCard)}
            isRevealed
          >
            <AnimatedFrame style={wiggleStyle}>
              <Painting itemId={item.id} strokes={strokes} />
            </AnimatedFrame>
          </PictureReveal>
        </Card>
      </AnimatedFrame>
    </Overlay>
  );
};

export default SavedPainting;
