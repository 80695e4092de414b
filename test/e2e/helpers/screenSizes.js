export const SCREEN_SIZES = [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
  { width: 360, height: 640 },
  { width: 640, height: 360 },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
  { width: 1032, height: 1376 },
  { width: 1376, height: 1032 },
];
