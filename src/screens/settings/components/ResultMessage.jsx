import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { useEffect } from 'react';
import { AccessibilityInfo, Text, View } from 'react-native';
import { COLORS } from '../../../constants/tokens';

/** Says in words, and to a screen reader, how a hold ended. */
const ResultMessage = ({ isSuccess, message }) => {
  const palette = isSuccess ? COLORS.green : COLORS.amber;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View
      className="mb-2.5 flex-row items-center gap-3 rounded-2xl p-3"
      style={{ backgroundColor: palette.tint }}
    >
      <FontAwesomeIcon
        icon={isSuccess ? faCheck : faCircleInfo}
        size={20}
        color={palette.edge}
      />
      <Text className="flex-1 font-display text-base text-ink">{message}</Text>
    </View>
  );
};

export default ResultMessage;
