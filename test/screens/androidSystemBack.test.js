import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { launchApp } from '../helpers/appLifecycle';
import { isHomeVisible } from '../helpers/screenQueries';
import { pressSystemBack } from '../helpers/system';
import { openItem, tapControl } from '../helpers/userActions';

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});

beforeEach(async () => {
  exitApp.mockClear();
  await launchApp();
});

test('system Back on Home does nothing', async () => {
  await pressSystemBack();

  expect(exitApp).not.toHaveBeenCalled();
});

test('repeated system Back stops at Home', async () => {
  await openItem('Look & Listen', 'Aa');

  await pressSystemBack();
  await pressSystemBack();
  await pressSystemBack();

  expect(isHomeVisible()).toBe(true);
  expect(exitApp).not.toHaveBeenCalled();
});

test('two system Back events before a render stop at Home', async () => {
  await tapControl('Gallery');

  await pressSystemBack({ pressCount: 2 });

  expect(isHomeVisible()).toBe(true);
  expect(exitApp).not.toHaveBeenCalled();
});

test.each(['Trace', 'Paint'])(
  'system Back does not leave %s, where a stroke can start at the edge',
  async activityLabel => {
    await openItem(activityLabel, 'A');

    await pressSystemBack();

    expect(
      screen.getByLabelText(new RegExp(`^${activityLabel} A`)),
    ).toBeOnTheScreen();
  },
);
