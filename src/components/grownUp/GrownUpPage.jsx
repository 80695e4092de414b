import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { FLEX, splitColumns } from '../../domain/rect';
import { useViewport } from '../../hooks/useViewport';
import BackButton from '../BackButton';
import Frame from '../Frame';

const TWO_COLUMN_MIN_WIDTH = 680;
const MAX_COLUMN_WIDTH = 620;
const TITLE_FONT_SIZE = 23;

/**
 * A scrolling page behind the Gate. Its two groups of sections stack on a narrow
 * screen and sit side by side on a wide one.
 */
const GrownUpPage = ({ title, primarySections, secondarySections }) => {
  const navigation = useNavigation();
  const { foregroundState } = useServices();
  const { height, header, body, backButton, isLandscape, spacing, scale } =
    useViewport();
  const [, titleRect] = splitColumns(header, [backButton.width, FLEX], spacing);
  const hasTwoColumns = isLandscape && body.width >= TWO_COLUMN_MIN_WIDTH;
  const availableWidth = hasTwoColumns
    ? (body.width - spacing) / 2
    : body.width;
  const columnStyle = { width: Math.min(availableWidth, MAX_COLUMN_WIDTH) };

  // The child may be the one who brings the app back from the background.
  useFocusEffect(
    useCallback(
      () => foregroundState.subscribe(navigation.popToTop),
      [foregroundState, navigation],
    ),
  );

  return (
    <View className="flex-1 bg-cream">
      <BackButton />
      <Frame rect={titleRect} className="justify-center">
        <Text
          className="font-display text-ink"
          style={{ fontSize: TITLE_FONT_SIZE * scale }}
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </Text>
      </Frame>
      <ScrollView style={{ marginTop: body.top - spacing / 2 }}>
        <View
          className={`gap-y-5 ${hasTwoColumns ? 'flex-row justify-between' : 'items-center'}`}
          style={{
            width: body.width,
            marginLeft: body.left,
            marginTop: spacing / 2,
            marginBottom: height - body.top - body.height,
          }}
        >
          <View className="gap-5" style={columnStyle}>
            {primarySections}
          </View>
          <View className="gap-5" style={columnStyle}>
            {secondarySections}
          </View>
        </View>
      </ScrollView>
    </View>
  );
};

export default GrownUpPage;
