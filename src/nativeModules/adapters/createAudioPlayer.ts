import type {Sound} from 'react-native-nitro-sound';
import {createEmitter} from '@helpers/createEmitter';
import {createTaskQueue} from '@helpers/createTaskQueue';
import type {AudioPlayer, PlayerProgress} from '../AudioPlayer';

type PlayerState = 'unloaded' | 'playing' | 'paused';

/**
 * On iOS, startPlayer and resumePlayer each schedule a progress timer without
 * cancelling the previous one, so neither is called while a file is playing.
 */
export function createAudioPlayer(sound: typeof Sound): AudioPlayer {
  const progressEvents = createEmitter<PlayerProgress>();
  const endEvents = createEmitter();
  // startPlayer is asynchronous, and on iOS a stop that overtakes it is lost.
  const enqueueTask = createTaskQueue();
  let state: PlayerState = 'unloaded';

  sound.addPlayBackListener(({currentPosition, duration}) => {
    if (state === 'playing') {
      progressEvents.emit({positionMs: currentPosition, durationMs: duration});
    }
  });
  sound.addPlaybackEndListener(() => {
    if (state !== 'unloaded') {
      state = 'paused';
      endEvents.emit();
    }
  });

  async function stopPlayback() {
    state = 'unloaded';
    await sound.stopPlayer();
  }

  async function startPlayback(path: string) {
    await stopPlayback();
    await sound.startPlayer(path);
    state = 'playing';
  }

  async function pausePlayback() {
    await sound.pausePlayer();
    state = 'paused';
  }

  async function resumePlayback() {
    if (state !== 'playing') {
      await sound.resumePlayer();
      state = 'playing';
    }
  }

  async function seekPlayback(positionMs: number) {
    await sound.seekToPlayer(positionMs);
  }

  return {
    play: path => enqueueTask(() => startPlayback(path)),
    pause: () => enqueueTask(pausePlayback),
    resume: () => enqueueTask(resumePlayback),
    seek: positionMs => enqueueTask(() => seekPlayback(positionMs)),
    stop: () => enqueueTask(stopPlayback),
    onProgress: progressEvents.subscribe,
    onEnded: endEvents.subscribe,
  };
}
