import {appendBounded} from '@helpers/appendBounded';
import {findTailIndex} from '@helpers/findTailIndex';
import type {Clock} from '@nativeModules/Clock';
import type {FileSystem} from '@nativeModules/FileSystem';
import {FRAME_DURATION_MS} from '../helpers/parseAdtsFrames';
import type {FrameLocation} from '../types/ClipRange';
import {readAdtsChunk} from './readAdtsChunk';

/** At one reading a second, this covers more than the longest clip. */
const RETAINED_READING_COUNT = 2000;
/** The encoder's write delay varies, so the least delayed of a few is used. */
const COMPARED_READING_COUNT = 3;
/** A file size that takes longer to arrive cannot be assigned to a time. */
const MAX_READING_LATENCY_MS = 1000;
/** A write delay outside this range comes from a clock change or a dropout. */
const MIN_WRITE_DELAY_MS = -200;
const MAX_WRITE_DELAY_MS = 1500;

/** How much audio the file held at timeMs. */
interface LengthReading {
  timeMs: number;
  audioMs: number;
}

/** Follows a growing ADTS file, so that a clip is found without scanning it. */
export interface FrameCursor {
  /** Parses the new frame headers. Does nothing while a call is in progress. */
  advance(): Promise<void>;
  getLocation(): FrameLocation;
  /** The number of consecutive readings at which the file had not grown. */
  getStalledReadingCount(): number;
  /** Returns a known frame location at or before `frameIndex`. */
  findSeekLocation(frameIndex: number): FrameLocation;
  /**
   * Returns the position in the audio of the sound at system time `timeMs`. The
   * two clocks drift apart, so it follows the readings near that time.
   */
  findAudioMs(timeMs: number, captureStartMs: number): number;
}

interface Dependencies {
  clock: Clock;
  fileSystem: FileSystem;
}

export function createFrameCursor(
  path: string,
  {clock, fileSystem}: Dependencies,
): FrameCursor {
  const fileStart: FrameLocation = {frameIndex: 0, byteOffset: 0};
  const locations: FrameLocation[] = [];
  const readings: LengthReading[] = [];
  const initialReadings: LengthReading[] = [];
  let location = fileStart;
  let stalledReadingCount = 0;
  let isAdvancing = false;

  async function readNewFrames() {
    const requestTimeMs = clock.getNowMs();
    const sizeBytes = await fileSystem.getFileSizeBytes(path);
    const timeMs = clock.getNowMs();
    const previousLocation = location;
    while (location.byteOffset < sizeBytes) {
      const chunk = await readAdtsChunk(
        fileSystem,
        path,
        location.byteOffset,
        sizeBytes,
      );
      if (!chunk) {
        break;
      }
      location = {
        frameIndex: location.frameIndex + chunk.frames.length,
        byteOffset: location.byteOffset + chunk.consumedByteCount,
      };
      appendBounded(locations, location, RETAINED_READING_COUNT);
    }
    if (location === previousLocation) {
      stalledReadingCount += 1;
      return;
    }
    stalledReadingCount = 0;
    if (Math.abs(timeMs - requestTimeMs) <= MAX_READING_LATENCY_MS) {
      addReading({timeMs, audioMs: location.frameIndex * FRAME_DURATION_MS});
    }
  }

  function addReading(reading: LengthReading) {
    // Drops the readings that a clock change has moved into the future.
    readings.length = findTailIndex(
      readings,
      ({timeMs}) => timeMs > reading.timeMs,
    );
    appendBounded(readings, reading, RETAINED_READING_COUNT);
    if (initialReadings.length < COMPARED_READING_COUNT) {
      initialReadings.push(reading);
    }
  }

  return {
    async advance() {
      if (isAdvancing) {
        return;
      }
      isAdvancing = true;
      try {
        await readNewFrames();
      } finally {
        isAdvancing = false;
      }
    },
    getLocation: () => location,
    getStalledReadingCount: () => stalledReadingCount,
    findSeekLocation(frameIndex) {
      const tailIndex = findTailIndex(
        locations,
        other => other.frameIndex > frameIndex,
      );
      return locations[tailIndex - 1] ?? fileStart;
    },
    findAudioMs(timeMs, captureStartMs) {
      if (readings.length === 0) {
        return timeMs - captureStartMs;
      }
      // Later readings are preferred, because they include a preceding dropout.
      const tailIndex = findTailIndex(
        readings,
        reading => reading.timeMs >= timeMs,
      );
      const startIndex = Math.min(tailIndex, readings.length - 1);
      const nearbyReadings = readings.slice(
        startIndex,
        startIndex + COMPARED_READING_COUNT,
      );
      const offsetMs = Math.max(
        ...nearbyReadings.map(reading => reading.audioMs - reading.timeMs),
      );
      return (
        timeMs +
        offsetMs +
        estimateWriteDelayMs(initialReadings, captureStartMs)
      );
    },
  };
}

/** The clocks have not drifted yet at the first readings, so their lag is the delay. */
function estimateWriteDelayMs(
  initialReadings: LengthReading[],
  captureStartMs: number,
): number {
  const delaysMs = initialReadings
    .map(({timeMs, audioMs}) => timeMs - captureStartMs - audioMs)
    .filter(
      delayMs => delayMs >= MIN_WRITE_DELAY_MS && delayMs <= MAX_WRITE_DELAY_MS,
    );
  return delaysMs.length > 0 ? Math.min(...delaysMs) : 0;
}
