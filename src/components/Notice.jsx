import { Text, View } from 'react-native';
import { CARD_SHADOW } from '../constants/tokens';
import Picture from './Picture';

/** A friendly message about storage. */
const Notice = ({ title, message }) => (
  <View
    className="flex-row items-center gap-3 rounded-group bg-amber-tint px-4 py-3"
    style={CARD_SHADOW}
    accessible
    role="alert"
  >
    <Picture name="parcel" size={52} />
    <View className="shrink">
      <Text className="font-display text-base text-ink">{title}</Text>
      <Text className="font-body text-sm text-ink-soft">{message}</Text>
    </View>
  </View>
);

export default Notice;
