import { Platform } from 'react-native';

function getActivationProps(onActivate) {
  if (Platform.OS === 'ios') {
    return { onAccessibilityTap: onActivate };
  }
  return {
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
  };
}

/** Returns the props through which a screen reader reads and activates a control. */
export function getAccessibilityProps({
  label,
  role = 'button',
  isDisabled,
  onActivate,
}) {
  return {
    accessible: true,
    role,
    'aria-label': label,
    'aria-disabled': isDisabled,
    ...getActivationProps(onActivate),
  };
}
