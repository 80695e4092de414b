import { screen } from '@testing-library/react-native';
import { cssInterop } from 'nativewind';
import { Platform, View } from 'react-native';
import { launchApp } from '../helpers/appLifecycle';
import { activateWithScreenReader, openSettings } from '../helpers/userActions';

const PINNING_FEATURE_NAMES = { android: /app pinning/, ios: /Guided Access/ };

// NativeWind registers View by itself, except when NODE_ENV is 'test'.
cssInterop(View, { className: 'style' });

beforeEach(async () => {
  await launchApp();
  await openSettings();
});

test("the pinning hint names this platform's feature", () => {
  expect(
    screen.getByText(PINNING_FEATURE_NAMES[Platform.OS]),
  ).toBeOnTheScreen();
});

test('a target that a class sizes is 64 dp high on a phone', () => {
  const [, face] = screen.getByLabelText('Kalimba').findAllByType('View');

  expect(face).toHaveStyle({ minHeight: 64 });
});

test("this platform's screen reader activates a control", async () => {
  await activateWithScreenReader('Kalimba');

  expect(screen.getByLabelText('Kalimba')).toBeChecked();
});
