const THUMBNAIL_PREFIX = 'thumbnails/';

function createBrowserStore(prefix) {
  return {
    get: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
  };
}

export const formatPngUri = base64 => `data:image/png;base64,${base64}`;

function createBrowserThumbnailFiles() {
  const files = createBrowserStore(THUMBNAIL_PREFIX);
  return {
    write: async (fileName, base64) => files.set(fileName, base64),
    remove: async fileName => files.remove(fileName),
    list: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(THUMBNAIL_PREFIX))
        .map(key => key.slice(THUMBNAIL_PREFIX.length)),
    getUri: fileName => formatPngUri(files.get(fileName) ?? ''),
  };
}

/** Stand-ins for MMKV and the file system, kept in localStorage. */
export function createBrowserStorage() {
  return {
    settingsStore: createBrowserStore('settings/'),
    paintingStore: createBrowserStore('paintings/'),
    thumbnailFiles: createBrowserThumbnailFiles(),
  };
}
