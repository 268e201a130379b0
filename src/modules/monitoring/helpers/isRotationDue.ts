import {MEGABYTE} from '@modules/clips/helpers/storageLimits';
import type {DeviceInfo} from '@nativeModules/DeviceInfo';

const MIN_QUIET_MS = 10_000;
/**
 * The restart fails on iOS if the screen locks meanwhile. That is likely just
 * after the app opens, and at the auto-lock times of 30 s and 60 s.
 */
const MIN_FOREGROUND_SECONDS = 45;
const MAX_FOREGROUND_DURATION_MS = 10 * 60_000;
const MAX_CAPTURE_BYTES = 1000 * MEGABYTE;
const MAX_STALLED_READING_COUNT = 30;
const LOW_SPACE = {freeBytes: 60 * MEGABYTE, captureBytes: 5 * MEGABYTE};
const CRITICAL_SPACE = {freeBytes: 10 * MEGABYTE, captureBytes: MEGABYTE};

export interface RotationConditions {
  platform: DeviceInfo['platform'];
  /** The time since the app entered the foreground, or 0 in the background. */
  foregroundSeconds: number;
  captureDurationMs: number;
  captureBytes: number;
  stalledReadingCount: number;
  freeBytes: number;
  /** The time since the last loud sample, or 0 during an incident. */
  quietMs: number;
}

/** Decides whether to replace the capture, which costs about 1 s of listening. */
export function isRotationDue(conditions: RotationConditions): boolean {
  const {platform, captureDurationMs, captureBytes} = conditions;
  const isStableForeground =
    conditions.foregroundSeconds >= MIN_FOREGROUND_SECONDS;
  if (isShortOfSpace(conditions, CRITICAL_SPACE)) {
    return true;
  }
  // iOS cannot start a recording in the background.
  if (platform === 'ios' && !isStableForeground) {
    return false;
  }
  if (conditions.stalledReadingCount >= MAX_STALLED_READING_COUNT) {
    return true;
  }
  return (
    conditions.quietMs >= MIN_QUIET_MS &&
    ((isStableForeground && captureDurationMs > MAX_FOREGROUND_DURATION_MS) ||
      captureBytes >= MAX_CAPTURE_BYTES ||
      isShortOfSpace(conditions, LOW_SPACE))
  );
}

function isShortOfSpace(
  {freeBytes, captureBytes}: RotationConditions,
  limits: typeof LOW_SPACE,
): boolean {
  return freeBytes < limits.freeBytes && captureBytes > limits.captureBytes;
}
