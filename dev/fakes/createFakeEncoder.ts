import {FRAME_DURATION_MS} from '@modules/clips/helpers/parseAdtsFrames';
import type {FrameSource} from './audio/soundFrames';
import type {FakeDisk} from './createFakeDisk';

/** The newest frames, 186 ms of audio, are not in the file yet. */
const BUFFERED_FRAME_COUNT = 4;

export type FakeEncoder = ReturnType<typeof createFakeEncoder>;

/** Creates the ADTS file of one capture and appends frames to it. */
export function createFakeEncoder(disk: FakeDisk, path: string) {
  const bufferedFrames: Uint8Array[] = [];
  let audioMs = 0;
  let frameCount = 0;

  disk.writeBytes(path, new Uint8Array());

  /** The native recorder reports no write error; the audio is lost. */
  function writeFrame(bytes: Uint8Array | undefined) {
    if (bytes && disk.exists(path) && bytes.length <= disk.getFreeBytes()) {
      disk.appendBytes(path, bytes);
    }
  }

  return {
    getAudioMs: () => audioMs,
    /** A frame comes from the source that covers its midpoint. */
    encode(durationMs: number, getFrame: FrameSource) {
      audioMs += durationMs;
      while ((frameCount + 0.5) * FRAME_DURATION_MS <= audioMs) {
        bufferedFrames.push(getFrame(frameCount));
        frameCount += 1;
        if (bufferedFrames.length > BUFFERED_FRAME_COUNT) {
          writeFrame(bufferedFrames.shift());
        }
      }
    },
    flush() {
      bufferedFrames.splice(0).forEach(writeFrame);
    },
    /** Writes half of the next frame and loses the rest of the buffer. */
    truncate() {
      const [frame] = bufferedFrames.splice(0);
      writeFrame(frame?.subarray(0, Math.floor(frame.length / 2)));
    },
  };
}
