import {BufferSource, EncodedPacketSink, Input, MP4} from 'mediabunny';
import {getFrameLevelDb} from '../dev/fakes/audio/soundFrames';

/** Returns the time of each AAC frame in an .m4a file, and the level it was made for. */
export async function readClipLevels(bytes: Uint8Array) {
  const input = new Input({source: new BufferSource(bytes), formats: [MP4]});
  const sink = new EncodedPacketSink(await input.getPrimaryAudioTrack());
  const frames = [];
  for await (const packet of sink.packets()) {
    frames.push({
      timeMs: packet.timestamp * 1000,
      levelDb: getFrameLevelDb(packet.data),
    });
  }
  return frames;
}
