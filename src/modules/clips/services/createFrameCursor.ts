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
   * Returns how far the audio had run ahead of the system clock at `timeMs`.
   * It is relative to the first readings, which cancels the write delay.
   */
  getAudioDriftMs(timeMs: number): number;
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
    getAudioDriftMs(timeMs) {
      if (readings.length === 0) {
        return 0;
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
      return (
        getLargestOffsetMs(nearbyReadings) - getLargestOffsetMs(initialReadings)
      );
    },
  };
}

function getLargestOffsetMs(readings: LengthReading[]): number {
  return Math.max(...readings.map(({audioMs, timeMs}) => audioMs - timeMs));
}
