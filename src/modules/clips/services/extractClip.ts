import {fromByteArray, toByteArray} from 'base64-js';
import type {FileSystem} from '@nativeModules/FileSystem';
import {FRAME_DURATION_MS} from '../helpers/parseAdtsFrames';
import type {ClipRange} from '../types/ClipRange';
import type {AudioFiles} from './createAudioFiles';
import {createM4aWriter, type M4aWriter} from './createM4aWriter';
import {readAdtsChunk} from './readAdtsChunk';

const WRITE_CHUNK_BYTE_COUNT = 96 * 1024;

export interface ExtractedClip {
  audioUri: string;
  preRollMs: number;
  clipDurationMs: number;
}

interface Dependencies {
  audioFiles: AudioFiles;
  fileSystem: FileSystem;
}

/** Copies `range` of its capture to the incident's .m4a file. Safe to repeat. */
export async function extractClip(
  incidentId: string,
  range: ClipRange,
  {audioFiles, fileSystem}: Dependencies,
): Promise<ExtractedClip> {
  const writer = await createM4aWriter();
  const capturePath = audioFiles.getCapturePath(range.captureId);
  const frameCount = await copyFrames(fileSystem, capturePath, range, writer);
  const clipDurationMs = Math.round(frameCount * FRAME_DURATION_MS);
  if (clipDurationMs <= range.preRollMs) {
    throw new RangeError(
      `Capture ${range.captureId} ends before the incident: clipDurationMs (${clipDurationMs}) must be greater than preRollMs (${range.preRollMs})`,
    );
  }

  const partialPath = audioFiles.getPartialClipPath(incidentId);
  await writeInChunks(fileSystem, partialPath, await writer.finalize());
  const audioUri = audioFiles.getAudioUri(incidentId);
  const clipPath = audioFiles.getClipPath(audioUri);
  await fileSystem.remove(clipPath);
  await fileSystem.moveFile(partialPath, clipPath);
  return {audioUri, preRollMs: range.preRollMs, clipDurationMs};
}

/** Returns the number of frames that were copied. */
async function copyFrames(
  fileSystem: FileSystem,
  capturePath: string,
  {seekLocation, startFrameIndex, endFrameIndex}: ClipRange,
  writer: M4aWriter,
): Promise<number> {
  const sizeBytes = await fileSystem.getFileSizeBytes(capturePath);
  let {frameIndex, byteOffset} = seekLocation;
  let copiedFrameCount = 0;
  while (frameIndex < endFrameIndex) {
    const chunk = await readAdtsChunk(
      fileSystem,
      capturePath,
      byteOffset,
      sizeBytes,
    );
    if (!chunk) {
      break;
    }
    const bytes = toByteArray(chunk.base64);
    for (const {startOffset, endOffset} of chunk.frames) {
      if (frameIndex >= startFrameIndex && frameIndex < endFrameIndex) {
        await writer.addFrame(bytes.subarray(startOffset, endOffset));
        copiedFrameCount += 1;
      }
      frameIndex += 1;
    }
    byteOffset += chunk.consumedByteCount;
  }
  return copiedFrameCount;
}

async function writeInChunks(
  fileSystem: FileSystem,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  await fileSystem.writeBase64(path, '');
  for (
    let offset = 0;
    offset < bytes.length;
    offset += WRITE_CHUNK_BYTE_COUNT
  ) {
    const chunk = bytes.subarray(offset, offset + WRITE_CHUNK_BYTE_COUNT);
    await fileSystem.appendBase64(path, fromByteArray(chunk));
  }
}
