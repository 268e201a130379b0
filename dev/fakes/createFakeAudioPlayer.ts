import {clamp} from '@helpers/clamp';
import {createEmitter} from '@helpers/createEmitter';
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
  /** null when no file is loaded, which includes after the end of a file. */
  getPlayback(): FakePlayback | null;
  onPlaybackChange(listener: (playback: FakePlayback | null) => void): void;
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
  let playback: FakePlayback | null = null;
  let stopInterval = () => {};

  function setPlayback(nextPlayback: FakePlayback | null) {
    playback = nextPlayback;
    stopInterval();
    if (playback?.isPlaying) {
      stopInterval = clock.startNativeInterval(advance, PROGRESS_INTERVAL_MS);
    }
    playbackChanges.emit(playback);
  }

  function getLoadedPlayback(): FakePlayback {
    if (!playback) {
      throw new Error('No file is loaded');
    }
    return playback;
  }

  function setPosition(positionMs: number): PlayerProgress {
    const loaded = getLoadedPlayback();
    const progress = {
      positionMs: clamp(positionMs, 0, loaded.durationMs),
      durationMs: loaded.durationMs,
    };
    setPlayback({...loaded, ...progress});
    return progress;
  }

  function advance() {
    const progress = setPosition(
      getLoadedPlayback().positionMs + PROGRESS_INTERVAL_MS,
    );
    progressEvents.emit(progress);
    if (progress.positionMs === progress.durationMs) {
      setPlayback(null);
      endEvents.emit();
    }
  }

  return {
    onProgress: progressEvents.subscribe,
    onEnded: endEvents.subscribe,
    onPlaybackChange: playbackChanges.subscribe,
    getPlayback: () => playback,
    failNextPlay: playFaults.failNext,
    holdNextPlay: playFaults.holdNext,
    async play(path) {
      setPlayback(null);
      await playFaults.applyFaults();
      const durationMs = readMp4DurationMs(disk.readBytes(path));
      setPlayback({path, positionMs: 0, durationMs, isPlaying: true});
    },
    async pause() {
      setPlayback({...getLoadedPlayback(), isPlaying: false});
    },
    async resume() {
      setPlayback({...getLoadedPlayback(), isPlaying: true});
    },
    async seek(positionMs) {
      setPosition(positionMs);
    },
    async stop() {
      setPlayback(null);
    },
  };
}
