import BootSplash from 'react-native-bootsplash';
import { hideSplash } from '../../../src/adapters/splash';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('hideSplash hides the splash without a delay or a fade', () => {
  hideSplash();

  expect(BootSplash.hide).toHaveBeenCalledWith();
});
