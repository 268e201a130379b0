import type {i18n as I18n} from 'i18next';
import {BehaviorSubject, filter} from 'rxjs';
import {createTaskQueue} from '@helpers/createTaskQueue';
import {observeForegroundReturns} from '@helpers/observeForegroundReturns';
import type {ValueObservable} from '@helpers/ValueObservable';
import type {AudioFiles} from '@modules/clips/services/createAudioFiles';
import type {IncidentRepository} from '@modules/incidents/services/createIncidentRepository';
import type {Settings} from '@modules/settings/types/Settings';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {NativeServices} from '@nativeModules/NativeServices';
import type {MonitoringController} from '../types/MonitoringController';
import type {MonitoringNotice} from '../types/MonitoringStatus';
import {createCaptureManager} from './createCaptureManager';
import {createClipQueue, type ExtractionTrigger} from './createClipQueue';
import {createLiveSession} from './createLiveSession';
import {createMonitoringCommands} from './createMonitoringCommands';
import {createSampleProcessor} from './createSampleProcessor';
import {createServiceNotifier} from './createServiceNotifier';
import {
  createSessionJournal,
  type SessionJournal,
} from './createSessionJournal';
import type {SessionRepository} from './createSessionRepository';
import {createStorageWatcher} from './createStorageWatcher';
import {createThresholdSuggester} from './createThresholdSuggester';

interface Dependencies {
  native: NativeServices;
  audioFiles: AudioFiles;
  incidentRepository: IncidentRepository;
  sessionRepository: SessionRepository;
  settings$: ValueObservable<Settings>;
  i18n: I18n;
  crashSink: CrashSink;
}

/** Connects the parts of monitoring to each other and to the device's events. */
export function createMonitoringController(
  dependencies: Dependencies,
): MonitoringController {
  const {native, audioFiles, settings$, crashSink} = dependencies;
  const getSettings = () => settings$.getValue();
  const notice$ = new BehaviorSubject<MonitoringNotice | null>(null);
  const captureManager = createCaptureManager(audioFiles, native, crashSink);
  const storageWatcher = createStorageWatcher(native.fileSystem, crashSink);
  const suggester = createThresholdSuggester();
  const clipQueue = createClipQueue({
    ...dependencies,
    captureManager,
    isCaptureReferenced: captureId => journal.referencesCapture(captureId),
  });
  const journal: SessionJournal = createSessionJournal({
    ...dependencies,
    clipQueue,
    onWriteResult(isEverythingSaved) {
      const isNoticeShown = notice$.value?.kind === 'saveFailed';
      if (isEverythingSaved === isNoticeShown) {
        notice$.next(isEverythingSaved ? null : {kind: 'saveFailed'});
      }
    },
  });
  const liveSession = createLiveSession({
    clock: native.clock,
    journal,
    getSettings,
  });
  const notifier = createServiceNotifier({
    ...dependencies,
    status$: liveSession.status$,
  });
  const parts = {
    native,
    captureManager,
    clipQueue,
    liveSession,
    storageWatcher,
    suggester,
    crashSink,
  };
  const commands = createMonitoringCommands({
    ...parts,
    journal,
    notifier,
    setNotice: notice => notice$.next(notice),
  });

  const enqueue = createTaskQueue();
  const runCommand = (command: () => Promise<void>) =>
    enqueue(command).catch(crashSink.report);

  /** Runs outside the command queue, so that a long clip does not delay Start. */
  async function finishClips(trigger: ExtractionTrigger) {
    await clipQueue.processClips(trigger);
    await storageWatcher.refresh();
  }

  async function stop() {
    await runCommand(() => commands.stopSession('user'));
    await finishClips('stop');
  }

  native.recorder.onLevel(
    createSampleProcessor({
      ...parts,
      getSettings,
      requestRotation: capture =>
        runCommand(() => commands.rotateCapture(capture)),
    }),
  );
  native.recorder.onInterrupted(() => {
    const capture = captureManager.getActiveCapture();
    if (capture) {
      runCommand(() => commands.handleInterruption(capture));
    }
  });
  native.foregroundService.onStopRequested(stop);
  observeForegroundReturns(native.appLifecycle).subscribe(() => {
    journal.retryFailedWrites();
    runCommand(commands.verifyAccess).then(() => finishClips('progress'));
  });
  // Deleting audio frees space.
  dependencies.incidentRepository.changes$.subscribe(storageWatcher.refresh);
  suggester.suggestion$
    .pipe(filter(({phase}) => phase !== 'measuring'))
    .subscribe(() => runCommand(commands.releaseRecorder));

  return {
    status$: liveSession.status$,
    reading$: liveSession.reading$,
    notice$,
    storageStatus$: storageWatcher.status$,
    suggestion$: suggester.suggestion$,
    async recover() {
      await runCommand(commands.recoverSessions);
      await finishClips('launch');
    },
    start: () => enqueue(commands.startSession),
    stop,
    dismissNotice: () => notice$.next(null),
    setPlaybackActive: liveSession.setPlaybackActive,
    suggestThreshold: () => enqueue(commands.startMeasurement),
    dismissSuggestion: suggester.dismiss,
  };
}
