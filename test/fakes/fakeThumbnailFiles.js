/** In-memory thumbnail files. `initialFiles` maps file names to base64. */
export function createFakeThumbnailFiles(initialFiles = {}) {
  const files = new Map(Object.entries(initialFiles));
  let isWriteFailing = false;
  let isRemoveFailing = false;

  return {
    async write(fileName, base64) {
      if (isWriteFailing) {
        // Android leaves a partial file when the disk is full.
        files.set(fileName, '');
        throw new Error(`Failed to write file "${fileName}".`);
      }
      files.set(fileName, base64);
    },

    async remove(fileName) {
      if (isRemoveFailing || !files.has(fileName)) {
        throw new Error(`Failed to remove file "${fileName}".`);
      }
      files.delete(fileName);
    },

    list: async () => [...files.keys()],

    getUri: fileName => `file:///thumbnails/${fileName}`,

    /** Makes `write` reject, as a full disk does. `remove` is unaffected. */
    setWriteFailure(isFailing) {
      isWriteFailing = isFailing;
    },

    setRemoveFailure(isFailing) {
      isRemoveFailing = isFailing;
    },

    /** Returns a copy of the contents, in the shape of `initialFiles`. */
    getFiles: () => Object.fromEntries(files),
  };
}
