import { useTranslation } from 'react-i18next';
import Glyph from '../../../components/Glyph';
import Bounce from '../../../components/motion/Bounce';
import TapFrame from '../../../components/TapFrame';
import WordLabel from '../../../components/WordLabel';
import { COLORS } from '../../../constants/tokens';
import { fitCapHeight } from '../../../domain/glyphGeometry';
import { getObjectRects } from '../../../domain/objectGrid';
import { getCardParts } from '../lookLayout';
import CountableObject from './CountableObject';

const NumberCard = ({
  card: { item, countedIndexes, isComplete },
  rect,
  onRestart,
  onCountObject,
}) => {
  const { t } = useTranslation();
  const { glyphs, picture, word } = getCardParts(item, rect);

  return (
    <>
      <TapFrame
        rect={glyphs}
        label={t('look.number', { name: item.name })}
        onPress={onRestart}
      >
        <Bounce trigger={isComplete}>
          <Glyph
            itemId={item.id}
            capHeight={fitCapHeight([item.id], glyphs)}
            color={COLORS.purple.base}
          />
        </Bounce>
      </TapFrame>
      {getObjectRects(picture, item.count).map((objectRect, index) => (
        <CountableObject
          key={index}
          rect={objectRect}
          pictureName={item.pictureAsset}
          label={t('look.object', {
            name: item.pictureAsset,
            position: index + 1,
          })}
          ordinal={countedIndexes.indexOf(index) + 1}
          onPress={() => onCountObject(item, index)}
        />
      ))}
      <WordLabel item={item} rect={word} />
    </>
  );
};

export default NumberCard;
