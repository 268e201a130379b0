import type {Clock} from '@nativeModules/Clock';
import type {Unsubscribe} from '@nativeModules/Unsubscribe';
import type {FakeProcess} from './createFakeProcess';
import {flushPromises} from './flushPromises';

/** The part of the clock that outlives a process. */
export interface SimulatedTime {
  /** Monotonic. */
  elapsedMs: number;
  /** The wall clock reads originMs + elapsedMs. */
  originMs: number;
}

export interface FakeClock extends Clock {
  /**
   * Passes time and fires the intervals that fall due. A running capture
   * receives no audio meanwhile: use recorder.emitLevel for that.
   */
  advance(durationMs: number): Promise<void>;
  /** Passes time and fires nothing. Overdue intervals fire once, later. */
  skip(durationMs: number): void;
  /** Moves the wall clock by `offsetMs`. No time passes. */
  jump(offsetMs: number): void;
  /** Models JS timers behind a locked screen. */
  setTimersSuspended(isSuspended: boolean): void;
  getElapsedMs(): number;
  /** For other fakes: an interval that suspension does not affect. */
  startNativeInterval(callback: () => void, intervalMs: number): Unsubscribe;
}

interface Interval {
  callback: () => void;
  intervalMs: number;
  dueMs: number;
  isNative: boolean;
}

export function createFakeClock(
  time: SimulatedTime,
  appProcess: FakeProcess,
): FakeClock {
  const intervals = new Set<Interval>();
  let areTimersSuspended = false;

  function addInterval(
    callback: () => void,
    intervalMs: number,
    isNative: boolean,
  ): Unsubscribe {
    if (!(intervalMs > 0)) {
      throw new RangeError(`intervalMs (${intervalMs}) must be positive`);
    }
    const dueMs = time.elapsedMs + intervalMs;
    const interval = {callback, intervalMs, dueMs, isNative};
    intervals.add(interval);
    return () => {
      intervals.delete(interval);
    };
  }

  function findDueInterval(endMs: number): Interval | undefined {
    let earliest: Interval | undefined;
    intervals.forEach(interval => {
      const canFire = interval.isNative || !areTimersSuspended;
      const isEarliest = !earliest || interval.dueMs < earliest.dueMs;
      if (canFire && isEarliest && interval.dueMs <= endMs) {
        earliest = interval;
      }
    });
    return appProcess.isAlive() ? earliest : undefined;
  }

  function moveTo(elapsedMs: number) {
    time.elapsedMs = Math.max(time.elapsedMs, elapsedMs);
  }

  return {
    getNowMs: () => time.originMs + time.elapsedMs,
    getElapsedMs: () => time.elapsedMs,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    startInterval: (callback, intervalMs) =>
      addInterval(callback, intervalMs, false),
    startNativeInterval: (callback, intervalMs) =>
      addInterval(callback, intervalMs, true),
    async advance(durationMs) {
      const endMs = time.elapsedMs + durationMs;
      let interval = findDueInterval(endMs);
      while (interval) {
        moveTo(interval.dueMs);
        interval.dueMs = time.elapsedMs + interval.intervalMs;
        interval.callback();
        await flushPromises();
        interval = findDueInterval(endMs);
      }
      moveTo(endMs);
    },
    skip(durationMs) {
      time.elapsedMs += durationMs;
    },
    jump(offsetMs) {
      time.originMs += offsetMs;
    },
    setTimersSuspended(isSuspended) {
      areTimersSuspended = isSuspended;
    },
  };
}
