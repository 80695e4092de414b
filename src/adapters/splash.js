import BootSplash from 'react-native-bootsplash';

/** Removes the native splash screen at once. Repeated calls do nothing. */
export function hideSplash() {
  return BootSplash.hide();
}
