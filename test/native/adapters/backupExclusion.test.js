import { mkdir } from '@dr.pogodin/react-native-fs';
import { excludeDataFromBackup } from '../../../src/adapters/backupExclusion';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  mkdir: jest.fn(),
}));

beforeEach(() => {
  mkdir.mockReset();
});

test('the MMKV and thumbnail directories are excluded from backup', async () => {
  await excludeDataFromBackup();

  expect(mkdir.mock.calls).toEqual([
    ['/Documents/mmkv', { NSURLIsExcludedFromBackupKey: true }],
    ['/Documents/thumbnails', { NSURLIsExcludedFromBackupKey: true }],
  ]);
});

test('excludeDataFromBackup resolves when mkdir rejects', async () => {
  mkdir.mockRejectedValue(new Error('Directory could not be created'));

  await expect(excludeDataFromBackup()).resolves.toBeUndefined();
});
