import {useEffect, useState} from 'react';
import {startWith, switchMap} from 'rxjs';
import {observeForegroundReturns} from '@helpers/observeForegroundReturns';
import {useCrashSink} from '@hooks/useCrashSink';
import {useNativeServices} from '@hooks/useNativeServices';
import type {PermissionStatus} from '@nativeModules/Permissions';

/**
 * Checks at mount and at each return to the foreground, because access changes
 * in the system settings. Returns undefined until the first check resolves.
 */
export function useMicrophoneStatus(): PermissionStatus | undefined {
  const {appLifecycle, permissions} = useNativeServices();
  const crashSink = useCrashSink();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    async function checkStatus(): Promise<PermissionStatus> {
      try {
        return await permissions.checkMicrophone();
      } catch (error) {
        crashSink.report(error);
        return 'denied';
      }
    }

    const subscription = observeForegroundReturns(appLifecycle)
      .pipe(startWith(true), switchMap(checkStatus))
      .subscribe(setStatus);
    return () => subscription.unsubscribe();
  }, [appLifecycle, crashSink, permissions]);

  return status;
}
