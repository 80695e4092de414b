import { expect, test } from './helpers/fixtures';

async function getMusic(audioLog) {
  const clips = await audioLog.getActiveClips();
  return clips.find(clip => clip.channel === 'music');
}

/** Waits until the music has played beyond `position`, in seconds. */
async function expectMusicBeyond(audioLog, position) {
  const getPosition = async () => (await getMusic(audioLog))?.currentTime ?? 0;
  await expect.poll(getPosition).toBeGreaterThan(position);
}

test.beforeEach(({ app }) => app.launchApp('first-launch'));

test('music plays after the first tap', async ({ app, audioLog }) => {
  await app.tapControl('Pea');

  await expectMusicBeyond(audioLog, 0);
});

test('choosing a track plays it', async ({ app, audioLog }) => {
  await app.holdControl('For grown-ups');

  await app.tapControl('Xylophone');

  await expect
    .poll(() => audioLog.getStartedClipNames('music'))
    .toContain('xylophone');
});

test('a letter card says its name, its sound twice and its word', async ({
  app,
  audioLog,
}) => {
  await app.openItem('Look & Listen', 'Aa');

  await app.findByLabel('1 star').waitFor();
  const clipNames = await audioLog.getStartedClipNames('voice');
  expect(clipNames.join(' ')).toContain('name_a sound_a sound_a as_in_apple');
});

test('a success plays clapping and a spoken cheer', async ({
  app,
  audioLog,
}) => {
  await app.openItem('Trace', 'C');

  await app.traceStroke('C', 0);

  await expect
    .poll(() => audioLog.getStartedClipNames('effects'))
    .toContain('celebration');
  await expect
    .poll(() => audioLog.getStartedClipNames('voice'))
    .toContainEqual(expect.stringMatching(/^cheer_/));
});

test('backgrounding pauses every clip', async ({ app, audioLog }) => {
  await app.openItem('Look & Listen', 'Aa');
  await expectMusicBeyond(audioLog, 0);

  await app.enterBackground();

  expect(await audioLog.getActiveClips()).toEqual([]);
});

test('music resumes on return from the background', async ({
  app,
  audioLog,
}) => {
  await app.tapControl('Pea');
  await expectMusicBeyond(audioLog, 0);
  await app.enterBackground();

  await app.enterForeground();

  const music = await getMusic(audioLog);
  expect(music).toMatchObject({ clipName: 'musicbox' });
  await expectMusicBeyond(audioLog, music.currentTime);
});
