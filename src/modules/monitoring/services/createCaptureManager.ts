import type {AudioFiles} from '@modules/clips/services/createAudioFiles';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {NativeServices} from '@nativeModules/NativeServices';
import type {StartFailure} from '../types/MonitoringStatus';
import {createCapture, type Capture} from './createCapture';

/** Owns the recorder. Calls of open and close must not overlap. */
export interface CaptureManager {
  /** Returns the capture whose samples are current. */
  getActiveCapture(): Capture | null;
  /** Returns the capture that the recorder may be writing, also while it starts or stops. */
  getUnfinishedCapture(): Capture | null;
  /** Starts the recorder unless it runs already. Resolves with null on success. */
  open(): Promise<StartFailure | null>;
  close(): Promise<void>;
}

export function createCaptureManager(
  audioFiles: AudioFiles,
  native: NativeServices,
  crashSink: CrashSink,
): CaptureManager {
  let capture: Capture | null = null;
  let isActive = false;

  return {
    getActiveCapture: () => (isActive ? capture : null),
    getUnfinishedCapture: () => capture,
    async open() {
      if (isActive) {
        return null;
      }
      let failure: StartFailure = 'storageUnavailable';
      try {
        await audioFiles.createDirectories();
        failure = 'microphoneUnavailable';
        capture = createCapture(audioFiles, native);
        await native.recorder.start(capture.path);
      } catch (error) {
        crashSink.report(error);
        capture = null;
        return failure;
      }
      isActive = true;
      return null;
    },
    async close() {
      if (!isActive) {
        return;
      }
      isActive = false;
      await native.recorder.stop().catch(crashSink.report);
      capture = null;
    },
  };
}
