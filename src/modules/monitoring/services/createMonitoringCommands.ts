import type {CrashSink} from '@nativeModules/CrashSink';
import type {NativeServices} from '@nativeModules/NativeServices';
import type {StopReason} from '../types/MonitoringSession';
import type {MonitoringNotice, StartResult} from '../types/MonitoringStatus';
import type {Capture} from './createCapture';
import type {CaptureManager} from './createCaptureManager';
import type {ClipQueue} from './createClipQueue';
import type {LiveSession, SuspensionReason} from './createLiveSession';
import type {ServiceNotifier} from './createServiceNotifier';
import type {SessionJournal} from './createSessionJournal';
import type {StorageWatcher} from './createStorageWatcher';
import type {ThresholdSuggester} from './createThresholdSuggester';

/** The operations that start or stop the recorder. They must not overlap. */
export interface MonitoringCommands {
  recoverSessions(): Promise<void>;
  startSession(): Promise<StartResult>;
  stopSession(stopReason: StopReason): Promise<void>;
  /** Stops the open session if the user has revoked microphone access. */
  verifyAccess(): Promise<void>;
  handleInterruption(capture: Capture): Promise<void>;
  rotateCapture(capture: Capture): Promise<void>;
  startMeasurement(): Promise<StartResult>;
  /** Stops the recorder if neither a session nor a measurement needs it. */
  releaseRecorder(): Promise<void>;
}

interface Dependencies {
  native: NativeServices;
  captureManager: CaptureManager;
  clipQueue: ClipQueue;
  journal: SessionJournal;
  liveSession: LiveSession;
  notifier: ServiceNotifier;
  storageWatcher: StorageWatcher;
  suggester: ThresholdSuggester;
  crashSink: CrashSink;
  setNotice(notice: MonitoringNotice | null): void;
}

export function createMonitoringCommands({
  native: {clock, permissions},
  captureManager,
  clipQueue,
  journal,
  liveSession,
  notifier,
  storageWatcher,
  suggester,
  crashSink,
  setNotice,
}: Dependencies): MonitoringCommands {
  async function hasMicrophoneAccess(): Promise<boolean> {
    try {
      return (await permissions.checkMicrophone()) === 'granted';
    } catch (error) {
      // A check that fails is no reason to stop; the recorder would refuse.
      crashSink.report(error);
      return true;
    }
  }

  async function closeCapture() {
    await captureManager.close();
    clipQueue.processClips('progress').then(storageWatcher.refresh);
  }

  async function stopSession(stopReason: StopReason) {
    suggester.abortMeasurement('idle');
    liveSession.stop(stopReason);
    await captureManager.close();
    await notifier.stopService();
  }

  async function verifyAccess() {
    if (liveSession.isOpen() && !(await hasMicrophoneAccess())) {
      const endedAtMs = liveSession.getMonitoredUntilMs();
      await stopSession('permissionRevoked');
      setNotice({kind: 'permissionRevoked', endedAtMs});
      clipQueue.processClips('stop');
    }
  }

  async function suspendSession(reason: SuspensionReason) {
    suggester.abortMeasurement('failed');
    if (liveSession.isActive()) {
      liveSession.suspend(reason);
    }
    await closeCapture();
  }

  async function activateSession(): Promise<StartResult> {
    if (!(await hasMicrophoneAccess())) {
      await verifyAccess();
      return {outcome: 'permissionMissing'};
    }
    const isResuming = liveSession.isOpen();
    if (!isResuming && !(await notifier.startService())) {
      return {outcome: 'failed', failure: 'backgroundServiceFailed'};
    }
    const startMs = clock.getNowMs();
    const failure = await captureManager.open();
    if (failure) {
      if (!isResuming) {
        await notifier.stopService();
      }
      await closeCapture();
      return {outcome: 'failed', failure};
    }
    setNotice(null);
    liveSession.activate(startMs);
    await storageWatcher.refresh();
    return {outcome: 'started'};
  }

  return {
    async recoverSessions() {
      const hasAccess = await hasMicrophoneAccess();
      const kind = hasAccess ? 'endedBySystem' : 'permissionRevoked';
      const endedAt = journal.recoverSessions(kind).at(-1)?.endedAt;
      if (endedAt) {
        setNotice({kind, endedAtMs: Date.parse(endedAt)});
      }
    },
    async startSession() {
      if (liveSession.isActive()) {
        return {outcome: 'started'};
      }
      liveSession.setStarting(true);
      const result = await activateSession();
      liveSession.setStarting(false);
      return result;
    },
    stopSession,
    verifyAccess,
    async handleInterruption(capture) {
      if (captureManager.getActiveCapture() !== capture) {
        return;
      }
      await suspendSession('interruption');
      await verifyAccess();
    },
    async rotateCapture(capture) {
      if (captureManager.getActiveCapture() !== capture) {
        return;
      }
      liveSession.closeIncident();
      await closeCapture();
      const failure = await captureManager.open();
      if (failure) {
        await suspendSession('restartFailed');
      }
    },
    async startMeasurement() {
      if (!(await hasMicrophoneAccess())) {
        return {outcome: 'permissionMissing'};
      }
      const failure = await captureManager.open();
      if (failure) {
        await closeCapture();
        return {outcome: 'failed', failure};
      }
      suggester.beginMeasurement();
      return {outcome: 'started'};
    },
    async releaseRecorder() {
      const isNeeded = liveSession.isActive() || suggester.isMeasuring();
      if (!isNeeded && captureManager.getActiveCapture()) {
        await closeCapture();
      }
    },
  };
}
