import {clamp} from '@helpers/clamp';
import {createEmitter} from '@helpers/createEmitter';
import {createTaskQueue} from '@helpers/createTaskQueue';
import {addInterruptionDetection} from '@nativeModules/addInterruptionDetection';
import type {AppLifecycle} from '@nativeModules/AppLifecycle';
import type {DeviceInfo} from '@nativeModules/DeviceInfo';
import type {FileSystem} from '@nativeModules/FileSystem';
import {
  SAMPLE_INTERVAL_MS,
  SILENCE_DBFS,
  type LevelSample,
  type Recorder,
  type RecorderDriver,
} from '@nativeModules/Recorder';
import {
  FULL_SCALE_DB,
  getSoundFrames,
  type FrameSource,
  type SoundName,
} from './audio/soundFrames';
import {createCallFaults} from './createCallFaults';
import type {FakeAudioPlayer} from './createFakeAudioPlayer';
import type {FakeClock} from './createFakeClock';
import type {FakeDisk} from './createFakeDisk';
import {createFakeEncoder, type FakeEncoder} from './createFakeEncoder';
import type {FakeForegroundService} from './createFakeForegroundService';
import type {FakePermissions} from './createFakePermissions';
import type {FakeProcess} from './createFakeProcess';
import {createRandom} from './createRandom';
import {flushPromises} from './flushPromises';

const SILENCE_DB = SILENCE_DBFS + FULL_SCALE_DB;
/** The default sound is 'room' below this level and 'thump' from it. */
const MIN_THUMP_DB = 45;

export interface LevelSegment {
  /** dBFS + 90. */
  levelDb: number;
  durationMs: number;
  sound?: SoundName | FrameSource;
}

export type RecorderFault =
  /** No samples and no audio: a call on iOS, or a dropout. */
  | 'stalled'
  /** No samples, while the file keeps growing. */
  | 'meterStopped'
  /** Samples of -160 dBFS: a call on Android. */
  | 'silenced'
  /** No timer fires, and the samples arrive in a burst when the fault ends. */
  | 'threadBlocked';

export interface FakeRecorder extends Recorder {
  /** The path of every capture that started, in order. */
  readonly startedPaths: string[];
  isCapturing(): boolean;
  /**
   * Passes `durationMs` with this level in the room, whether or not a capture
   * runs. All promise work that a sample causes ends before the next sample.
   */
  emitLevel(segment: LevelSegment): Promise<void>;
  /** emitLevel with `fault` in force for that segment only. */
  emitFault(fault: RecorderFault, segment: LevelSegment): Promise<void>;
  /** Applies until it is set to null. */
  setFault(fault: RecorderFault | null): void;
  /** The failed start leaves an empty file. */
  failNextStart(error?: Error): void;
  /** Returns the function that lets start() continue. */
  holdNextStart(): () => void;
  /** Lengthens each sample interval by 0 to `maxJitterMs`. */
  setJitter(maxJitterMs: number, seed?: number): void;
  /** With a positive value, audio time runs faster than the clock. */
  setDriftPpm(driftPpm: number): void;
}

interface Dependencies {
  appLifecycle: AppLifecycle;
  appProcess: FakeProcess;
  audioPlayer: FakeAudioPlayer;
  clock: FakeClock;
  disk: FakeDisk;
  fileSystem: FileSystem;
  foregroundService: FakeForegroundService;
  permissions: FakePermissions;
  platform: DeviceInfo['platform'];
}

interface Capture {
  encoder: FakeEncoder;
  startedAtMs: number;
  /** The highest level since the previous sample. */
  meterDb: number;
}

