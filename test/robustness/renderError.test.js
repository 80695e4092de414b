import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { launchApp } from '../helpers/appLifecycle';
import { isHomeVisible } from '../helpers/screenQueries';
import { pressSystemBack } from '../helpers/system';
import { tapControl } from '../helpers/userActions';

const ERROR_MESSAGE = 'Injected render error.';

// Match calls getRandomNumber while it renders its first round.
function throwInjectedError() {
  throw new Error(ERROR_MESSAGE);
}

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await launchApp({ matchStars: 4 }, { getRandomNumber: throwInjectedError });
  await tapControl('Match');
});

test('a render error shows the mascot and a Home button', () => {
  expect(screen.getByTestId('mascot')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Home');
});

test("the error screen has friendly text and not the error's message", () => {
  expect(screen.getByText('Oops! Let’s go home')).toBeOnTheScreen();
  expect(
    screen.queryByText(ERROR_MESSAGE, { exact: false }),
  ).not.toBeOnTheScreen();
});

test('the Home button opens Home with every star', async () => {
  await tapControl('Home');

  expect(isHomeVisible()).toBe(true);
  expect(screen.getByLabelText('4 stars')).toBeOnTheScreen();
});

test('system Back does not exit from the error screen', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');

  await pressSystemBack();

  expect(exitApp).not.toHaveBeenCalled();
});
