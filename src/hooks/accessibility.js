/** Returns the props through which TalkBack and VoiceOver call onActivate. */
export function getActivationProps(onActivate) {
  return {
    accessible: true,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  };
}