export function createFakeRecorder(dependencies: Dependencies): FakeRecorder {
  const {appLifecycle, appProcess, clock, disk} = dependencies;
  const {audioPlayer, foregroundService, permissions, platform} = dependencies;
  const samples = createEmitter<LevelSample>();
  const startFaults = createCallFaults('Recorder.start');
  const enqueueTask = createTaskQueue();
  const startedPaths: string[] = [];
  const queuedSamples: LevelSample[] = [];
  let capture: Capture | null = null;
  let activeFault: RecorderFault | null = null;
  let audioRate = 1;
  let getJitterMs = () => 0;
  let msUntilSample = SAMPLE_INTERVAL_MS;

  const isBackground = () => !appLifecycle.isForeground$.getValue();

  function assertCanStart(path: string) {
    if (!appProcess.isAlive()) {
      throw new Error('start was called by a killed process');
    }
    if (capture) {
      throw new Error('start was called while a capture is running');
    }
    if (!path.endsWith('.aac')) {
      throw new Error(`path (${path}) must end in .aac`);
    }
    if (permissions.getMicrophoneStatus() !== 'granted') {
      throw new Error('Microphone permission is not granted');
    }
    if (platform === 'ios' && isBackground()) {
      throw new Error('AVAudioSession cannot be activated in the background');
    }
  }

  async function startCapture(path: string) {
    try {
      await startFaults.applyFaults();
    } catch (error) {
      // Both platforms create the file before they open the microphone.
      disk.writeBytes(path, new Uint8Array());
      throw error;
    }
    assertCanStart(path);
    const encoder = createFakeEncoder(disk, path);
    capture = {encoder, startedAtMs: clock.getNowMs(), meterDb: SILENCE_DB};
    startedPaths.push(path);
    if (platform === 'android') {
      // The meter timer first fires at once, before any audio is measured.
      queuedSamples.push({levelDbfs: SILENCE_DBFS, positionMs: 0});
    }
  }

  async function stopCapture() {
    if (!capture) {
      return;
    }
    capture.encoder.flush();
    capture = null;
    queuedSamples.length = 0;
    if (platform === 'ios') {
      // The player shares the audio session, which the stop deactivates.
      audioPlayer.endPlayback();
    }
  }

  const driver: RecorderDriver = {
    positionClock: platform === 'ios' ? 'audio' : 'wall',
    onLevel: samples.subscribe,
    start: path => enqueueTask(() => startCapture(path)),
    stop: () => enqueueTask(stopCapture),
  };

  appProcess.onKill(() => {
    capture?.encoder.truncate();
    capture = null;
    queuedSamples.length = 0;
  });

  /** Android silences a background app that has no microphone service. */
  function isSilenced(): boolean {
    return (
      activeFault === 'silenced' ||
      (platform === 'android' &&
        isBackground() &&
        !foregroundService.getNotification())
    );
  }

  function captureAudio(segment: LevelSegment, durationMs: number) {
    if (!capture || activeFault === 'stalled') {
      return;
    }
    const levelDb = isSilenced() ? SILENCE_DB : segment.levelDb;
    const sound = segment.sound ?? (levelDb < MIN_THUMP_DB ? 'room' : 'thump');
    capture.meterDb = Math.max(capture.meterDb, levelDb);
    capture.encoder.encode(
      durationMs * audioRate,
      typeof sound === 'string' ? getSoundFrames(sound, levelDb) : sound,
    );
  }

  function queueSample() {
    if (!capture) {
      return;
    }
    if (activeFault !== 'stalled' && activeFault !== 'meterStopped') {
      queuedSamples.push({
        levelDbfs: clamp(capture.meterDb - FULL_SCALE_DB, SILENCE_DBFS, 0),
        positionMs:
          driver.positionClock === 'audio'
            ? capture.encoder.getAudioMs()
            : clock.getNowMs() - capture.startedAtMs,
      });
    }
    capture.meterDb = SILENCE_DB;
  }

  async function deliverSamples() {
    // The promise work may start a capture, which queues its initial sample.
    do {
      while (queuedSamples[0]) {
        const sample = queuedSamples[0];
        queuedSamples.shift();
        samples.emit(sample);
      }
      await flushPromises();
    } while (queuedSamples.length > 0);
  }

  async function emitLevel(segment: LevelSegment) {
    // Lets a start() that the caller did not await finish first.
    await flushPromises();
    if (activeFault !== 'threadBlocked') {
      await deliverSamples();
    }
    for (let remainingMs = segment.durationMs; remainingMs > 0;) {
      const stepMs = Math.min(remainingMs, msUntilSample);
      const isBlocked = activeFault === 'threadBlocked';
      const captureBeforeStep = capture;
      captureAudio(segment, stepMs);
      if (isBlocked) {
        clock.skip(stepMs);
      } else {
        await clock.advance(stepMs);
      }
      remainingMs -= stepMs;
      msUntilSample -= stepMs;
      if (msUntilSample <= 0) {
        msUntilSample = SAMPLE_INTERVAL_MS + getJitterMs();
        if (capture === captureBeforeStep) {
          queueSample();
        }
      }
      if (!isBlocked) {
        await deliverSamples();
      }
    }
  }

  return {
    ...addInterruptionDetection(driver, dependencies),
    startedPaths,
    emitLevel,
    isCapturing: () => capture !== null,
    failNextStart: startFaults.failNext,
    holdNextStart: startFaults.holdNext,
    async emitFault(fault, segment) {
      activeFault = fault;
      await emitLevel(segment);
      activeFault = null;
      // Overdue timers run before queued samples, the harder order for the app.
      await clock.advance(0);
      await deliverSamples();
    },
    setFault(fault) {
      activeFault = fault;
    },
    setJitter(maxJitterMs, seed = 1) {
      const getRandom = createRandom(seed);
      getJitterMs = () => Math.round(getRandom() * maxJitterMs);
    },
    setDriftPpm(driftPpm) {
      audioRate = 1 + driftPpm / 1_000_000;
    },
  };
}
