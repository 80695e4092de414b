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
// Shares of the tile's short side.
const BORDER_WIDTH_RATIO = 0.05;
const BORDER_RADIUS_RATIO = 0.19;
const LABEL_SIZE_RATIO = 0.12;

const ActivityTile = ({ activity, rect, onPress }) => {
  const { t } = useTranslation();
  const palette = ACTIVITY_PALETTES[activity];
  const Art = ART_COMPONENTS[activity];
  const label = t(`activities.${activity}`);
  // White has too little contrast on Match's amber.
  const labelColor = activity === 'match' ? COLORS.ink.DEFAULT : COLORS.white;

  const shortSide = getShortSide(rect);
  const borderWidth = shortSide * BORDER_WIDTH_RATIO;
  const borderRadius = shortSide * BORDER_RADIUS_RATIO;
  const labelSize = Math.max(MIN_LABEL_SIZE, shortSide * LABEL_SIZE_RATIO);
  const face = {
    left: borderWidth,
    top: borderWidth,
    width: rect.width - 2 * borderWidth,
    height: rect.height - borderWidth - BUTTON_EDGE_HEIGHT,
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
        <DisplayText size={labelSize} color={labelColor}>
          {label}
        </DisplayText>
      </Frame>
    </RaisedButton>
  );
};

export default ActivityTile;
