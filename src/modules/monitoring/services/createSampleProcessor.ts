import {FRAME_DURATION_MS} from '@modules/clips/helpers/parseAdtsFrames';
import {toLevelDb} from '@modules/settings/helpers/toLevelDb';
import type {Settings} from '@modules/settings/types/Settings';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {NativeServices} from '@nativeModules/NativeServices';
import {SILENCE_DBFS, type LevelSample} from '@nativeModules/Recorder';
import {isRotationDue} from '../helpers/isRotationDue';
import type {Capture} from './createCapture';
import type {CaptureManager} from './createCaptureManager';
import type {ClipQueue} from './createClipQueue';
import type {LiveSession} from './createLiveSession';
import type {ClockCorrection} from './createSampleClock';
import type {StorageWatcher} from './createStorageWatcher';
import type {ThresholdSuggester} from './createThresholdSuggester';

const TICKS_PER_STORAGE_CHECK = 10;

interface Dependencies {
  native: NativeServices;
  captureManager: CaptureManager;
  clipQueue: ClipQueue;
  liveSession: LiveSession;
  storageWatcher: StorageWatcher;
  suggester: ThresholdSuggester;
  crashSink: CrashSink;
  getSettings(): Settings;
  requestRotation(capture: Capture): void;
}

/**
 * Returns the recorder's level listener. It also drives the periodic work,
 * because timers do not fire reliably while the screen is locked.
 */
export function createSampleProcessor({
  native: {appLifecycle, clock, deviceInfo},
  captureManager,
  clipQueue,
  liveSession,
  storageWatcher,
  suggester,
  crashSink,
  getSettings,
  requestRotation,
}: Dependencies): (sample: LevelSample) => void {
  let tickCount = 0;
  let foregroundTickCount = 0;

  function correctClock(capture: Capture, correction: ClockCorrection) {
    // Closing would discard the incident. The next window repeats the correction.
    if (liveSession.hasOpenIncident() && !liveSession.hasQualifyingIncident()) {
      return;
    }
    // An open incident's times refer to the current anchor.
    if (correction.kind === 'jump') {
      liveSession.closeIncident();
    }
    if (!liveSession.hasOpenIncident()) {
      capture.sampleClock.applyCorrection(correction);
    }
  }

  function extractWaitingClips() {
    if (clipQueue.hasWaitingClips()) {
      clipQueue.processClips('progress');
    }
  }

  function checkRotation(capture: Capture) {
    const {frameIndex, byteOffset} = capture.cursor.getLocation();
    // On iOS, stopping the recorder would also silence the clip that is playing.
    const isDue =
      !liveSession.isPlaybackActive() &&
      isRotationDue({
        platform: deviceInfo.platform,
        foregroundSeconds: foregroundTickCount,
        captureDurationMs: frameIndex * FRAME_DURATION_MS,
        captureBytes: byteOffset,
        stalledReadingCount: capture.cursor.getStalledReadingCount(),
        freeBytes: storageWatcher.getFreeBytes(),
        quietMs: liveSession.getQuietMs(),
      });
    if (isDue) {
      requestRotation(capture);
    }
  }

  /** Runs about once a second. */
  function runPeriodicWork(capture: Capture) {
    capture.cursor.advance().then(extractWaitingClips, crashSink.report);
    tickCount += 1;
    foregroundTickCount = appLifecycle.isForeground$.getValue()
      ? foregroundTickCount + 1
      : 0;
    if (tickCount % TICKS_PER_STORAGE_CHECK === 0) {
      storageWatcher.refresh();
    }
    checkRotation(capture);
  }

  function processSample(
    {levelDbfs, positionMs}: LevelSample,
    capture: Capture,
  ) {
    const nowMs = clock.getNowMs();
    const interval = capture.sampleClock.timeSample(positionMs, nowMs);
    if (!interval) {
      return;
    }
    const hasSignal = levelDbfs > SILENCE_DBFS;
    const level = {
      startMs: interval.startMs,
      endMs: interval.endMs,
      levelDb: hasSignal
        ? toLevelDb(levelDbfs, getSettings().calibrationOffsetDb)
        : 0,
      isDigitalSilence: !hasSignal,
    };
    liveSession.addLevel(level, capture);
    if (hasSignal && !liveSession.isPlaybackActive()) {
      suggester.addLevel(level);
    }
    const correction = capture.sampleClock.takeCorrection(nowMs);
    if (correction) {
      correctClock(capture, correction);
      runPeriodicWork(capture);
    }
  }

  return sample => {
    const capture = captureManager.getActiveCapture();
    try {
      if (capture) {
        processSample(sample, capture);
      }
    } catch (error) {
      // An uncaught error would terminate the app, and the night with it.
      crashSink.report(error);
    }
  };
}
