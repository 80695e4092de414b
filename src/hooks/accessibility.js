import { Platform } from 'react-native';

/** Returns the props through which VoiceOver or TalkBack calls onActivate. */
export function getActivationProps(onActivate) {
  if (Platform.OS === 'ios') {
    return { accessible: true, onAccessibilityTap: onActivate };
  }
  return {
    accessible: true,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
  };
}
