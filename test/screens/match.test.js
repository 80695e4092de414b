import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { CLIP_DURATION } from '../fakes/fakeAudioPlayer';
import { NEXT_ROUND_DELAY } from '../helpers/activityActions';
import { launchApp } from '../helpers/appLifecycle';
import { liftFingers, moveFinger, pressControl } from '../helpers/fingers';
import {
  CHOICE_MOTION_DURATION,
  dropChoice,
  findPulsingChoiceIds,
  getChoiceCenter,
  getChoiceIds,
  getSlotCenter,
  getTargetRect,
} from '../helpers/matchActions';
import { countElements, getLabels, matchPoint } from '../helpers/screenQueries';
import { loadUserData } from '../helpers/storageDevice';
import { advanceTime } from '../helpers/system';
import { activateWithScreenReader, tapControl } from '../helpers/userActions';
import { createOpenedEntries } from '../helpers/userData';

const APPLE_PROMPT = ['prompt_match_letter', 'word_apple', 'sound_a'];

async function openMatch(userData) {
  const app = await launchApp(userData);
  await tapControl('Match');
  return app;
}

function getPointOutsideTarget() {
  const { left, top } = getTargetRect();
  return { x: left + 1, y: top - 1 };
}

describe('a round', () => {
  test('is drawn from the opened cards once 3 are opened', async () => {
    await openMatch({ entries: createOpenedEntries(['D', 'S', 'L']) });

    expect(screen.getByLabelText('Find the match for dog')).toBeOnTheScreen();
    expect(getChoiceIds()).toEqual(['D', 'L', 'S']);
  });

  test('is drawn from all items while fewer than 3 cards are opened', async () => {
    await openMatch({ entries: createOpenedEntries(['D', 'S']) });

    expect(screen.getByLabelText('Find the match for apple')).toBeOnTheScreen();
  });

  test('offers small letters under caseMode lower', async () => {
    await openMatch({ settings: { caseMode: 'lower' } });

    expect(getChoiceIds()).toEqual(['a', 'b', 'c']);
  });

  test('shows as many objects as its number', async () => {
    await openMatch({ entries: createOpenedEntries(['4', '1', '2']) });

    expect(countElements('item-picture')).toBe(4);
  });

  test('speaks its prompt after the name of the activity', async () => {
    const { audio } = await openMatch();

    await advanceTime(3 * CLIP_DURATION);

    expect(audio.voice.getPlayedClips()).toEqual([
      'activity_match',
      ...APPLE_PROMPT,
    ]);
  });

  test('repeats its prompt when the target is tapped', async () => {
    const { audio } = await openMatch();
    await advanceTime(4 * CLIP_DURATION);
    audio.clearPlayedClips();

    await tapControl('Find the match for apple');
    await advanceTime(2 * CLIP_DURATION);

    expect(audio.voice.getPlayedClips()).toEqual(APPLE_PROMPT);
  });

  test.each([
    [false, ['apple']],
    [true, []],
  ])('with voiceOn %s shows the words %j', async (voiceOn, words) => {
    await openMatch({ settings: { voiceOn } });

    expect(getLabels(screen.root, 'apple')).toEqual(words);
  });
});

describe('a choice', () => {
  test('speaks its name when picked up', async () => {
    const { audio } = await openMatch();

    await pressControl('Choice B');

    expect(audio.voice.getAudibleClips()).toEqual(['name_b']);
  });

  test('fades the other choices while it is held', async () => {
    const getOpacities = () =>
      screen
        .getAllByLabelText(/^Choice /)
        .map(choice => getAnimatedStyle(choice).opacity);
    await openMatch();

    const finger = await pressControl('Choice B');
    expect(getOpacities()).toEqual([0.7, 1, 0.7]);

    await liftFingers(finger);
    expect(getOpacities()).toEqual([1, 1, 1]);
  });

  test('returns to its slot when its centre is just outside the target', async () => {
    await openMatch();

    await dropChoice('A', getPointOutsideTarget());
    await advanceTime(CHOICE_MOTION_DURATION);

    expect(getChoiceCenter('A')).toEqual(matchPoint(getSlotCenter('A')));
  });

  test("is dropped on the target by a screen reader's activation", async () => {
    await openMatch();

    await activateWithScreenReader('Choice A');

    expect(screen.getByLabelText('1 star')).toBeOnTheScreen();
  });
});

describe('a wrong drop', () => {
  test('repeats the prompt', async () => {
    const { audio } = await openMatch();
    audio.clearPlayedClips();

    await dropChoice('B');
    await advanceTime(3 * CLIP_DURATION);

    expect(audio.voice.getPlayedClips()).toEqual(['name_b', ...APPLE_PROMPT]);
  });

  test('makes the correct choice pulse the third time', async () => {
    await openMatch();
    await dropChoice('B');
    await dropChoice('C');
    expect(await findPulsingChoiceIds()).toEqual([]);

    await dropChoice('B');

    expect(await findPulsingChoiceIds()).toEqual(['A']);
  });

  test('can be dragged on from where it wiggles', async () => {
    await openMatch();
    await dropChoice('B');
    await advanceTime(100);
    const { x, y } = getChoiceCenter('B');

    await moveFinger(await pressControl('Choice B'), { x: 30, y: 0 });
    await advanceTime(CHOICE_MOTION_DURATION);

    expect(getChoiceCenter('B')).toEqual(matchPoint({ x: x + 30, y }));
  });

  test('is not counted for a release outside the target', async () => {
    await openMatch();
    await dropChoice('B');
    await dropChoice('C');

    await dropChoice('B', getPointOutsideTarget());

    expect(countElements('answer-halo')).toBe(0);
  });
});

describe('a correct drop', () => {
  test('is stored at once, as one Match star and an entry without a star', async () => {
    const { device } = await openMatch();

    await dropChoice('A');

    expect(loadUserData(device)).toMatchObject({
      matchStars: 1,
      entries: [{ itemId: 'A', activity: 'match', starred: false }],
    });
  });

  test('starts a round with another target, whose answer is in another slot', async () => {
    await openMatch();
    expect(getChoiceIds().indexOf('A')).toBe(0);

    await dropChoice('A');
    await advanceTime(NEXT_ROUND_DELAY);

    expect(screen.getByLabelText('Find the match for ball')).toBeOnTheScreen();
    expect(getChoiceIds().indexOf('B')).toBe(1);
  });

  test('earns a star even for an item that was matched before', async () => {
    await openMatch();

    for (const answerId of ['A', 'B', 'A']) {
      await dropChoice(answerId);
      await advanceTime(NEXT_ROUND_DELAY);
    }

    expect(screen.getByLabelText('3 stars')).toBeOnTheScreen();
  });
});
