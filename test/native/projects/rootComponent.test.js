import { readText } from '../helpers/projectFiles';

test.each([
  ['index.js', "registerComponent('Alphapea'"],
  [
    'android/app/src/main/java/app/alphapea/MainActivity.kt',
    'getMainComponentName(): String = "Alphapea"',
  ],
  [
    'ios/Alphapea/AppDelegate.swift',
    'reactNativeFactoryModuleName = "Alphapea"',
  ],
])('%s names the root component Alphapea', (filePath, expectedSource) => {
  expect(readText(filePath)).toContain(expectedSource);
});
