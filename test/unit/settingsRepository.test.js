import { createRepositories } from '../../src/services/storage/createRepositories';
import { createDevice, loadUserData } from '../helpers/storageDevice';

let device;
let settings;

beforeEach(() => {
  device = createDevice();
  settings = createRepositories(device).settings;
});

test('a first launch has the default settings', () => {
  expect(settings.getSnapshot()).toEqual({
    musicOn: true,
    sfxOn: true,
    voiceOn: true,
    track: 'musicbox',
    caseMode: 'both',
    schemaVersion: 1,
  });
});

test('separate updates all survive a relaunch', () => {
  settings.updateSettings({ musicOn: false });
  settings.updateSettings({ track: 'kalimba' });

  expect(loadUserData(device).settings).toMatchObject({
    musicOn: false,
    track: 'kalimba',
  });
});

test('an update with an invalid value keeps the current value', () => {
  settings.updateSettings({ track: 'kalimba' });

  settings.updateSettings({ track: 'drums' });

  expect(settings.getSnapshot().track).toBe('kalimba');
});

test('an update adds no unknown field', () => {
  settings.updateSettings({ volume: 1 });

  expect(settings.getSnapshot()).not.toHaveProperty('volume');
});

test('an update notifies a subscriber once', () => {
  const listener = jest.fn();
  settings.subscribe(listener);

  settings.updateSettings({ voiceOn: false });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('an update does not mutate the previous snapshot', () => {
  const previousSnapshot = settings.getSnapshot();

  settings.updateSettings({ voiceOn: false });

  expect(previousSnapshot.voiceOn).toBe(true);
});
