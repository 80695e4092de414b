import { COLORS } from '../constants/tokens';
import DisplayText from './DisplayText';
import Frame from './Frame';

const FONT_TO_HEIGHT_RATIO = 0.75;
const MEAN_LETTER_WIDTH_EM = 0.64;

/**
 * An item's word, with a letter item's initial in colour. Each letter is its own
 * Text, so that the font cannot join "fi" into a ligature.
 */
const WordLabel = ({ item, rect }) => {
  const size = Math.min(
    rect.height * FONT_TO_HEIGHT_RATIO,
    rect.width / (item.word.length * MEAN_LETTER_WIDTH_EM),
  );
  const initialColor = item.kind === 'number' ? undefined : COLORS.red.base;

  return (
    <Frame
      rect={rect}
      className="flex-row items-center justify-center"
      testID="word-label"
      accessible
      aria-label={item.word}
    >
      {[...item.word].map((letter, index) => (
        <DisplayText
          key={index}
          size={size}
          color={index === 0 ? initialColor : undefined}
        >
          {letter}
        </DisplayText>
      ))}
    </Frame>
  );
};

export default WordLabel;
