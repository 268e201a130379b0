import {FRAME_DURATION_MS, SAMPLE_RATE_HZ} from '../helpers/parseAdtsFrames';

const FRAME_DURATION_SECONDS = FRAME_DURATION_MS / 1000;

/** Without a description, Mediabunny takes the format from the ADTS headers. */
const PACKET_METADATA = {
  decoderConfig: {
    codec: 'mp4a.40.2',
    sampleRate: SAMPLE_RATE_HZ,
    numberOfChannels: 1,
  },
};

export interface M4aWriter {
  addFrame(adtsFrame: Uint8Array): Promise<void>;
  /** Returns the bytes of the file. */
  finalize(): Promise<Uint8Array>;
}

/** Puts AAC frames into an MP4 container without re-encoding them. */
export async function createM4aWriter(): Promise<M4aWriter> {
  // Required here so that the library is not evaluated at launch.
  const mediabunny: typeof import('mediabunny') = require('mediabunny');
  const {EncodedPacket} = mediabunny;
  // Mediabunny's streaming targets need WritableStream, which Hermes lacks.
  const target = new mediabunny.BufferTarget();
  const output = new mediabunny.Output({
    format: new mediabunny.Mp4OutputFormat({fastStart: false}),
    target,
  });
  const source = new mediabunny.EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  await output.start();

  let frameCount = 0;
  return {
    addFrame(adtsFrame) {
      const timestampSeconds = frameCount * FRAME_DURATION_SECONDS;
      frameCount += 1;
      return source.add(
        new EncodedPacket(
          adtsFrame,
          'key',
          timestampSeconds,
          FRAME_DURATION_SECONDS,
        ),
        PACKET_METADATA,
      );
    },
    async finalize() {
      await output.finalize();
      if (!target.buffer) {
        throw new Error('BufferTarget.buffer is null after Output.finalize()');
      }
      return new Uint8Array(target.buffer);
    },
  };
}
