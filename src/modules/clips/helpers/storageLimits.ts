export const MEGABYTE = 1_000_000;

/** Below this, the app warns. */
const LOW_STORAGE_BYTES = 200 * MEGABYTE;
/** Below this, incidents are saved without audio. */
export const FULL_STORAGE_BYTES = 50 * MEGABYTE;
/** 64 kbps of AAC plus the ADTS headers. */
const CAPTURE_BYTES_PER_HOUR = 29.4 * MEGABYTE;
const FULL_NIGHT_HOUR_COUNT = 12;

export type StorageStatus =
  | {level: 'sufficient'}
  /** `hourCount` is the number of whole hours of capture that fit. */
  | {level: 'limited' | 'low'; freeBytes: number; hourCount: number}
  | {level: 'full'};

export function getStorageStatus(freeBytes: number): StorageStatus {
  if (freeBytes < FULL_STORAGE_BYTES) {
    return {level: 'full'};
  }
  const hourCount = Math.floor(
    (freeBytes - FULL_STORAGE_BYTES) / CAPTURE_BYTES_PER_HOUR,
  );
  if (hourCount >= FULL_NIGHT_HOUR_COUNT) {
    return {level: 'sufficient'};
  }
  const level = freeBytes < LOW_STORAGE_BYTES ? 'low' : 'limited';
  return {level, freeBytes, hourCount};
}
