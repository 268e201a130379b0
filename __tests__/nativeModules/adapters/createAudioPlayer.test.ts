import {createAudioPlayer} from '@nativeModules/adapters/createAudioPlayer';
import {createMockSound} from './createMockSound';

const CLIP_PATH = '/documents/clips/1.m4a';

async function startPlayback() {
  const sound = createMockSound();
  const player = createAudioPlayer(sound);
  const progressListener = jest.fn();
  const endListener = jest.fn();
  player.onProgress(progressListener);
  player.onEnded(endListener);
  await player.play(CLIP_PATH);
  const [emitPlayBack] = sound.addPlayBackListener.mock.lastCall;
  const [emitEnd] = sound.addPlaybackEndListener.mock.lastCall;
  return {sound, player, progressListener, endListener, emitPlayBack, emitEnd};
}

function logPlayerCalls(sound) {
  const calls: string[] = [];
  sound.startPlayer.mockImplementation(async path => {
    await new Promise(setImmediate);
    calls.push(`started ${path}`);
  });
  sound.stopPlayer.mockImplementation(async () => calls.push('stopped'));
  return calls;
}

test('stops the loaded file before it starts another', async () => {
  const {sound, player} = await startPlayback();
  const calls = logPlayerCalls(sound);

  await player.play('/2.m4a');

  expect(calls).toEqual(['stopped', 'started /2.m4a']);
});

test('stops a file whose start was still pending', async () => {
  const {sound, player} = await startPlayback();
  const calls = logPlayerCalls(sound);

  await Promise.all([player.play('/2.m4a'), player.stop()]);

  expect(calls).toEqual(['stopped', 'started /2.m4a', 'stopped']);
});

test('rejects when the library cannot read the file', async () => {
  const {sound, player} = await startPlayback();
  sound.startPlayer.mockRejectedValue(new Error('file does not exist'));

  await expect(player.play('/2.m4a')).rejects.toThrow('file does not exist');
});

test('reports progress in milliseconds', async () => {
  const {progressListener, emitPlayBack} = await startPlayback();

  emitPlayBack({currentPosition: 400, duration: 6000});

  expect(progressListener).toHaveBeenCalledWith({
    positionMs: 400,
    durationMs: 6000,
  });
});

test('drops progress that arrives after a pause', async () => {
  const {player, progressListener, emitPlayBack} = await startPlayback();
  await player.pause();

  emitPlayBack({currentPosition: 400, duration: 6000});

  expect(progressListener).not.toHaveBeenCalled();
});

test('reports the end of the file', async () => {
  const {endListener, emitEnd} = await startPlayback();

  emitEnd();

  expect(endListener).toHaveBeenCalledTimes(1);
});

test('drops an end event that arrives after a stop', async () => {
  const {player, endListener, emitEnd} = await startPlayback();
  await player.stop();

  emitEnd();

  expect(endListener).not.toHaveBeenCalled();
});

test('resumes a paused file once for repeated calls', async () => {
  const {sound, player} = await startPlayback();
  await player.pause();

  await Promise.all([player.resume(), player.resume()]);

  expect(sound.resumePlayer).toHaveBeenCalledTimes(1);
});

test('resumes a file that has ended', async () => {
  const {sound, player, emitEnd} = await startPlayback();
  emitEnd();

  await player.resume();

  expect(sound.resumePlayer).toHaveBeenCalledTimes(1);
});

test('seeks in milliseconds', async () => {
  const {sound, player} = await startPlayback();

  await player.seek(2500);

  expect(sound.seekToPlayer).toHaveBeenCalledWith(2500);
});
