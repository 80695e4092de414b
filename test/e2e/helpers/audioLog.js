/** Runs in the page before the app, and observes its real audio elements. */
function installAudioLog() {
  const startedClips = [];
  let elements = [];
  let maxVoiceCount = 0;

  // An asset's URL ends in /<channel>/<clipName>.<hash>.mp3.
  function describeClip({ src, currentTime }) {
    const [channel, fileName] = src.split('/').slice(-2);
    return { channel, clipName: fileName.split('.')[0], currentTime };
  }

  const getActiveElements = () =>
    elements.filter(element => !element.paused && element.src);
  const getActiveClips = () => getActiveElements().map(describeClip);
  const recordStart = event => startedClips.push(describeClip(event.target));

  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    const playback = play.call(this);
    // `playing` fires only once the file has been fetched and decoded.
    this.addEventListener('playing', recordStart);
    elements = [...new Set([...getActiveElements(), this])];
    const voices = getActiveClips().filter(clip => clip.channel === 'voice');
    maxVoiceCount = Math.max(maxVoiceCount, voices.length);
    return playback;
  };

  window.audioLog = {
    getActiveClips,
    getStartedClips: () => startedClips,
    getMaxVoiceCount: () => maxVoiceCount,
  };
}

/** `channel` is 'voice', 'effects' or 'music'. A page load empties the log. */
export async function createAudioLog(page) {
  await page.addInitScript(installAudioLog);

  return {
    /** Returns { channel, clipName, currentTime } per unpaused clip. */
    getActiveClips: () => page.evaluate(() => window.audioLog.getActiveClips()),

    async getStartedClipNames(channel) {
      const clips = await page.evaluate(() =>
        window.audioLog.getStartedClips(),
      );
      return clips
        .filter(clip => clip.channel === channel)
        .map(clip => clip.clipName);
    },

    /** Returns the largest number of voice clips that were unpaused at once. */
    getMaxVoiceCount: () =>
      page.evaluate(() => window.audioLog.getMaxVoiceCount()),
  };
}
