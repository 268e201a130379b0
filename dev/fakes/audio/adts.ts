/* eslint-disable no-bitwise -- ADTS fields are not byte-aligned. */

import {SAMPLE_RATE_HZ} from '@modules/clips/helpers/parseAdtsFrames';

export const ADTS_HEADER_BYTES = 7;

/** The recorder's format. bitexact omits the encoder's name from the frames. */
export const FFMPEG_ADTS_ARGUMENTS =
  `-ac 1 -ar ${SAMPLE_RATE_HZ} -c:a aac -aac_coder fast -b:a 64k -flags +bitexact -f adts`.split(
    ' ',
  );

/** frame_length is the 13 bits that end 5 bits before the end of byte 5. */
const FRAME_LENGTH_BYTE_OFFSET = 2;
const FRAME_LENGTH_SHIFT = 5;
const FRAME_LENGTH_MASK = 0x1fff << FRAME_LENGTH_SHIFT;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/**
 * `stream` holds whole frames, and the results are views of it. This does not
 * use parseAdtsFrames, so that a fault in that parser cannot shape its own input.
 */
export function splitAdtsFrames(stream: Uint8Array): Uint8Array[] {
  const view = createDataView(stream);
  const frames: Uint8Array[] = [];
  for (let offset = 0; offset < stream.length;) {
    const word = view.getUint32(offset + FRAME_LENGTH_BYTE_OFFSET);
    const frameBytes = (word & FRAME_LENGTH_MASK) >>> FRAME_LENGTH_SHIFT;
    frames.push(stream.subarray(offset, offset + frameBytes));
    offset += frameBytes;
  }
  return frames;
}

/** Returns a copy of `frame` with `prefix` at the start of its payload. */
export function prefixPayload(frame: Uint8Array, prefix: number[]): Uint8Array {
  const result = new Uint8Array(frame.length + prefix.length);
  result.set(frame.subarray(0, ADTS_HEADER_BYTES));
  result.set(prefix, ADTS_HEADER_BYTES);
  result.set(
    frame.subarray(ADTS_HEADER_BYTES),
    ADTS_HEADER_BYTES + prefix.length,
  );
  const view = createDataView(result);
  const otherBits =
    view.getUint32(FRAME_LENGTH_BYTE_OFFSET) & ~FRAME_LENGTH_MASK;
  view.setUint32(
    FRAME_LENGTH_BYTE_OFFSET,
    otherBits | (result.length << FRAME_LENGTH_SHIFT),
  );
  return result;
}

const GAIN_STEP_DB = 1.505;

/**
 * Returns a louder or quieter copy of a mono frame without decoding it. The
 * payload starts with 7 bits of element header, then the 8-bit global_gain.
 */
export function applyGain(frame: Uint8Array, gainDb: number): Uint8Array {
  const result = frame.slice();
  const view = createDataView(result);
  const stepCount = Math.round(gainDb / GAIN_STEP_DB);
  view.setUint16(
    ADTS_HEADER_BYTES,
    view.getUint16(ADTS_HEADER_BYTES) + (stepCount << 1),
  );
  return result;
}
