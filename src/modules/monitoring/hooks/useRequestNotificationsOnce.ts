import {useCallback} from 'react';
import {useCrashSink} from '@hooks/useCrashSink';
import {useNativeServices} from '@hooks/useNativeServices';
import {useSettingsRepository} from '@modules/settings/hooks/useSettingsRepository';

/** Returns a function that prompts once per installation and never rejects. */
export function useRequestNotificationsOnce(): () => Promise<void> {
  const {permissions} = useNativeServices();
  const settingsRepository = useSettingsRepository();
  const crashSink = useCrashSink();

  return useCallback(async () => {
    try {
      if (!settingsRepository.hasRequestedNotifications()) {
        settingsRepository.markNotificationsRequested();
        await permissions.requestNotifications();
      }
    } catch (error) {
      crashSink.report(error);
    }
  }, [crashSink, permissions, settingsRepository]);
}
