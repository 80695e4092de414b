import { Text, View } from 'react-native';
import { CARD_SHADOW } from '../../constants/tokens';

/** A white group of rows, with an optional heading above it. */
const Section = ({ title, children }) => (
  <View className="gap-1.5">
    {title && (
      <Text
        className="px-2 font-display text-base text-ink-soft"
        role="heading"
      >
        {title}
      </Text>
    )}
    <View className="rounded-group bg-white px-4 py-1.5" style={CARD_SHADOW}>
      {children}
    </View>
  </View>
);

export default Section;
