import {clamp} from '@helpers/clamp';
import {createEmitter} from '@helpers/createEmitter';
import {createTaskQueue} from '@helpers/createTaskQueue';
import type {AudioPlayer, PlayerProgress} from '@nativeModules/AudioPlayer';
import {readMp4DurationMs} from './audio/readMp4DurationMs';
import {createCallFaults} from './createCallFaults';
import type {FakeClock} from './createFakeClock';
import type {FakeDisk} from './createFakeDisk';

const PROGRESS_INTERVAL_MS = 100;

export interface FakePlayback extends PlayerProgress {
  path: string;
  isPlaying: boolean;
}

export interface FakeAudioPlayer extends AudioPlayer {
  /** null when no file is loaded. A file stays loaded after its end. */
  getPlayback(): FakePlayback | null;
  onPlaybackChange(listener: (playback: FakePlayback | null) => void): void;
  /** Reports the end of the playing file, whatever its position. */
  endPlayback(): void;
  failNextPlay(error?: Error): void;
  /** Returns the function that lets play() continue. */
  holdNextPlay(): () => void;
}

export function createFakeAudioPlayer(
  disk: FakeDisk,
  clock: FakeClock,
): FakeAudioPlayer {
  const progressEvents = createEmitter<PlayerProgress>();
  const endEvents = createEmitter();
  const playbackChanges = createEmitter<FakePlayback | null>();
  const playFaults = createCallFaults('AudioPlayer.play');
  const enqueueTask = createTaskQueue();
  let playback: FakePlayback | null = null;
  let stopInterval = () => {};

  function setPlayback(nextPlayback: FakePlayback | null) {
    playback = nextPlayback;
    stopInterval();
    if (playback?.isPlaying) {
      stopInterval = clock.startNativeInterval(
        advancePosition,
        PROGRESS_INTERVAL_MS,
      );
    }
    playbackChanges.emit(playback);
  }

  function getLoadedPlayback(): FakePlayback {
    if (!playback) {
      throw new Error('No file is loaded');
    }
    return playback;
  }

  function setPlaying(isPlaying: boolean) {
    setPlayback({...getLoadedPlayback(), isPlaying});
  }

  function setPosition(positionMs: number) {
    const loaded = getLoadedPlayback();
    setPlayback({
      ...loaded,
      positionMs: clamp(positionMs, 0, loaded.durationMs),
    });
  }

  function endPlayback() {
    if (!playback?.isPlaying) {
      return;
    }
    const {durationMs} = playback;
    setPlayback({...playback, positionMs: durationMs, isPlaying: false});
    progressEvents.emit({positionMs: durationMs, durationMs});
    endEvents.emit();
  }

  function advancePosition() {
    const loaded = getLoadedPlayback();
    const positionMs = loaded.positionMs + PROGRESS_INTERVAL_MS;
    if (positionMs >= loaded.durationMs) {
      endPlayback();
      return;
    }
    setPosition(positionMs);
    progressEvents.emit({positionMs, durationMs: loaded.durationMs});
  }

  async function startPlayback(path: string) {
    setPlayback(null);
    await playFaults.applyFaults();
    const durationMs = readMp4DurationMs(disk.readBytes(path));
    setPlayback({path, positionMs: 0, durationMs, isPlaying: true});
  }

  return {
    onProgress: progressEvents.subscribe,
    onEnded: endEvents.subscribe,
    onPlaybackChange: playbackChanges.subscribe,
    getPlayback: () => playback,
    failNextPlay: playFaults.failNext,
    holdNextPlay: playFaults.holdNext,
    endPlayback,
    play: path => enqueueTask(() => startPlayback(path)),
    pause: () => enqueueTask(async () => setPlaying(false)),
    resume: () => enqueueTask(async () => setPlaying(true)),
    seek: positionMs => enqueueTask(async () => setPosition(positionMs)),
    stop: () => enqueueTask(async () => setPlayback(null)),
  };
}
