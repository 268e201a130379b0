import type {Clock} from '@nativeModules/Clock';
import type {Unsubscribe} from '@nativeModules/Unsubscribe';

const TICK_INTERVAL_MS = 1000;
const TIMEOUT_TICK_COUNT = 6;

export interface StallWatchdog {
  start(): void;
  reset(): void;
  stop(): void;
}

/**
 * Calls `onStall` when reset() is not called for the timeout. It counts ticks,
 * so that a clock change or a blocked JS thread is not a stall.
 */
export function createStallWatchdog(
  clock: Clock,
  onStall: () => void,
): StallWatchdog {
  let tickCount = 0;
  let stopInterval: Unsubscribe | null = null;

  function handleTick() {
    tickCount += 1;
    if (tickCount >= TIMEOUT_TICK_COUNT) {
      onStall();
    }
  }

  return {
    start() {
      tickCount = 0;
      stopInterval ??= clock.startInterval(handleTick, TICK_INTERVAL_MS);
    },
    reset() {
      tickCount = 0;
    },
    stop() {
      stopInterval?.();
      stopInterval = null;
    },
  };
}
