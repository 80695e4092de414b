import { screen } from '@testing-library/react-native';
import packageJson from '../../package.json';
import { launchApp } from '../helpers/appLifecycle';
import { getLabels, isHomeVisible } from '../helpers/screenQueries';
import { setAppState } from '../helpers/system';
import { openSettings, tapControl } from '../helpers/userActions';
import {
  createMatchedEntries,
  createOpenedEntries,
  createStarredEntries,
} from '../helpers/userData';

async function openPage(label, userData) {
  await launchApp(userData);
  await openSettings();
  await tapControl(label);
}

describe('Progress', () => {
  const openProgress = userData => openPage('What we’ve played', userData);

  test('has an empty state before any play', async () => {
    await openProgress();

    expect(screen.getByText('Nothing played yet')).toBeOnTheScreen();
    expect(getLabels(screen.root, /still to discover$/)).toHaveLength(36);
  });

  test('shows the total of each activity', async () => {
    await openProgress({
      entries: [
        ...createOpenedEntries(['Z']),
        ...createStarredEntries('look', ['A']),
        ...createStarredEntries('trace', ['A', 'a', '1']),
        ...createStarredEntries('paint', ['B', 'C']),
      ],
      matchStars: 7,
    });

    expect(screen.getByTestId('total-look')).toHaveTextContent(
      '1 of 36Listened',
    );
    expect(screen.getByTestId('total-trace')).toHaveTextContent(
      '3 of 62Traced',
    );
    expect(screen.getByTestId('total-paint')).toHaveTextContent(
      '2 of 62Painted',
    );
    expect(screen.getByTestId('total-match')).toHaveTextContent('7Matched');
  });

  test('lists the activities of each item, across both letter cases', async () => {
    await openProgress({
      entries: [
        ...createStarredEntries('paint', ['a', '3']),
        ...createStarredEntries('trace', ['A']),
      ],
    });

    expect(getLabels(screen.root, /: [A-Z]/)).toEqual([
      'A: Traced, Painted',
      '3: Painted',
    ]);
  });

  test('does not list a card that was left early as listened to', async () => {
    await openProgress({ entries: createOpenedEntries(['A']) });

    expect(screen.getByLabelText('A: still to discover')).toBeOnTheScreen();
  });

  test('lists an item that was matched', async () => {
    await openProgress({ entries: createMatchedEntries(['b']) });

    expect(screen.getByLabelText('B: Matched')).toBeOnTheScreen();
  });

  test.each([
    ['m', /^Say “mmm, mmm, monkey”/],
    ['1', /^Find one nose/],
    ['4', /^Count four spoons/],
  ])('suggests an idea for the latest item, %s', async (itemId, idea) => {
    await openProgress({
      entries: createStarredEntries('trace', ['Z', itemId]),
    });

    expect(screen.getByText(idea)).toBeOnTheScreen();
  });
});

describe('Privacy and credits', () => {
  beforeEach(() => openPage('Privacy and credits'));

  test('says that nothing leaves the device', () => {
    expect(screen.getByText('Nothing leaves this device')).toBeOnTheScreen();
  });

  test('shows the version of the app', () => {
    expect(
      screen.getByText(`Alphapea ${packageJson.version}`),
    ).toBeOnTheScreen();
  });

  test('credits the pictures, icons, font, voice and instruments', () => {
    for (const title of ['Pictures', 'Icons', 'Font', 'Voice', 'Instruments']) {
      expect(screen.getByText(title)).toBeOnTheScreen();
    }
  });

  test('has no link or button except Back', () => {
    expect(screen.getByRole(/button|link/)).toHaveAccessibleName('Back');
  });

  test('closes together with Settings when the app is backgrounded', async () => {
    await setAppState('background');

    expect(isHomeVisible()).toBe(true);
  });
});
