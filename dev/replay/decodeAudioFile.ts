import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {statSync} from 'node:fs';
import type {Readable} from 'node:stream';
import {buffer, text} from 'node:stream/consumers';
import {SAMPLE_RATE_HZ} from '@modules/clips/helpers/parseAdtsFrames';
import {SAMPLE_INTERVAL_MS, SILENCE_DBFS} from '@nativeModules/Recorder';
import {FFMPEG_ADTS_ARGUMENTS, splitAdtsFrames} from '../fakes/audio/adts';
import type {ReplayOptions} from './parseReplayOptions';

const PCM_SAMPLE_BYTES = Float32Array.BYTES_PER_ELEMENT;
const PCM_COUNT_PER_INTERVAL = (SAMPLE_RATE_HZ * SAMPLE_INTERVAL_MS) / 1000;
const INTERVAL_BYTES = PCM_COUNT_PER_INTERVAL * PCM_SAMPLE_BYTES;
const FFMPEG_PCM_ARGUMENTS = `-ac 1 -ar ${SAMPLE_RATE_HZ} -f f32le`.split(' ');
/** Without the limit, ffmpeg's downmix raises a stereo file's level by 3 dB. */
const FFMPEG_STREAM_ARGUMENTS = '-map 0:a:0 -rematrix_maxval 1'.split(' ');
const PRIMING_FRAME_COUNT = 1;

export interface DecodedAudio {
  durationMs: number;
  /** The level of each 100 ms. The last interval can be shorter. */
  levelsDbfs: number[];
  adtsFrames: Uint8Array[];
}

type MeteringMode = ReplayOptions['meteringMode'];

/** Meters the file and encodes it in the recorder's format, in one pass. */
export async function decodeAudioFile(
  audioPath: string,
  meteringMode: MeteringMode,
): Promise<DecodedAudio> {
  if (!statSync(audioPath, {throwIfNoEntry: false})?.isFile()) {
    throw new Error(`No file at ${audioPath}`);
  }
  const ffmpeg = spawn(
    'ffmpeg',
    [
      ...['-v', 'error', '-i', `file:${audioPath}`],
      ...[...FFMPEG_STREAM_ARGUMENTS, ...FFMPEG_PCM_ARGUMENTS, 'pipe:1'],
      ...[...FFMPEG_STREAM_ARGUMENTS, ...FFMPEG_ADTS_ARGUMENTS, 'pipe:3'],
    ],
    {stdio: ['ignore', 'pipe', 'pipe', 'pipe']},
  );
  await once(ffmpeg, 'spawn').catch((error: Error) => {
    throw new Error(
      `Cannot run ffmpeg, which must be on PATH: ${error.message}`,
    );
  });
  const [measurement, errorText, adts, [exitCode]] = await Promise.all([
    meterPcm(ffmpeg.stdout as Readable, meteringMode),
    text(ffmpeg.stderr as Readable),
    buffer(ffmpeg.stdio[3] as Readable),
    once(ffmpeg, 'close'),
  ]);
  if (exitCode !== 0 || measurement.durationMs === 0) {
    const reason = errorText.split('\n')[0] || 'it has no audio samples';
    throw new Error(`Cannot decode ${audioPath}: ${reason}`);
  }
  const adtsFrames = splitAdtsFrames(adts).slice(PRIMING_FRAME_COUNT);
  return {...measurement, adtsFrames};
}

async function meterPcm(stream: Readable, meteringMode: MeteringMode) {
  const interval = new Uint8Array(INTERVAL_BYTES);
  const intervalPcm = new Float32Array(interval.buffer);
  const levelsDbfs: number[] = [];
  let filledBytes = 0;
  let totalBytes = 0;

  function meterInterval() {
    const pcm = intervalPcm.subarray(0, filledBytes / PCM_SAMPLE_BYTES);
    levelsDbfs.push(calculateLevelDbfs(pcm, meteringMode));
    filledBytes = 0;
  }

  for await (const chunk of stream as AsyncIterable<Buffer>) {
    totalBytes += chunk.length;
    for (let offset = 0; offset < chunk.length;) {
      const copiedBytes = chunk.copy(interval, filledBytes, offset);
      offset += copiedBytes;
      filledBytes += copiedBytes;
      if (filledBytes === INTERVAL_BYTES) {
        meterInterval();
      }
    }
  }
  if (filledBytes > 0) {
    meterInterval();
  }
  const durationMs = (totalBytes / INTERVAL_BYTES) * SAMPLE_INTERVAL_MS;
  return {levelsDbfs, durationMs: Math.round(durationMs)};
}

function calculateLevelDbfs(pcm: Float32Array, mode: MeteringMode): number {
  let powerSum = 0;
  let peakPower = 0;
  for (let index = 0; index < pcm.length; index += 1) {
    const power = (pcm[index] ?? 0) ** 2;
    powerSum += power;
    peakPower = power > peakPower ? power : peakPower;
  }
  const power = mode === 'peak' ? peakPower : powerSum / pcm.length;
  return Math.max(SILENCE_DBFS, 10 * Math.log10(power));
}
