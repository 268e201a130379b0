import {createDataView} from './adts';

const BOX_HEADER_BYTES = 8;

/** Reads the movie header. Throws if `file` is not a complete MP4 file. */
export function readMp4DurationMs(file: Uint8Array): number {
  findBox(file, 'mdat');
  const header = createDataView(findBox(findBox(file, 'moov'), 'mvhd'));
  const hasWideFields = header.getUint8(0) === 1;
  const timescale = header.getUint32(hasWideFields ? 20 : 12);
  const duration = header.getUint32(hasWideFields ? 28 : 16);
  return Math.round((duration / timescale) * 1000);
}

function findBox(container: Uint8Array, type: string): Uint8Array {
  const view = createDataView(container);
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= container.length) {
    const shortSize = view.getUint32(offset);
    // Size 1 means that a 64-bit size follows the type.
    const sizeBytes = shortSize === 1 ? view.getUint32(offset + 12) : shortSize;
    if (sizeBytes < BOX_HEADER_BYTES || offset + sizeBytes > container.length) {
      break;
    }
    const typeBytes = container.subarray(offset + 4, offset + BOX_HEADER_BYTES);
    if (String.fromCharCode(...typeBytes) === type) {
      return container.subarray(offset + BOX_HEADER_BYTES, offset + sizeBytes);
    }
    offset += sizeBytes;
  }
  throw new Error(`The file has no complete MP4 box of type ${type}`);
}
