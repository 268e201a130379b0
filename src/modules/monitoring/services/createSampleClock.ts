import {clamp} from '@helpers/clamp';
import {SAMPLE_INTERVAL_MS} from '@nativeModules/Recorder';
import type {TimeInterval} from '../types/TimeInterval';

/** The microphone's start-up transient ends before this position. */
const WARM_UP_MS = 500;
/** Bounds the initial anchor when the first samples arrive late. */
const MAX_START_LATENCY_MS = 900;
/** A late sample does not stand for all of the time since the previous one. */
const MAX_SAMPLE_DURATION_MS = 2 * SAMPLE_INTERVAL_MS;
/** A larger difference between sample time and the system clock is a jump. */
const MAX_CLOCK_ERROR_MS = 1000;
const WINDOW_MS = 1000;
const MIN_WINDOW_SAMPLE_COUNT = 10;
const MAX_SLEW_PER_WINDOW_MS = 5;

export interface ClockCorrection {
  kind: 'slew' | 'jump';
  offsetMs: number;
}

/** Turns the positions of one capture's samples into Unix time. */
export interface SampleClock {
  /** Returns the Unix time of position 0. */
  getAnchorMs(): number;
  /** Returns the interval that the sample measured, or null during the warm-up and for a repeated position. */
  timeSample(positionMs: number, nowMs: number): TimeInterval | null;
  /** Returns the anchor's error about once a second, and null in between. */
  takeCorrection(nowMs: number): ClockCorrection | null;
  applyCorrection(correction: ClockCorrection): void;
}

/**
 * A sample can arrive late but never early. The smallest lag in a window is
 * therefore the anchor's error, also when the JS thread was blocked.
 */
export function createSampleClock(startRequestedMs: number): SampleClock {
  let anchorMs = startRequestedMs + MAX_START_LATENCY_MS;
  let isWarmingUp = true;
  let previousEndMs = -Infinity;
  let windowStartMs = startRequestedMs;
  let windowSampleCount = 0;
  let smallestLagMs = Infinity;

  return {
    getAnchorMs: () => anchorMs,
    timeSample(rawPositionMs, nowMs) {
      const positionMs = Math.round(rawPositionMs);
      if (isWarmingUp) {
        anchorMs = Math.min(anchorMs, nowMs - positionMs);
        // A negative position means that the system clock was set back.
        isWarmingUp = Math.abs(positionMs) < WARM_UP_MS;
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
      windowStartMs = nowMs;
      windowSampleCount = 0;
      smallestLagMs = Infinity;
      if (Math.abs(errorMs) > MAX_CLOCK_ERROR_MS) {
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
