/** In-memory thumbnail files. `initialFiles` maps file names to base64. */
export function createFakeThumbnailFiles(initialFiles = {}) {
  const files = new Map(Object.entries(initialFiles));
  let isWriteFailing = false;

  return {
    async write(fileName, base64) {
      if (isWriteFailing) {
        throw new Error(`Failed to write file "${fileName}".`);
      }
      files.set(fileName, base64);
    },

    async remove(fileName) {
      files.delete(fileName);
    },

    list: async () => [...files.keys()],

    getUri: fileName => `file:///thumbnails/${fileName}`,

    /** Makes `write` reject, as a full disk does. `remove` is unaffected. */
    setWriteFailure(isFailing) {
      isWriteFailing = isFailing;
    },

    /** Returns a copy of the contents, in the shape of `initialFiles`. */
    getFiles: () => Object.fromEntries(files),
  };
}
