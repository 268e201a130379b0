import {useTranslation} from 'react-i18next';
import {useCrashSink} from '@hooks/useCrashSink';
import {useNativeServices} from '@hooks/useNativeServices';
import {useAudioFiles} from '@modules/clips/hooks/useAudioFiles';
import {useIncidentRepository} from '@modules/incidents/hooks/useIncidentRepository';
import {useTagRepository} from '@modules/incidents/hooks/useTagRepository';
import {useMonitoringController} from '@modules/monitoring/hooks/useMonitoringController';
import {useSessionRepository} from '@modules/monitoring/hooks/useSessionRepository';
import {useSettingsRepository} from '@modules/settings/hooks/useSettingsRepository';
import type {ExportDependencies} from '../types/ExportDependencies';

export function useExportDependencies(): ExportDependencies {
  return {
    native: useNativeServices(),
    audioFiles: useAudioFiles(),
    crashSink: useCrashSink(),
    i18n: useTranslation().i18n,
    incidentRepository: useIncidentRepository(),
    monitoringController: useMonitoringController(),
    sessionRepository: useSessionRepository(),
    settingsRepository: useSettingsRepository(),
    tagRepository: useTagRepository(),
  };
}
