import fc from 'fast-check';
import {flushPromises} from '../../../../dev/fakes/flushPromises';
import {addIncidentWithClip} from '../../../../test/addIncidentWithClip';
import {launchServices, startMonitoring} from '../../../../test/launchServices';

const CLIP_DURATION_MS = 6000;

async function addClip(app) {
  const {id, audioUri} = await addIncidentWithClip(app);
  return {incidentId: id, audioUri, durationMs: CLIP_DURATION_MS};
}

async function setUpPlayback(launch = launchServices) {
  const app = await launch();
  const playback = app.playbackController;
  const clip = await addClip(app);
  return {
    app,
    playback,
    clip,
    player: app.device.audioPlayer,
    clock: app.device.clock,
    async toggleClip(target = clip) {
      playback.togglePlayback(target);
      await flushPromises();
    },
  };
}

test('resumes at the paused position', async () => {
  const {clock, player, toggleClip} = await setUpPlayback();
  await toggleClip();
  await clock.advance(1500);
  await toggleClip();
  await clock.advance(60_000);

  await toggleClip();

  expect(player.getPlayback()).toMatchObject({
    positionMs: 1500,
    isPlaying: true,
  });
});

test('starts another clip from its beginning', async () => {
  const {app, clock, player, toggleClip} = await setUpPlayback();
  const otherClip = await addClip(app);
  await toggleClip();
  await clock.advance(1500);

  await toggleClip(otherClip);

  expect(player.getPlayback()).toMatchObject({
    path: `/documents/${otherClip.audioUri}`,
    positionMs: 0,
  });
});

test('becomes idle at the end of the clip', async () => {
  const {clock, playback, toggleClip} = await setUpPlayback();
  await toggleClip();

  await clock.advance(CLIP_DURATION_MS + 200);

  expect(playback.status$.getValue()).toEqual({phase: 'idle'});
});

test('publishes the position of a paused seek without a progress event', async () => {
  const {clip, playback} = await setUpPlayback();

  playback.seek(clip, 2500);

  expect(playback.positionMs$.getValue()).toBe(2500);
});

test('keeps playing after a seek', async () => {
  const {clip, playback, player, toggleClip} = await setUpPlayback();
  await toggleClip();

  playback.seek(clip, 4000);
  await flushPromises();

  expect(player.getPlayback()).toMatchObject({
    positionMs: 4000,
    isPlaying: true,
  });
});

test('restarts a clip that is paused at its end', async () => {
  const {clip, playback, player, toggleClip} = await setUpPlayback();
  playback.seek(clip, CLIP_DURATION_MS);

  await toggleClip();

  expect(player.getPlayback()).toMatchObject({positionMs: 0, isPlaying: true});
});

test('unloads a clip that finishes loading after stop', async () => {
  const {playback, player, toggleClip} = await setUpPlayback();
  const releasePlay = player.holdNextPlay();
  await toggleClip();

  playback.stop();
  releasePlay();
  await flushPromises();

  expect(player.getPlayback()).toBeNull();
});

test('plays the next clip when the load of the previous one fails late', async () => {
  const {app, player, toggleClip} = await setUpPlayback();
  const otherClip = await addClip(app);
  const releasePlay = player.holdNextPlay();
  player.failNextPlay();
  await toggleClip();
  await toggleClip(otherClip);

  releasePlay();
  await flushPromises();

  expect(player.getPlayback().path).toBe(`/documents/${otherClip.audioUri}`);
});

test('clears a failure when a retry succeeds', async () => {
  const {clip, playback, player, toggleClip} = await setUpPlayback();
  player.failNextPlay();
  await toggleClip();
  expect(playback.failedIncidentIds$.getValue()).toEqual([clip.incidentId]);

  await toggleClip();

  expect(playback.failedIncidentIds$.getValue()).toEqual([]);
});

test('leaves the player in the published state after any rapid commands', async () => {
  const {app, clip, playback, player} = await setUpPlayback();
  const otherClip = await addClip(app);
  const commands = [
    () => playback.togglePlayback(clip),
    () => playback.togglePlayback(otherClip),
    () => playback.seek(clip, 1000),
    () => playback.seek(otherClip, 2000),
    () => playback.stop(),
  ];

  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...commands)), async sequence => {
      for (const runCommand of sequence) {
        await runCommand();
      }
      await flushPromises();

      const status = playback.status$.getValue();
      const loaded = player.getPlayback();
      expect(
        loaded?.isPlaying ? [loaded.path, loaded.positionMs] : null,
      ).toEqual(
        status.phase === 'playing'
          ? [
              `/documents/${status.clip.audioUri}`,
              playback.positionMs$.getValue(),
            ]
          : null,
      );
    }),
  );
});

describe('while monitoring', () => {
  test('pauses listening before the player starts', async () => {
    const {app, player, toggleClip} = await setUpPlayback(startMonitoring);
    let statusAtStart;
    player.onPlaybackChange(() => {
      statusAtStart ??= app.getStatus();
    });

    await toggleClip();

    expect(statusAtStart).toMatchObject({phase: 'paused', reason: 'playback'});
  });

  test('records no incident from the sound of the clip', async () => {
    const {app, toggleClip} = await setUpPlayback(startMonitoring);

    await toggleClip();
    await app.emitIncident(CLIP_DURATION_MS);

    expect(app.listIncidents()).toHaveLength(1);
  });

  test('records an incident after the clip has ended', async () => {
    const {app, toggleClip} = await setUpPlayback(startMonitoring);
    await toggleClip();
    await app.emitIncident(CLIP_DURATION_MS);

    await app.emitIncident();

    expect(app.listIncidents()).toHaveLength(2);
  });

  test('records an incident after the phone is locked mid-clip', async () => {
    const {app, toggleClip} = await setUpPlayback(startMonitoring);
    await toggleClip();
    await app.emitNoise(1000);

    app.lockScreen();
    await app.emitQuiet(1000);
    await app.emitIncident();

    expect(app.listIncidents()[1].durationMs).toBe(2000);
  });

  test('resumes listening on pause', async () => {
    const {app, toggleClip} = await setUpPlayback(startMonitoring);
    await toggleClip();

    await toggleClip();

    expect(app.getStatus().phase).toBe('listening');
  });

  test('resumes listening when the clip fails to load', async () => {
    const {app, player, toggleClip} = await setUpPlayback(startMonitoring);
    player.failNextPlay();

    await toggleClip();

    expect(app.getStatus().phase).toBe('listening');
  });

  test('resumes listening when the load never finishes', async () => {
    const {app, player, toggleClip} = await setUpPlayback(startMonitoring);
    player.holdNextPlay();
    await toggleClip();

    await app.emitQuiet(7000);

    expect(app.getStatus().phase).toBe('listening');
  });

  test('resumes listening when progress stops without an event', async () => {
    const {app, player, toggleClip} = await setUpPlayback(startMonitoring);
    await toggleClip();

    await player.pause();
    await app.emitQuiet(7000);

    expect(app.getStatus().phase).toBe('listening');
  });

  test('keeps playing through progress gaps of 4 s', async () => {
    const {app, playback, player, toggleClip} =
      await setUpPlayback(startMonitoring);
    await toggleClip();

    for (let gapIndex = 0; gapIndex < 2; gapIndex += 1) {
      await player.pause();
      await app.emitQuiet(4000);
      await player.resume();
      await app.emitQuiet(200);
    }

    expect(playback.status$.getValue().phase).toBe('playing');
  });
});
