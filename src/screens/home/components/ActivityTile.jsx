import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DisplayText from '../../../components/DisplayText';
import Frame from '../../../components/Frame';
import RaisedButton from '../../../components/RaisedButton';
import { ACTIVITY_PALETTES } from '../../../constants/activities';
import { BUTTON_EDGE_HEIGHT, COLORS } from '../../../constants/tokens';
import { fitSquare, FLEX, getShortSide, splitRows } from '../../../domain/rect';
import LookArt from './art/LookArt';
import MatchArt from './art/MatchArt';
import PaintArt from './art/PaintArt';
import TraceArt from './art/TraceArt';

const ART_COMPONENTS = {
  look: LookArt,
  trace: TraceArt,
  paint: PaintArt,
  match: MatchArt,
};
// Bold text of this size counts as large, for which a 3:1 contrast suffices.
const MIN_LABEL_SIZE = 18.7;

const ActivityTile = ({ activity, size, onPress }) => {
  const { t } = useTranslation();
  const palette = ACTIVITY_PALETTES[activity];
  const Art = ART_COMPONENTS[activity];
  const label = t(`activities.${activity}`);

  const shortSide = getShortSide(size);
  const borderWidth = shortSide * 0.05;
  const borderRadius = shortSide * 0.19;
  const labelSize = Math.max(MIN_LABEL_SIZE, shortSide * 0.12);
  const face = {
    left: borderWidth,
    top: borderWidth,
    width: size.width - 2 * borderWidth,
    height: size.height - borderWidth - BUTTON_EDGE_HEIGHT,
  };
  const [panel, labelRect] = splitRows(face, [FLEX, 2 * labelSize]);
  const artRect = fitSquare(panel);

  return (
    <RaisedButton
      style={StyleSheet.absoluteFill}
      palette={palette}
      borderRadius={borderRadius}
      label={label}
      onPress={onPress}
    >
      <Frame
        rect={panel}
        style={{
          backgroundColor: palette.tint,
          borderRadius: borderRadius - borderWidth,
        }}
      />
      <Frame rect={artRect}>
        <Art size={artRect.width} />
      </Frame>
      <Frame rect={labelRect} className="items-center justify-center">
        <DisplayText
          size={labelSize}
          color={activity === 'match' ? COLORS.ink.DEFAULT : COLORS.white}
        >
          {label}
        </DisplayText>
      </Frame>
    </RaisedButton>
  );
};

export default ActivityTile;
