import {generateId} from '@helpers/generateId';
import {FRAME_DURATION_MS} from '@modules/clips/helpers/parseAdtsFrames';
import type {AudioFiles} from '@modules/clips/services/createAudioFiles';
import {
  createFrameCursor,
  type FrameCursor,
} from '@modules/clips/services/createFrameCursor';
import type {ClipRange} from '@modules/clips/types/ClipRange';
import type {NativeServices} from '@nativeModules/NativeServices';
import {createSampleClock, type SampleClock} from './createSampleClock';

export interface ClipRequest {
  incidentStartMs: number;
  preRollMs: number;
  endMs: number;
  /** Replaces preRollMs, so that the clip joins the previous part's. */
  startFrameIndex: number | null;
}

/** One run of the recorder, and the mapping from Unix time to its audio. */
export interface Capture {
  readonly id: string;
  readonly path: string;
  readonly cursor: FrameCursor;
  readonly sampleClock: SampleClock;
  locateClip(request: ClipRequest): ClipRange;
}

export function createCapture(
  audioFiles: AudioFiles,
  {clock, fileSystem, recorder}: NativeServices,
): Capture {
  const id = generateId();
  const path = audioFiles.getCapturePath(id);
  const cursor = createFrameCursor(path, {clock, fileSystem});
  const sampleClock = createSampleClock();

  function toAudioMs(timeMs: number): number {
    const anchorMs = sampleClock.getAnchorMs();
    return recorder.positionClock === 'audio'
      ? timeMs - anchorMs
      : cursor.findAudioMs(timeMs, anchorMs);
  }

  return {
    id,
    path,
    cursor,
    sampleClock,
    locateClip(request) {
      const onsetAudioMs = toAudioMs(request.incidentStartMs);
      const startFrameIndex =
        request.startFrameIndex ??
        Math.max(
          0,
          Math.ceil((onsetAudioMs - request.preRollMs) / FRAME_DURATION_MS),
        );
      const endFrameIndex = Math.floor(
        toAudioMs(request.endMs) / FRAME_DURATION_MS,
      );
      const preRollMs = onsetAudioMs - startFrameIndex * FRAME_DURATION_MS;
      return {
        captureId: id,
        seekLocation: cursor.findSeekLocation(startFrameIndex),
        startFrameIndex,
        endFrameIndex: Math.max(startFrameIndex, endFrameIndex),
        preRollMs: Math.max(0, Math.round(preRollMs)),
      };
    },
  };
}
