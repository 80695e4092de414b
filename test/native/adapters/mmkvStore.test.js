import { createMMKV } from 'react-native-mmkv';
import { createMmkvStore } from '../../../src/adapters/mmkvStore';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

// A class, because the methods of a Nitro object also depend on `this`.
class FakeMmkv {
  values = new Map();
  isDiskFull = false;

  getString(key) {
    return this.values.get(key);
  }

  set(key, value) {
    if (this.isDiskFull) {
      throw new Error(`Failed to set value for key "${key}"!`);
    }
    this.values.set(key, value);
  }

  remove(key) {
    return !this.isDiskFull && this.values.delete(key);
  }

  contains(key) {
    return this.values.has(key);
  }
}

describe('an open instance', () => {
  let mmkv;
  let store;

  beforeEach(() => {
    mmkv = new FakeMmkv();
    createMMKV.mockImplementation(() => mmkv);
    store = createMmkvStore('settings');
  });

  test('is opened by id with recovery from corruption', () => {
    expect(createMMKV).toHaveBeenLastCalledWith({
      id: 'settings',
      recoveryStrategy: 'recover-on-error',
    });
  });

  test('returns the value that was set', () => {
    store.set('track', 'kalimba');

    expect(store.get('track')).toBe('kalimba');
  });

  test('returns undefined for a removed key', () => {
    store.set('track', 'kalimba');

    store.remove('track');

    expect(store.get('track')).toBeUndefined();
  });

  test('ignores the removal of an absent key', () => {
    expect(() => store.remove('track')).not.toThrow();
  });

  test('throws from remove when the key stays stored', () => {
    store.set('track', 'kalimba');
    mmkv.isDiskFull = true;

    expect(() => store.remove('track')).toThrow('could not remove key "track"');
  });

  test('throws from set when the disk is full', () => {
    mmkv.isDiskFull = true;

    expect(() => store.set('track', 'kalimba')).toThrow('Failed to set value');
  });
});

describe('an instance that cannot be opened', () => {
  let store;

  beforeEach(() => {
    createMMKV.mockImplementation(() => {
      throw new Error('Failed to create MMKV instance!');
    });
    store = createMmkvStore('settings');
  });

  test('reads as empty', () => {
    expect(store.get('track')).toBeUndefined();
  });

  test('throws from set', () => {
    expect(() => store.set('track', 'kalimba')).toThrow(
      'MMKV instance "settings" could not be opened',
    );
  });

  test('throws from remove', () => {
    expect(() => store.remove('track')).toThrow(
      'MMKV instance "settings" could not be opened',
    );
  });
});
