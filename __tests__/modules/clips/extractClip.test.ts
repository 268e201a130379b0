import {BufferSource, Input, MP4} from 'mediabunny';
import {createAudioFiles} from '@modules/clips/services/createAudioFiles';
import {extractClip} from '@modules/clips/services/extractClip';
import {getSoundFrames} from '../../../dev/fakes/audio/soundFrames';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {readClipLevels} from '../../../test/readClipLevels';

const FRAME_COUNT = 600;
const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'TextDecoder',
  'WritableStream',
  'ReadableStream',
  'structuredClone',
  'FinalizationRegistry',
  'crypto',
];

/** Each frame's level identifies it within a run of 50. */
const getLevelDb = frameIndex => 30 + (frameIndex % 50);

async function createCapture() {
  const {disk, fileSystem} = createFakeDevice();
  const audioFiles = createAudioFiles(fileSystem);
  await audioFiles.createDirectories();
  for (let index = 0; index < FRAME_COUNT; index += 1) {
    disk.appendBytes(
      audioFiles.getCapturePath('capture'),
      getSoundFrames('thump', getLevelDb(index))(index),
    );
  }

  return async function extractFrames(startFrameIndex, endFrameIndex) {
    const range = {
      captureId: 'capture',
      seekLocation: {frameIndex: 0, byteOffset: 0},
      startFrameIndex,
      endFrameIndex,
      preRollMs: 100,
    };
    const {audioUri} = await extractClip('incident', range, {
      audioFiles,
      fileSystem,
    });
    return fileSystem.readBytes(audioFiles.getClipPath(audioUri));
  };
}

test('copies exactly the frames of the range, across read chunks', async () => {
  const extractFrames = await createCapture();

  const frames = await readClipLevels(await extractFrames(17, 590));

  expect(frames.map(frame => frame.levelDb)).toEqual(
    Array.from({length: 573}, (_, index) => getLevelDb(17 + index)),
  );
});

test('writes mono AAC at 22.05 kHz', async () => {
  const extractFrames = await createCapture();

  const input = new Input({
    source: new BufferSource(await extractFrames(0, 50)),
    formats: [MP4],
  });

  expect(
    await (await input.getPrimaryAudioTrack()).getDecoderConfig(),
  ).toMatchObject({
    codec: 'mp4a.40.2',
    sampleRate: 22_050,
    numberOfChannels: 1,
  });
});

test('ends the clip at the end of the capture', async () => {
  const extractFrames = await createCapture();

  expect(await readClipLevels(await extractFrames(580, 700))).toHaveLength(20);
});

test('rejects a range whose incident lies past the end of the capture', async () => {
  const extractFrames = await createCapture();

  await expect(extractFrames(599, 700)).rejects.toThrow(
    'ends before the incident',
  );
});

test('replaces the clip of an earlier attempt', async () => {
  const extractFrames = await createCapture();
  await extractFrames(0, 100);

  expect(await readClipLevels(await extractFrames(0, 20))).toHaveLength(20);
});

test('works without the globals that Hermes lacks', async () => {
  const extractFrames = await createCapture();
  const descriptors = Object.getOwnPropertyDescriptors(globalThis);
  jest.resetModules();
  // Mediabunny warns when it finds this marker of the copy imported above.
  delete globalThis[Symbol.for('mediabunny loaded')];
  GLOBALS_MISSING_IN_HERMES.forEach(name => delete globalThis[name]);

  const clip = await extractFrames(0, 50).finally(() =>
    GLOBALS_MISSING_IN_HERMES.forEach(name =>
      Object.defineProperty(globalThis, name, descriptors[name]),
    ),
  );

  expect(await readClipLevels(clip)).toHaveLength(50);
});
