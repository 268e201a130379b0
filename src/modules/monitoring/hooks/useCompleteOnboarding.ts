import {useCallback} from 'react';
import {runAndReport} from '@helpers/runAndReport';
import {useCrashSink} from '@hooks/useCrashSink';
import {useSettingsRepository} from '@modules/settings/hooks/useSettingsRepository';

/** After a failed write, the Permission screen appears again at the next launch. */
export function useCompleteOnboarding(): () => void {
  const settingsRepository = useSettingsRepository();
  const crashSink = useCrashSink();
  return useCallback(() => {
    runAndReport(crashSink, settingsRepository.completeOnboarding);
  }, [crashSink, settingsRepository]);
}
