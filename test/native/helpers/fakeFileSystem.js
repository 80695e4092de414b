import { posix as path } from 'node:path';

/**
 * Models @dr.pogodin/react-native-fs: paths under a missing directory reject,
 * unlink is recursive and rejects a missing path, and a write to a full disk
 * leaves a partial file, as on Android.
 */
export const DocumentDirectoryPath = '/container/Documents';

export const disk = { files: new Map(), directories: new Set(), isFull: false };

export function resetDisk() {
  disk.files.clear();
  disk.directories.clear();
  disk.isFull = false;
}

export async function exists(targetPath) {
  const resolvedPath = path.resolve(targetPath);
  return disk.files.has(resolvedPath) || disk.directories.has(resolvedPath);
}

async function assertExists(targetPath) {
  if (!(await exists(targetPath))) {
    throw new Error(`ENOENT: no such file or directory, ${targetPath}`);
  }
}

export async function mkdir(directory) {
  disk.directories.add(directory);
}

export async function writeFile(filePath, content, encoding) {
  await assertExists(path.dirname(filePath));
  if (disk.isFull) {
    disk.files.set(filePath, Buffer.alloc(0));
    throw new Error('write failed: No space left on device');
  }
  disk.files.set(filePath, Buffer.from(content, encoding));
}

export async function readdir(directory) {
  await assertExists(directory);
  return [...disk.files.keys()]
    .filter(filePath => path.dirname(filePath) === directory)
    .map(filePath => path.basename(filePath));
}

export async function unlink(targetPath) {
  await assertExists(targetPath);
  for (const filePath of disk.files.keys()) {
    if (!path.relative(targetPath, filePath).startsWith('..')) {
      disk.files.delete(filePath);
    }
  }
}
