import {useObservableValue} from '@hooks/useObservableValue';
import {useMonitoringController} from '@modules/monitoring/hooks/useMonitoringController';

/** True while the screen is focused and playback pauses a monitoring session. */
export function useIsListeningPaused(isFocused: boolean): boolean {
  const status = useObservableValue(
    useMonitoringController().status$,
    isFocused,
  );
  return isFocused && status.phase === 'paused' && status.reason === 'playback';
}
