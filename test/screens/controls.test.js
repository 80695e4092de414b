import { screen } from '@testing-library/react-native';
import { launchApp } from '../helpers/appLifecycle';
import { liftFingers, moveFinger, pressControl } from '../helpers/fingers';
import { getAnimatedTransforms, isHomeVisible } from '../helpers/screenQueries';
import { advanceTime } from '../helpers/system';
import {
  holdControl,
  tapControl,
  tapWithoutWaiting,
} from '../helpers/userActions';

let audio;

beforeEach(async () => {
  ({ audio } = await launchApp());
});

function countMascotActivations() {
  return audio.effects
    .getPlayedClips()
    .filter(clipName => clipName === 'mascot_giggle').length;
}

test('a control sounds on touch-down without activating', async () => {
  await pressControl('Pea');

  expect(audio.effects.getPlayedClips()).toEqual(['button_press']);
});

test('a control shrinks on touch-down', async () => {
  await pressControl('Pea');

  const [{ scale }] = getAnimatedTransforms(screen.getByLabelText('Pea'));
  expect(scale).toBeLessThan(1);
});

test.each([
  [4999, 1],
  [5001, 0],
])('a press of %i ms gives %i activations', async (duration, count) => {
  await holdControl('Pea', duration);

  expect(countMascotActivations()).toBe(count);
});

test.each([
  [20, 1],
  [21, 0],
])('a press that drifts %i dp gives %i activations', async (drift, count) => {
  const finger = await pressControl('Pea');

  await moveFinger(finger, { x: drift, y: 0 });
  await liftFingers(finger);

  expect(countMascotActivations()).toBe(count);
});

test.each([
  [299, 1],
  [300, 2],
])('two taps %i ms apart give %i activations', async (interval, count) => {
  await tapWithoutWaiting('Pea');
  await advanceTime(interval);
  await tapWithoutWaiting('Pea');

  expect(countMascotActivations()).toBe(count);
});

test('a tap on one control does not throttle another', async () => {
  await tapWithoutWaiting('Pea');
  await tapWithoutWaiting('Gallery');

  expect(screen.getByLabelText('No paintings yet')).toBeOnTheScreen();
});

test('a new screen ignores taps for its first 300 ms', async () => {
  await tapWithoutWaiting('Gallery');

  await advanceTime(299);
  await tapWithoutWaiting('Back');
  expect(isHomeVisible()).toBe(false);

  await advanceTime(1);
  await tapWithoutWaiting('Back');
  expect(isHomeVisible()).toBe(true);
});

test('a control activates while another finger rests on it', async () => {
  await pressControl('Pea');

  await tapWithoutWaiting('Pea');

  expect(countMascotActivations()).toBe(1);
});

test('leaving a screen stops its voice', async () => {
  await tapControl('Gallery');
  expect(audio.voice.getAudibleClips()).toEqual(['prompt_empty_gallery']);

  await tapWithoutWaiting('Back');

  expect(audio.voice.getAudibleClips()).toEqual([]);
});
