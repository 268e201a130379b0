/* eslint-disable no-bitwise -- ADTS header fields are not byte-aligned. */

export const SAMPLE_RATE_HZ = 22_050;
export const FRAME_DURATION_MS = (1024 / SAMPLE_RATE_HZ) * 1000;

const HEADER_BYTE_COUNT = 7;
/** The sampling_frequency_index of SAMPLE_RATE_HZ. */
const SAMPLE_RATE_INDEX = 7;

export interface AdtsFrame {
  startOffset: number;
  endOffset: number;
}

export interface ParsedFrames {
  frames: AdtsFrame[];
  /** Where the next read must start. A truncated final frame is not consumed. */
  consumedByteCount: number;
}

/**
 * Finds the complete frames in `binary`, which has one character for each byte.
 * It reads only headers, and skips bytes that do not start a frame.
 */
export function parseAdtsFrames(binary: string): ParsedFrames {
  const frames: AdtsFrame[] = [];
  let offset = 0;
  while (offset + HEADER_BYTE_COUNT <= binary.length) {
    const frameByteCount = readFrameByteCount(binary, offset);
    if (frameByteCount <= HEADER_BYTE_COUNT) {
      offset += 1;
    } else if (offset + frameByteCount <= binary.length) {
      frames.push({startOffset: offset, endOffset: offset + frameByteCount});
      offset += frameByteCount;
    } else {
      break;
    }
  }
  return {frames, consumedByteCount: offset};
}

/** Returns 0 if no header starts at `offset`. */
function readFrameByteCount(binary: string, offset: number): number {
  const isHeader =
    binary.charCodeAt(offset) === 0xff &&
    (binary.charCodeAt(offset + 1) & 0xf6) === 0xf0 &&
    ((binary.charCodeAt(offset + 2) >> 2) & 0x0f) === SAMPLE_RATE_INDEX;
  if (!isHeader) {
    return 0;
  }
  return (
    ((binary.charCodeAt(offset + 3) & 0x03) << 11) |
    (binary.charCodeAt(offset + 4) << 3) |
    (binary.charCodeAt(offset + 5) >> 5)
  );
}
