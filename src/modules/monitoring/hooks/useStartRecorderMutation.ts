import {useMutation} from '@tanstack/react-query';
import type {StartResult} from '../types/MonitoringStatus';
import {useMonitoringController} from './useMonitoringController';

export type RecorderPurpose = 'session' | 'suggestion';

export function useStartRecorderMutation(
  onResult: (result: StartResult, purpose: RecorderPurpose) => void,
) {
  const controller = useMonitoringController();
  return useMutation({
    mutationFn: (purpose: RecorderPurpose) =>
      purpose === 'session'
        ? controller.start()
        : controller.suggestThreshold(),
    onSuccess: onResult,
  });
}
