import {useEffect, useState} from 'react';
import {useCompleteOnboarding} from '@modules/monitoring/hooks/useCompleteOnboarding';
import {useMicrophoneStatus} from '@modules/monitoring/hooks/useMicrophoneStatus';
import {useSettingsRepository} from '@modules/settings/hooks/useSettingsRepository';

/** Returns undefined while the first launch waits for the microphone check. */
export function useInitialRouteName(): 'Tabs' | 'Permission' | undefined {
  const [isOnboardingComplete] = useState(
    useSettingsRepository().isOnboardingComplete,
  );
  const microphoneStatus = useMicrophoneStatus();
  const completeOnboarding = useCompleteOnboarding();
  const isGranted = microphoneStatus === 'granted';

  // A launch after access is revoked must then open Monitor, which explains it.
  useEffect(() => {
    if (isGranted && !isOnboardingComplete) {
      completeOnboarding();
    }
  }, [completeOnboarding, isGranted, isOnboardingComplete]);

  if (isOnboardingComplete || isGranted) {
    return 'Tabs';
  }
  return microphoneStatus === undefined ? undefined : 'Permission';
}
