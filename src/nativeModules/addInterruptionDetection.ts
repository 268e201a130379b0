import {createEmitter} from '@helpers/createEmitter';
import type {AppLifecycle} from './AppLifecycle';
import type {Clock} from './Clock';
import type {FileSystem} from './FileSystem';
import {SILENCE_DBFS, type Recorder, type RecorderDriver} from './Recorder';
import type {Unsubscribe} from './Unsubscribe';

const INTERRUPTION_TIMEOUT_MS = 5000;
const CHECK_INTERVAL_MS = 1000;
/** Bounds the case where the file grows but the meter never reports again. */
const MAX_CHECK_COUNT_WITHOUT_SAMPLE = 30;
/** Limits what one position jump adds to the measured length of a silence. */
const MAX_SAMPLE_STEP_MS = 500;

interface Dependencies {
  appLifecycle: AppLifecycle;
  clock: Clock;
  fileSystem: FileSystem;
}

/**
 * Infers the interruptions that the driver does not report: Android sends
 * digital silence, and iOS sends no samples and stops writing the file.
 */
export function addInterruptionDetection(
  driver: RecorderDriver,
  dependencies: Dependencies,
): Recorder {
  const interruptions = createEmitter();
  let stopWatchers: Unsubscribe[] = [];

  function stopWatching() {
    stopWatchers.forEach(stopWatcher => stopWatcher());
    stopWatchers = [];
  }

  function reportInterruption() {
    stopWatching();
    interruptions.emit();
  }

  return {
    positionClock: driver.positionClock,
    onLevel: listener => driver.onLevel(listener),
    onInterrupted: interruptions.subscribe,
    async start(path) {
      stopWatching();
      await driver.start(path);
      stopWatchers = [
        watchForSilence(driver, reportInterruption),
        watchForStall(driver, path, dependencies, reportInterruption),
      ];
    },
    stop() {
      stopWatching();
      return driver.stop();
    },
  };
}

function watchForSilence(
  driver: RecorderDriver,
  onSilence: () => void,
): Unsubscribe {
  let previousPositionMs = 0;
  let silenceMs = 0;
  return driver.onLevel(({levelDbfs, positionMs}) => {
    const stepMs = Math.abs(positionMs - previousPositionMs);
    previousPositionMs = positionMs;
    silenceMs =
      levelDbfs > SILENCE_DBFS
        ? 0
        : silenceMs + Math.min(stepMs, MAX_SAMPLE_STEP_MS);
    if (silenceMs >= INTERRUPTION_TIMEOUT_MS) {
      onSilence();
    }
  });
}

/**
 * A stall needs two equal file sizes with no sample in between, so a blocked
 * JS thread, which only delays samples, is not one.
 */
function watchForStall(
  driver: RecorderDriver,
  path: string,
  {appLifecycle, clock, fileSystem}: Dependencies,
  onStall: () => void,
): Unsubscribe {
  let isWatching = true;
  let hasNewSample = false;
  let previousPositionMs: number | null = null;
  let lastActivityMs = clock.getNowMs();
  let previousSizeBytes: number | null = null;
  let checkCountWithoutSample = 0;

  async function checkForStall() {
    if (hasNewSample) {
      hasNewSample = false;
      previousSizeBytes = null;
      checkCountWithoutSample = 0;
      return;
    }
    // A file that cannot be read counts as one that does not grow.
    const sizeBytes = await fileSystem.getFileSizeBytes(path).catch(() => 0);
    if (!isWatching || hasNewSample) {
      return;
    }
    const hasSameSize = sizeBytes === previousSizeBytes;
    if (!hasSameSize && previousSizeBytes !== null) {
      lastActivityMs = clock.getNowMs();
    }
    previousSizeBytes = sizeBytes;
    checkCountWithoutSample += 1;
    const hasTimedOut =
      clock.getNowMs() - lastActivityMs >= INTERRUPTION_TIMEOUT_MS;
    if (
      (hasSameSize && hasTimedOut) ||
      checkCountWithoutSample >= MAX_CHECK_COUNT_WITHOUT_SAMPLE
    ) {
      onStall();
    }
  }

  const stopListening = driver.onLevel(({positionMs}) => {
    // The meter can keep reporting the last position of a stalled recorder.
    if (positionMs !== previousPositionMs) {
      previousPositionMs = positionMs;
      hasNewSample = true;
      lastActivityMs = clock.getNowMs();
    }
  });
  const stopInterval = clock.startInterval(checkForStall, CHECK_INTERVAL_MS);
  // iOS suspends an interrupted app, so its timer does not fire until then.
  const foregroundSubscription = appLifecycle.isForeground$.subscribe(
    isForeground => {
      if (isForeground) {
        checkForStall();
      }
    },
  );

  return () => {
    isWatching = false;
    stopListening();
    stopInterval();
    foregroundSubscription.unsubscribe();
  };
}
