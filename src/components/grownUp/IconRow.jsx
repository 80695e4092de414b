import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { Text, View } from 'react-native';

/** A row of a Section: an icon, a title with optional detail, then children. */
const IconRow = ({ icon, palette, title, detail, children }) => (
  <View className="min-h-[68px] flex-row items-center gap-3 py-2">
    <View
      className="h-10 w-10 items-center justify-center rounded-xl"
      style={{ backgroundColor: palette.tint }}
    >
      <FontAwesomeIcon icon={icon} size={22} color={palette.edge} />
    </View>
    <View className="flex-1">
      <Text className="font-body text-lg leading-6 text-ink">{title}</Text>
      {detail && (
        <Text className="font-body text-sm text-ink-soft">{detail}</Text>
      )}
    </View>
    {children}
  </View>
);

export default IconRow;
