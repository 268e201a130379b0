import type {i18n as I18n} from 'i18next';
import type {AudioFiles} from '@modules/clips/services/createAudioFiles';
import type {IncidentRepository} from '@modules/incidents/services/createIncidentRepository';
import type {TagRepository} from '@modules/incidents/services/createTagRepository';
import type {SessionRepository} from '@modules/monitoring/services/createSessionRepository';
import type {MonitoringController} from '@modules/monitoring/types/MonitoringController';
import type {SettingsRepository} from '@modules/settings/services/createSettingsRepository';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {NativeServices} from '@nativeModules/NativeServices';

/** AppServices satisfies this interface. */
export interface ExportDependencies {
  native: NativeServices;
  audioFiles: AudioFiles;
  crashSink: CrashSink;
  i18n: I18n;
  incidentRepository: IncidentRepository;
  monitoringController: MonitoringController;
  sessionRepository: SessionRepository;
  settingsRepository: SettingsRepository;
  tagRepository: TagRepository;
}
