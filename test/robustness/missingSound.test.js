import { screen } from '@testing-library/react-native';
import { ALL_CLIPS, createFakeAudio } from '../fakes/fakeAudioPlayer';
import { launchApp } from '../helpers/appLifecycle';
import { PLAYTHROUGHS } from '../helpers/playthroughs';
import { advanceTime } from '../helpers/system';

describe.each(Object.entries(PLAYTHROUGHS))(
  '%s',
  (activityName, finishActivity) => {
    test('earns its star when every clip fails', async () => {
      const audio = createFakeAudio();
      audio.setFault(ALL_CLIPS, 'fail');
      await launchApp({}, { createAudioPlayer: audio.createAudioPlayer });

      await finishActivity();

      expect(screen.getByLabelText('1 star')).toBeOnTheScreen();
    });

    test('is celebrated in silence when all sound is off', async () => {
      const { audio } = await launchApp({
        settings: { musicOn: false, sfxOn: false, voiceOn: false },
      });

      await finishActivity();

      expect(screen.getByTestId('celebration')).toBeOnTheScreen();
      expect(audio.getPlayers().flatMap(player => player.playedClips)).toEqual(
        [],
      );
    });
  },
);

test('a letter card shows its word when the clip of the word fails', async () => {
  const { audio } = await launchApp();
  audio.setFault('as_in_apple', 'fail');

  await PLAYTHROUGHS['a letter card']();

  expect(screen.getByLabelText('apple')).toHaveTextContent('apple');
});

test('a letter card earns its star when a clip never finishes', async () => {
  const { audio } = await launchApp();
  audio.setFault('name_a', 'stall');

  await PLAYTHROUGHS['a letter card']();
  await advanceTime(5000);

  expect(screen.getByLabelText('1 star')).toBeOnTheScreen();
});
