import { captureRef } from 'react-native-view-shot';
import { captureThumbnail } from '../../../src/adapters/viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const viewRef = { current: {} };

beforeEach(() => {
  jest.useFakeTimers();
  captureRef.mockReset().mockResolvedValue('cGl4ZWxz');
});

afterEach(() => {
  jest.useRealTimers();
});

test('captureThumbnail requests a base64 PNG of 512 by 512 pixels', async () => {
  await captureThumbnail(viewRef);

  expect(captureRef).toHaveBeenCalledWith(viewRef, {
    format: 'png',
    result: 'base64',
    width: 512,
    height: 512,
    sizeUnit: 'px',
  });
});

test('captureThumbnail resolves to the captured data', async () => {
  expect(await captureThumbnail(viewRef)).toBe('cGl4ZWxz');
});

test('a finished capture leaves no timer', async () => {
  await captureThumbnail(viewRef);

  expect(jest.getTimerCount()).toBe(0);
});

test('captureThumbnail rejects when the capture fails', async () => {
  captureRef.mockRejectedValue(new Error('Failed to snapshot view tag'));

  await expect(captureThumbnail(viewRef)).rejects.toThrow('Failed to snapshot');
});

test('captureThumbnail rejects when captureRef throws synchronously', async () => {
  captureRef.mockImplementation(() => {
    throw new Error('RNViewShot is undefined');
  });

  await expect(captureThumbnail(viewRef)).rejects.toThrow('RNViewShot');
});

test('captureThumbnail rejects after 3 seconds without a result', async () => {
  captureRef.mockReturnValue(new Promise(() => {}));
  const capture = captureThumbnail(viewRef);

  jest.advanceTimersByTime(3000);

  await expect(capture).rejects.toThrow('timed out after 3000 ms');
});
