import {assertNotAborted} from './assertNotAborted';

/** Reading this many records takes about 20 ms without a JIT. */
export const RECORDS_PER_TASK = 250;

/**
 * Returns the function that a long loop awaits after handling `recordCount`
 * records. It yields the JS thread to touches and level samples once for every
 * RECORDS_PER_TASK, and rejects if `signal` was aborted meanwhile. Android can
 * suspend timers in the background; the loop then continues in the foreground.
 */
export function createThreadYielder(
  signal?: AbortSignal,
): (recordCount: number) => Promise<void> {
  let taskRecordCount = 0;
  return async recordCount => {
    taskRecordCount += recordCount;
    if (taskRecordCount >= RECORDS_PER_TASK) {
      taskRecordCount = 0;
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      assertNotAborted(signal);
    }
  };
}
