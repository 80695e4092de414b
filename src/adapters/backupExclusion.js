import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { THUMBNAIL_DIRECTORY } from './thumbnailFiles';

// The default location of react-native-mmkv's files.
const MMKV_DIRECTORY = `${DocumentDirectoryPath}/mmkv`;

/**
 * Excludes the app's data directories from iOS backups. Never rejects; a failed
 * call is repeated at the next launch. Android ignores the option, and its
 * manifest disables backup.
 */
export async function excludeDataFromBackup() {
  await Promise.allSettled(
    [MMKV_DIRECTORY, THUMBNAIL_DIRECTORY].map(async directory =>
      mkdir(directory, { NSURLIsExcludedFromBackupKey: true }),
    ),
  );
}
