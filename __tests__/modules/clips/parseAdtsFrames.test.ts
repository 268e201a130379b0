import fc from 'fast-check';
import {parseAdtsFrames} from '@modules/clips/helpers/parseAdtsFrames';
import {getSoundFrames} from '../../../dev/fakes/audio/soundFrames';

const FRAMES = Array.from({length: 10}, (_, index) =>
  String.fromCharCode(...getSoundFrames('thump', 70)(index)),
);
const STREAM = FRAMES.join('');

function sliceFrames(binary) {
  return parseAdtsFrames(binary).frames.map(({startOffset, endOffset}) =>
    binary.slice(startOffset, endOffset),
  );
}

test('finds every frame', () => {
  expect(sliceFrames(STREAM)).toEqual(FRAMES);
});

test('leaves a truncated final frame unconsumed', () => {
  expect(
    parseAdtsFrames(STREAM + FRAMES[0].slice(0, 50)).consumedByteCount,
  ).toBe(STREAM.length);
});

test('skips bytes between frames', () => {
  expect(sliceFrames(`ID3\0${FRAMES[0]}\xff\0\0${FRAMES[1]}`)).toEqual(
    FRAMES.slice(0, 2),
  );
});

test('finds the same frames wherever a read ends', () => {
  fc.assert(
    fc.property(fc.nat(STREAM.length), splitOffset => {
      const head = STREAM.slice(0, splitOffset);
      const tail = STREAM.slice(parseAdtsFrames(head).consumedByteCount);

      expect([...sliceFrames(head), ...sliceFrames(tail)]).toEqual(FRAMES);
    }),
  );
});
