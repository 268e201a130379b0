// Regenerates sounds.json with ffmpeg: npx tsx dev/fakes/audio/generateSounds.ts
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {SAMPLE_RATE_HZ} from '@modules/clips/helpers/parseAdtsFrames';
import {FFMPEG_ADTS_ARGUMENTS, splitAdtsFrames} from './adts';

const LOOP_FRAME_COUNT = 32;
/** The encoder's first frames hold its priming samples. */
const SKIPPED_FRAME_COUNT = 4;

const tone = (frequencyHz: number | string) => `sin(2*PI*${frequencyHz}*t)`;
const synthesize = (expression: string) =>
  `aevalsrc='${expression}':s=${SAMPLE_RATE_HZ}`;
const MELODY_HZ = '(330*pow(2,(2*mod(floor(t*2.7),3))/12))';

/** Each sound is steady. The fake recorder applies the envelope. */
const FILTER_GRAPHS = {
  room: `anoisesrc=c=pink:r=${SAMPLE_RATE_HZ}:seed=1,lowpass=f=1500`,
  thump: `anoisesrc=c=brown:r=${SAMPLE_RATE_HZ}:seed=2,highpass=f=70,lowpass=f=320`,
  scrape: synthesize(
    `0.2*(2*mod(190*t+2*${tone(7)},1)-1)*(1+0.4*${tone(23)})+0.05*(2*random(0)-1)`,
  ),
  music: synthesize(
    `0.2*${tone(82.5)}+0.15*${tone(165)}+0.1*${tone(247.5)}+0.15*${tone(MELODY_HZ)}`,
  ),
};

function runFfmpeg(filterGraph: string, outputArguments: string[]): Buffer {
  const inputArguments = ['-v', 'error', '-f', 'lavfi', '-i', filterGraph];
  return execFileSync('ffmpeg', [
    ...inputArguments,
    ...['-t', '2', ...outputArguments, '-'],
  ]);
}

function measureLevelDbfs(filterGraph: string): number {
  const pcm = runFfmpeg(filterGraph, ['-f', 'f32le']);
  const samples = new Float32Array(Uint8Array.from(pcm).buffer);
  const energySum = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return Number((10 * Math.log10(energySum / samples.length)).toFixed(1));
}

function encodeLoop(filterGraph: string): string {
  const frames = splitAdtsFrames(runFfmpeg(filterGraph, FFMPEG_ADTS_ARGUMENTS));
  return Buffer.concat(
    frames.slice(SKIPPED_FRAME_COUNT, SKIPPED_FRAME_COUNT + LOOP_FRAME_COUNT),
  ).toString('base64');
}

const sounds = Object.fromEntries(
  Object.entries(FILTER_GRAPHS).map(([name, filterGraph]) => [
    name,
    {
      levelDbfs: measureLevelDbfs(filterGraph),
      adtsBase64: encodeLoop(filterGraph),
    },
  ]),
);
writeFileSync(
  path.join(__dirname, 'sounds.json'),
  `${JSON.stringify(sounds, null, 2)}\n`,
);
