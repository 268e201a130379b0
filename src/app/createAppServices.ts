import type {QueryClient} from '@tanstack/react-query';
import type {i18n as I18n} from 'i18next';
import {runAndReport} from '@helpers/runAndReport';
import {
  createAudioFiles,
  type AudioFiles,
} from '@modules/clips/services/createAudioFiles';
import {
  createCrashQueue,
  type CrashQueue,
} from '@modules/crashReports/services/createCrashQueue';
import {startCrashDelivery} from '@modules/crashReports/services/startCrashDelivery';
import {
  createIncidentRepository,
  type IncidentRepository,
} from '@modules/incidents/services/createIncidentRepository';
import {
  createNoteDrafts,
  type NoteDrafts,
} from '@modules/incidents/services/createNoteDrafts';
import {
  createTagRepository,
  type TagRepository,
} from '@modules/incidents/services/createTagRepository';
import {
  INCIDENTS_QUERY_KEY,
  TAGS_QUERY_KEY,
} from '@modules/incidents/types/queryKeys';
import {createMonitoringController} from '@modules/monitoring/services/createMonitoringController';
import {
  createSessionRepository,
  type SessionRepository,
} from '@modules/monitoring/services/createSessionRepository';
import type {MonitoringController} from '@modules/monitoring/types/MonitoringController';
import {SESSIONS_QUERY_KEY} from '@modules/monitoring/types/queryKeys';
import {createPlaybackController} from '@modules/playback/services/createPlaybackController';
import type {PlaybackController} from '@modules/playback/types/PlaybackController';
import {
  createSettingsRepository,
  type SettingsRepository,
} from '@modules/settings/services/createSettingsRepository';
import type {NativeServices} from '@nativeModules/NativeServices';
import appConfig from '../../app.json';
import {createQueryClient} from './createQueryClient';
import {createSettingsI18n} from './createSettingsI18n';
import {ensureSchemaVersion} from './ensureSchemaVersion';

export interface AppServices {
  native: NativeServices;
  audioFiles: AudioFiles;
  crashSink: CrashQueue;
  i18n: I18n;
  incidentRepository: IncidentRepository;
  monitoringController: MonitoringController;
  noteDrafts: NoteDrafts;
  playbackController: PlaybackController;
  queryClient: QueryClient;
  sessionRepository: SessionRepository;
  settingsRepository: SettingsRepository;
  tagRepository: TagRepository;
  /** Resolves when the session and clips of a forced close are finished. */
  recoveryCompletion: Promise<void>;
}

/**
 * Builds the services once for each process and starts recovery. They live
 * outside React, because monitoring continues after the activity is destroyed.
 */
export function createAppServices(native: NativeServices): AppServices {
  const {appLifecycle, clock, stores} = native;
  const store = stores.general;

  const crashSink = createCrashQueue({
    ...native,
    store,
    appVersion: appConfig.version,
  });
  native.globalErrors.setListener(crashSink.report);
  runAndReport(crashSink, () => ensureSchemaVersion(store));

  const settingsRepository = createSettingsRepository(store, crashSink);
  const {settings$} = settingsRepository;
  settings$.subscribe(settings =>
    crashSink.setEnabled(settings.crashReporting),
  );
  startCrashDelivery({
    crashQueue: crashSink,
    networkStatus: native.networkStatus,
    crashReportUrl: appConfig.crashReportUrl,
  });

  const i18n = createSettingsI18n(settings$, native);
  const audioFiles = createAudioFiles(native.fileSystem);
  const incidentRepository = createIncidentRepository({
    stores,
    clock,
    crashSink,
  });
  const tagRepository = createTagRepository({
    store,
    incidentRepository,
    i18n,
    crashSink,
  });
  const noteDrafts = createNoteDrafts({native, incidentRepository, crashSink});
  const sessionRepository = createSessionRepository({stores, clock, crashSink});
  const monitoringController = createMonitoringController({
    native,
    audioFiles,
    incidentRepository,
    sessionRepository,
    settings$,
    i18n,
    crashSink,
  });
  const playbackController = createPlaybackController({
    native,
    audioFiles,
    monitoringController,
    crashSink,
  });
  const queryClient = createQueryClient({
    changesByQueryKey: {
      [INCIDENTS_QUERY_KEY]: incidentRepository.changes$,
      [SESSIONS_QUERY_KEY]: sessionRepository.changes$,
      [TAGS_QUERY_KEY]: tagRepository.changes$,
    },
    appLifecycle,
    crashSink,
  });

  return {
    native,
    audioFiles,
    crashSink,
    i18n,
    incidentRepository,
    monitoringController,
    noteDrafts,
    playbackController,
    queryClient,
    sessionRepository,
    settingsRepository,
    tagRepository,
    recoveryCompletion: monitoringController.recover(),
  };
}
