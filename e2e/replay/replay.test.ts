import assert from 'node:assert/strict';
import {execFileSync, spawnSync} from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';
import {unzipSync} from 'fflate';
import {PROJECT_ROOT} from '../../dev/projectRoot';
import type {ReplayOutput} from '../../dev/replay/main';

const STARTED_AT = '2026-03-10T23:00:00.000Z';
const directory = mkdtempSync(path.join(tmpdir(), 'thudlog-replay-'));

after(() => rmSync(directory, {recursive: true}));

/** Writes faint noise with a tone of -20 dBFS RMS between two times. */
function createAudioFile(
  name: string,
  {
    toneStartSeconds = 4,
    toneEndSeconds = 7,
    durationSeconds = 15,
    channelCount = 1,
  } = {},
) {
  const signal = `0.1414*sin(2*PI*440*t)*between(t,${toneStartSeconds},${toneEndSeconds})+0.001*(random(0)-0.5)`;
  const channels = Array(channelCount).fill(signal).join('|');
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-y', '-f', 'lavfi'],
    ...['-i', `aevalsrc='${channels}':s=22050:d=${durationSeconds}`],
    path.join(directory, name),
  ]);
  return name;
}

function runReplay(args: string[]) {
  const npmArguments = ['--prefix', PROJECT_ROOT, 'run', '-s', 'replay', '--'];
  return spawnSync('npm', [...npmArguments, ...args], {
    cwd: directory,
    encoding: 'utf8',
  });
}

function replayFile(name: string, args: string[] = []): ReplayOutput {
  const {status, stdout, stderr} = runReplay([
    name,
    '--output-directory',
    'output',
    '--started-at',
    STARTED_AT,
    ...args,
  ]);
  assert.equal(status, 0, stderr);
  return JSON.parse(stdout);
}

function getOnlyIncident({incidents}: ReplayOutput) {
  const [incident] = incidents;
  assert.ok(
    incident && incidents.length === 1,
    `${incidents.length} incidents`,
  );
  return incident;
}

/** Returns one amplitude for each millisecond of the clip. */
function decodeClip(audioUri: string | null): Float32Array {
  assert.ok(audioUri);
  const pcm = execFileSync('ffmpeg', [
    ...[
      '-v',
      'error',
      '-xerror',
      '-i',
      path.join(directory, 'output', audioUri),
    ],
    ...['-af', 'aeval=abs(val(0))', '-ar', '1000', '-f', 'f32le', '-'],
  ]);
  return new Float32Array(Uint8Array.from(pcm).buffer);
}

const isTone = (amplitude: number) => amplitude > 0.04;

