import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { Text, useWindowDimensions, View } from 'react-native';

// With large text, children wrap below the title before its words break.
const MIN_TEXT_WIDTH = 100;

/** A row of a Section: an icon, a title with optional detail, then children. */
const IconRow = ({ icon, palette, title, detail, children }) => {
  const { fontScale } = useWindowDimensions();

  return (
    <View className="min-h-[68px] flex-row flex-wrap content-center items-center justify-end gap-x-3 py-2">
      <View
        className="h-10 w-10 items-center justify-center rounded-xl"
        style={{ backgroundColor: palette.tint }}
      >
        <FontAwesomeIcon icon={icon} size={22} color={palette.edge} />
      </View>
      <View className="flex-1" style={{ minWidth: MIN_TEXT_WIDTH * fontScale }}>
        <Text className="font-body text-lg leading-6 text-ink">{title}</Text>
        {detail && (
          <Text className="font-body text-sm text-ink-soft">{detail}</Text>
        )}
      </View>
      {children}
    </View>
  );
};

export default IconRow;
