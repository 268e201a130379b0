import {QueryClientProvider} from '@tanstack/react-query';
import type {PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {CrashSinkProvider} from '@hooks/useCrashSink';
import {NativeServicesProvider} from '@hooks/useNativeServices';
import {AudioFilesProvider} from '@modules/clips/hooks/useAudioFiles';
import {IncidentRepositoryProvider} from '@modules/incidents/hooks/useIncidentRepository';
import {NoteDraftsProvider} from '@modules/incidents/hooks/useNoteDrafts';
import {TagRepositoryProvider} from '@modules/incidents/hooks/useTagRepository';
import {MonitoringControllerProvider} from '@modules/monitoring/hooks/useMonitoringController';
import {SessionRepositoryProvider} from '@modules/monitoring/hooks/useSessionRepository';
import {PlaybackControllerProvider} from '@modules/playback/hooks/usePlaybackController';
import {SettingsRepositoryProvider} from '@modules/settings/hooks/useSettingsRepository';
import type {AppServices} from './createAppServices';

export function ServiceProviders({
  services,
  children,
}: PropsWithChildren<{services: AppServices}>) {
  return (
    <NativeServicesProvider value={services.native}>
      <CrashSinkProvider value={services.crashSink}>
        <I18nextProvider i18n={services.i18n}>
          <QueryClientProvider client={services.queryClient}>
            <SettingsRepositoryProvider value={services.settingsRepository}>
              <AudioFilesProvider value={services.audioFiles}>
                <IncidentRepositoryProvider value={services.incidentRepository}>
                  <TagRepositoryProvider value={services.tagRepository}>
                    <SessionRepositoryProvider
                      value={services.sessionRepository}>
                      <MonitoringControllerProvider
                        value={services.monitoringController}>
                        <PlaybackControllerProvider
                          value={services.playbackController}>
                          <NoteDraftsProvider value={services.noteDrafts}>
                            {children}
                          </NoteDraftsProvider>
                        </PlaybackControllerProvider>
                      </MonitoringControllerProvider>
                    </SessionRepositoryProvider>
                  </TagRepositoryProvider>
                </IncidentRepositoryProvider>
              </AudioFilesProvider>
            </SettingsRepositoryProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </CrashSinkProvider>
    </NativeServicesProvider>
  );
}
