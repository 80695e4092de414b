import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { interpolate } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';
import Card from '../../../components/Card';
import Frame from '../../../components/Frame';
import { MAX_PRESS_DRIFT } from '../../../constants/tokens';
import { CARD_ITEMS } from '../../../content/items';
import { createCardState } from '../../../domain/lookCard';
import { getLocalRect } from '../../../domain/rect';
import LetterCard from './LetterCard';
import NumberCard from './NumberCard';

const SLIDE_ANIMATION = { type: 'timing', duration: 300 };
const CARD_PITCH_RATIO = 1.06;
// A card fades out between these distances from the centre, in cards.
const FADE_RANGE = [0.6, 1];
// The margin keeps a drifting tap from also starting a swipe.
const SWIPE_THRESHOLD = MAX_PRESS_DRIFT + 4;
// A release snaps to the card nearest to where this many seconds would carry it.
const SWIPE_MOMENTUM = 0.1;

const configureSwipe = gesture =>
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);

/**
 * The 36 cards in a loop. A card is selected once it is the nearest to the centre.
 * Key it by rect.width, because Carousel reports a wrong page while it resizes.
 */
const CardCarousel = ({
  ref,
  rect,
  activeCard,
  onSelectItem,
  onRestart,
  onCountObject,
}) => {
  const { width, height } = rect;
  const [initialIndex] = useState(CARD_ITEMS.indexOf(activeCard.item));

  const animateCard = useCallback(
    offset => {
      'worklet';
      return {
        opacity: interpolate(Math.abs(offset), FADE_RANGE, [1, 0], 'clamp'),
        transform: [{ translateX: offset * width * CARD_PITCH_RATIO }],
      };
    },
    [width],
  );

  const renderCard = ({ item }) => {
    const isActive = item === activeCard.item;
    const CardContent = item.kind === 'number' ? NumberCard : LetterCard;
    return (
      <Card rect={getLocalRect(rect)} style={!isActive && styles.inactiveCard}>
        <CardContent
          card={isActive ? activeCard : createCardState(item)}
          rect={getLocalRect(rect)}
          onRestart={onRestart}
          onCountObject={onCountObject}
        />
      </Card>
    );
  };

  return (
    <Frame rect={rect}>
      <Carousel
        ref={ref}
        data={CARD_ITEMS}
        defaultIndex={initialIndex}
        loop
        renderWindowSize={2}
        snapMode="nearest"
        snapMomentum={SWIPE_MOMENTUM}
        style={[styles.unclipped, { width, height }]}
        contentContainerStyle={styles.unclipped}
        animation={SLIDE_ANIMATION}
        itemAnimation={animateCard}
        renderItem={renderCard}
        onConfigurePanGesture={configureSwipe}
        onProgressChange={page =>
          onSelectItem(CARD_ITEMS.at(Math.round(page) % CARD_ITEMS.length))
        }
      />
    </Frame>
  );
};

const styles = StyleSheet.create({
  unclipped: { overflow: 'visible' },
  inactiveCard: { pointerEvents: 'none' },
});

export default CardCarousel;
