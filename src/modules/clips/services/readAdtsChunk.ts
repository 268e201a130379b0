import type {FileSystem} from '@nativeModules/FileSystem';
import {parseAdtsFrames, type ParsedFrames} from '../helpers/parseAdtsFrames';

/** About 8 s of audio. Each read yields the JS thread. */
const CHUNK_BYTE_COUNT = 64 * 1024;

export interface AdtsChunk extends ParsedFrames {
  /** The bytes to which the frames' offsets refer. */
  base64: string;
}

/** Returns null when no complete frame is left between the two offsets. */
export async function readAdtsChunk(
  fileSystem: FileSystem,
  path: string,
  startOffset: number,
  endOffset: number,
): Promise<AdtsChunk | null> {
  const byteCount = Math.min(endOffset - startOffset, CHUNK_BYTE_COUNT);
  if (byteCount <= 0) {
    return null;
  }
  const base64 = await fileSystem.readBase64(path, startOffset, byteCount);
  const {frames, consumedByteCount} = parseAdtsFrames(atob(base64));
  return consumedByteCount > 0 ? {base64, frames, consumedByteCount} : null;
}
