import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Glyph from '../../../components/Glyph';
import Bounce from '../../../components/motion/Bounce';
import Picture from '../../../components/Picture';
import TapFrame from '../../../components/TapFrame';
import WordLabel from '../../../components/WordLabel';
import { COLORS } from '../../../constants/tokens';
import { fitCapHeight } from '../../../domain/glyphGeometry';
import { fitSquare } from '../../../domain/rect';
import { getCardParts } from '../lookLayout';

const PICTURE_RATIO = 0.74;

const LetterCard = ({ card: { item, cue }, rect, onRestart }) => {
  const { t } = useTranslation();
  const { glyphs, picture, word } = getCardParts(item, rect);
  const lowerId = item.id.toLowerCase();
  const capHeight = fitCapHeight([item.id, lowerId], glyphs);
  const disc = fitSquare(picture);
  // The trigger is the cue itself, so that two cues of one part bounce twice.
  const getTrigger = part => (cue?.part === part ? cue : null);

  return (
    <>
      <TapFrame
        rect={glyphs}
        label={t('look.letter', { name: item.name })}
        onPress={onRestart}
      >
        <View className="flex-row items-start">
          <Bounce trigger={getTrigger('upper')}>
            <Glyph
              itemId={item.id}
              capHeight={capHeight}
              color={COLORS.red.base}
              isOnWritingLines
            />
          </Bounce>
          <Bounce trigger={getTrigger('lower')}>
            <Glyph
              itemId={lowerId}
              capHeight={capHeight}
              color={COLORS.blue.base}
              isOnWritingLines
            />
          </Bounce>
        </View>
      </TapFrame>
      <TapFrame
        rect={disc}
        className="rounded-full bg-blue-tint"
        label={t('look.picture', { word: item.word })}
        onPress={onRestart}
      >
        <Bounce trigger={getTrigger('picture')}>
          <Picture name={item.pictureAsset} size={disc.width * PICTURE_RATIO} />
        </Bounce>
      </TapFrame>
      <WordLabel item={item} rect={word} />
    </>
  );
};

export default LetterCard;
