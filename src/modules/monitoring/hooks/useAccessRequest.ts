import {useEffect, useEffectEvent} from 'react';
import {useMicrophoneStatus} from './useMicrophoneStatus';
import {useMonitoringController} from './useMonitoringController';
import {useRequestMicrophoneMutation} from './useRequestMicrophoneMutation';
import {useRequestNotificationsOnce} from './useRequestNotificationsOnce';

interface AccessRequest {
  phase: 'checking' | 'unanswered' | 'denied' | 'blocked';
  isPending: boolean;
  requestAccess(): void;
}

/**
 * Calls `onGranted` when the microphone is granted, in the dialog or in the
 * system settings, and the notification prompt has had any answer.
 */
export function useAccessRequest(onGranted: () => void): AccessRequest {
  const controller = useMonitoringController();
  const checkedStatus = useMicrophoneStatus();
  const {data: answer, isPending, mutate} = useRequestMicrophoneMutation();
  const requestNotificationsOnce = useRequestNotificationsOnce();
  const isGranted = checkedStatus === 'granted' || answer === 'granted';

  const finishRequest = useEffectEvent(async () => {
    await requestNotificationsOnce();
    if (controller.notice$.getValue()?.kind === 'permissionRevoked') {
      controller.dismissNotice();
    }
    onGranted();
  });
  useEffect(() => {
    if (isGranted) {
      finishRequest();
    }
  }, [isGranted]);

  function getPhase(): AccessRequest['phase'] {
    // Android reports 'blocked' only as an answer, and iOS also in a check.
    if (answer === 'blocked' || checkedStatus === 'blocked') {
      return 'blocked';
    }
    if (answer === 'denied') {
      return 'denied';
    }
    return checkedStatus === undefined ? 'checking' : 'unanswered';
  }

  return {
    phase: getPhase(),
    isPending: isPending || isGranted,
    requestAccess: () => mutate(),
  };
}