function assertWithin(actual: number, expected: number, tolerance: number) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${actual} is not within ${tolerance} of ${expected}`,
  );
}

function assertOneLineError(
  {status, stdout, stderr}: ReturnType<typeof runReplay>,
  pattern: RegExp,
) {
  assert.deepEqual({status, stdout}, {status: 1, stdout: ''});
  assert.match(stderr, /^replay: .+\n$/);
  assert.match(stderr, pattern);
}

test('reports the bounds of a tone from --started-at', () => {
  const incident = getOnlyIncident(replayFile(createAudioFile('tone.wav')));

  assert.equal(incident.startedAt, '2026-03-10T23:00:04.000Z');
  assert.equal(incident.endedAt, '2026-03-10T23:00:07.000Z');
});

test('includes one level sample for each 250 ms', () => {
  const incident = getOnlyIncident(replayFile(createAudioFile('tone.wav')));

  assert.equal(incident.levelSamples.length, 12);
});

test('writes a clip whose onset is at preRollMs', () => {
  const incident = getOnlyIncident(replayFile(createAudioFile('tone.wav')));

  assertWithin(
    decodeClip(incident.audioUri).findIndex(isTone),
    incident.preRollMs,
    200,
  );
});

test('meters a stereo file at the level of its channels', () => {
  const output = replayFile(createAudioFile('stereo.wav', {channelCount: 2}));

  assertWithin(getOnlyIncident(output).peakDb, 70, 0.2);
});

test('meters the amplitude with --metering-mode peak', () => {
  const output = replayFile(createAudioFile('tone.wav'), [
    '--metering-mode',
    'peak',
  ]);

  assertWithin(getOnlyIncident(output).peakDb, 73, 0.2);
});

test('stops the session at the end of the file', () => {
  const {sessions} = replayFile(createAudioFile('tone.wav'));

  assert.deepEqual(
    sessions.map(session => session.endedAt),
    ['2026-03-10T23:00:15.000Z'],
  );
});

test('splits a long tone at maxClipMs and loses no audio', () => {
  const name = createAudioFile('long.wav', {
    toneEndSeconds: 154,
    durationSeconds: 160,
  });

  const {incidents} = replayFile(name, ['--settings', '{"maxClipMs": 60000}']);

  assert.deepEqual(
    incidents.map(incident => incident.durationMs),
    [60_000, 60_000, 30_000],
  );
  const toneMs = incidents.reduce(
    (sum, {audioUri}) => sum + decodeClip(audioUri).filter(isTone).length,
    0,
  );
  assertWithin(toneMs, 150_000, 150);
});

test('recovers a playable partial clip with --kill-at-ms', () => {
  const name = createAudioFile('open.wav', {toneEndSeconds: 14});

  const output = replayFile(name, ['--kill-at-ms', '10050']);

  assert.equal(output.sessions[0]?.stopReason, 'endedBySystem');
  assertWithin(
    decodeClip(getOnlyIncident(output).audioUri).filter(isTone).length,
    6000,
    1200,
  );
});

/** Replays with --export into a new directory, and returns the exports' paths. */
function exportFile(name: string): string[] {
  const outputDirectory = mkdtempSync(path.join(directory, 'export-'));
  replayFile(name, [
    ...['--output-directory', outputDirectory],
    ...['--started-at', '2026-03-10T12:00', '--export'],
  ]);
  return readdirSync(outputDirectory)
    .filter(fileName => fileName !== 'clips')
    .sort()
    .map(fileName => path.join(outputDirectory, fileName));
}

test('puts the recorded clip in the archive with --export', () => {
  const [, archivePath = ''] = exportFile(createAudioFile('tone.wav'));

  const entryNames = Object.keys(unzipSync(readFileSync(archivePath)));

  assert.deepEqual(
    entryNames.filter(name => name.endsWith('.m4a')),
    ['clips/001_2026-03-10_12-00-04.m4a'],
  );
});

test('writes both files with --export even if there is no incident', () => {
  const paths = exportFile(createAudioFile('quiet.wav', {durationSeconds: 3}));

  assert.deepEqual(
    paths.map(filePath => path.basename(filePath)),
    [
      'noise-log_2026-03-10_2026-03-10.xlsx',
      'noise-log_2026-03-10_2026-03-10.zip',
    ],
  );
});

test('accepts a path with a leading dash, a space and Korean', () => {
  const {incidents} = replayFile(createAudioFile('-윗집 소음.wav'));

  assert.equal(incidents.length, 1);
});

test('keeps other files in the output directory', () => {
  const otherPath = path.join(directory, 'output/clips/other.m4a');
  mkdirSync(path.dirname(otherPath), {recursive: true});
  writeFileSync(otherPath, 'other');

  replayFile(createAudioFile('tone.wav'));

  assert.equal(readFileSync(otherPath, 'utf8'), 'other');
});

test('rejects a missing file', () => {
  assertOneLineError(
    runReplay(['missing.wav', '--output-directory', 'output']),
    /No file at .*missing\.wav/,
  );
});

test('rejects a file that is not audio', () => {
  writeFileSync(path.join(directory, 'text.wav'), 'not audio');

  assertOneLineError(
    runReplay(['text.wav', '--output-directory', 'output']),
    /Cannot decode .*text\.wav/,
  );
});

test('rejects an option without its value', () => {
  assertOneLineError(
    runReplay(['tone.wav', '--output-directory', '--settings']),
    /--output-directory/,
  );
});

test('names ffmpeg when it is not on PATH', () => {
  const audioPath = path.join(directory, createAudioFile('tone.wav'));

  const result = spawnSync(
    process.execPath,
    [
      '--import=tsx',
      'dev/replay/main.ts',
      audioPath,
      '--output-directory',
      directory,
    ],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: {...process.env, PATH: directory},
    },
  );

  assertOneLineError(result, /Cannot run ffmpeg/);
});
