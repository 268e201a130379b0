import {useCallback} from 'react';
import {z} from 'zod';
import {readRecord} from '@helpers/storage/readRecord';
import {writeRecord} from '@helpers/storage/writeRecord';
import {useCrashSink} from '@hooks/useCrashSink';
import {useNativeServices} from '@hooks/useNativeServices';

// Android reports the same status for a refusal and for no prompt so far.
const HAS_REQUESTED_KEY = 'hasRequestedNotifications';

/** Returns a function that prompts once per installation and never rejects. */
export function useRequestNotificationsOnce(): () => Promise<void> {
  const {permissions, stores} = useNativeServices();
  const crashSink = useCrashSink();

  return useCallback(async () => {
    try {
      if (
        !readRecord(stores.general, HAS_REQUESTED_KEY, z.boolean(), crashSink)
      ) {
        writeRecord(stores.general, HAS_REQUESTED_KEY, true);
        await permissions.requestNotifications();
      }
    } catch (error) {
      crashSink.report(error);
    }
  }, [crashSink, permissions, stores]);
}
