import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Card from '../../../components/Card';
import Frame from '../../../components/Frame';
import ItemPicture from '../../../components/ItemPicture';
import AnimatedFrame from '../../../components/motion/AnimatedFrame';
import ScaleIn from '../../../components/motion/ScaleIn';
import TapFrame from '../../../components/TapFrame';
import WordLabel from '../../../components/WordLabel';
import { WIDE_PRESSED_SCALE } from '../../../constants/motion';
import { RADII } from '../../../constants/tokens';
import { useServices } from '../../../context/ServicesContext';
import {
  FLEX,
  getLocalRect,
  getRelativeRect,
  splitRows,
} from '../../../domain/rect';
import { useObservable } from '../../../hooks/useObservable';
import { useViewport } from '../../../hooks/useViewport';

const WORD_RATIO = 0.22;
const HOVER_TIMING = { duration: 120 };

/** The drop area. `isHovered` is a shared value, so a drag re-renders nothing. */
const TargetCard = ({
  item,
  layout: { card, pictureArea, answerSlot, choiceRadius },
  isHovered,
  onPress,
}) => {
  const { t } = useTranslation();
  const { scale } = useViewport();
  const isWordShown = useObservable(
    useServices().settings,
    settings => !settings.voiceOn,
  );
  const [picture, word] = splitRows(getLocalRect(pictureArea), [
    FLEX,
    isWordShown ? pictureArea.height * WORD_RATIO : 0,
  ]);
  const hoverStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHovered.get() ? 1 : 0, HOVER_TIMING),
  }));

  return (
    <TapFrame
      rect={card}
      pressedScale={WIDE_PRESSED_SCALE}
      label={t('match.target', { word: item.word })}
      onPress={onPress}
    >
      <Card rect={getLocalRect(card)} />
      <AnimatedFrame style={hoverStyle}>
        <View
          className="h-full w-full border-[6px] border-amber-base bg-amber-tint/50"
          style={{ borderRadius: RADII.card * scale }}
        />
      </AnimatedFrame>
      <ScaleIn key={item.id} rect={getRelativeRect(pictureArea, card)}>
        <ItemPicture item={item} rect={picture} />
        {isWordShown && <WordLabel item={item} rect={word} />}
      </ScaleIn>
      <Frame
        rect={getRelativeRect(answerSlot, card)}
        className="border-4 border-dashed border-amber-base bg-amber-tint"
        style={{ borderRadius: choiceRadius }}
      />
    </TapFrame>
  );
};

export default TargetCard;
