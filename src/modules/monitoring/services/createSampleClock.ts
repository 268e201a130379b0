import {clamp} from '@helpers/clamp';
import {SAMPLE_INTERVAL_MS} from '@nativeModules/Recorder';
import type {TimeInterval} from '../types/TimeInterval';

/** The microphone's start-up transient ends before this position. */
const WARM_UP_MS = 500;
/** Samples that arrive closer together can all be late, so the warm-up continues. */
const MIN_WARM_UP_ARRIVAL_SPAN_MS = 300;
/** A late sample does not stand for all of the time since the previous one. */
const MAX_SAMPLE_DURATION_MS = 2 * SAMPLE_INTERVAL_MS;
/** A larger difference between sample time and the system clock is a jump. */
const MAX_CLOCK_ERROR_MS = 1000;
/** The lag of queued samples falls by more than this within one window. */
const MAX_STEADY_LAG_RANGE_MS = 500;
const WINDOW_MS = 1000;
const MIN_WINDOW_SAMPLE_COUNT = 10;
const MAX_SLEW_PER_WINDOW_MS = 5;

export interface ClockCorrection {
  kind: 'slew' | 'jump';
  offsetMs: number;
}

/** Turns the positions of one capture's samples into Unix time. */
export interface SampleClock {
  /** Returns the Unix time of position 0. Needs at least one sample. */
  getAnchorMs(): number;
  /** Returns the interval that the sample measured, or null during the warm-up and for a repeated position. */
  timeSample(positionMs: number, nowMs: number): TimeInterval | null;
  /** Returns the anchor's error about once a second, and null in between. */
  takeCorrection(nowMs: number): ClockCorrection | null;
  applyCorrection(correction: ClockCorrection): void;
}

/**
 * A sample can arrive late but never early. The smallest lag in a window is
 * therefore the anchor's error, unless all of its samples were queued behind a
 * blocked JS thread.
 */
export function createSampleClock(): SampleClock {
  let anchorMs = Infinity;
  let isWarmingUp = true;
  let firstArrivalMs: number | null = null;
  let previousEndMs = -Infinity;
  let windowStartMs = -Infinity;
  let windowSampleCount = 0;
  let smallestLagMs = Infinity;
  let largestLagMs = -Infinity;

  return {
    getAnchorMs: () => anchorMs,
    timeSample(rawPositionMs, nowMs) {
      const positionMs = Math.round(rawPositionMs);
      if (isWarmingUp) {
        anchorMs = Math.min(anchorMs, nowMs - positionMs);
        firstArrivalMs ??= nowMs;
        // A negative value means that the system clock was set back.
        isWarmingUp =
          Math.abs(positionMs) < WARM_UP_MS ||
          Math.abs(nowMs - firstArrivalMs) < MIN_WARM_UP_ARRIVAL_SPAN_MS;
        previousEndMs = anchorMs + positionMs;
        return null;
      }
      const endMs = anchorMs + positionMs;
      const stepMs = endMs - previousEndMs;
      if (stepMs === 0) {
        return null;
      }
      const isContiguous = stepMs > 0 && stepMs <= MAX_SAMPLE_DURATION_MS;
      previousEndMs = endMs;
      smallestLagMs = Math.min(smallestLagMs, nowMs - endMs);
      largestLagMs = Math.max(largestLagMs, nowMs - endMs);
      windowSampleCount += 1;
      return {
        startMs: endMs - (isContiguous ? stepMs : SAMPLE_INTERVAL_MS),
        endMs,
      };
    },
    takeCorrection(nowMs) {
      if (
        windowSampleCount < MIN_WINDOW_SAMPLE_COUNT ||
        Math.abs(nowMs - windowStartMs) < WINDOW_MS
      ) {
        return null;
      }
      const errorMs = smallestLagMs;
      const isSteady = largestLagMs - smallestLagMs <= MAX_STEADY_LAG_RANGE_MS;
      windowStartMs = nowMs;
      windowSampleCount = 0;
      smallestLagMs = Infinity;
      largestLagMs = -Infinity;
      if (
        errorMs < -MAX_CLOCK_ERROR_MS ||
        (errorMs > MAX_CLOCK_ERROR_MS && isSteady)
      ) {
        return {kind: 'jump', offsetMs: errorMs};
      }
      const offsetMs = clamp(
        errorMs,
        -MAX_SLEW_PER_WINDOW_MS,
        MAX_SLEW_PER_WINDOW_MS,
      );
      return {kind: 'slew', offsetMs};
    },
    applyCorrection({offsetMs}) {
      anchorMs += offsetMs;
    },
  };
}
