import {parseReplayOptions} from '../../../dev/replay/parseReplayOptions';

const REQUIRED_ARGUMENTS = ['a.wav', '--output-directory', 'output'];

test('resolves paths with a leading dash against baseDirectory', () => {
  const args = ['-밤 1.wav', '--output-directory', '-output'];

  expect(parseReplayOptions(args, '/base')).toMatchObject({
    audioPath: '/base/-밤 1.wav',
    outputDirectory: '/base/-output',
  });
});

test('reads a time without an offset as local time', () => {
  setTimeZone('Asia/Seoul');
  const args = [...REQUIRED_ARGUMENTS, '--started-at', '2026-03-10T09:00'];

  expect(parseReplayOptions(args, '/').startedAtMs).toBe(
    Date.parse('2026-03-10T00:00Z'),
  );
});

test.each([
  [['b.wav'], 'Expected 1 audio file, received 2'],
  [['--volume', '1'], '--volume'],
  [['--metering-mode', 'mean'], '--metering-mode'],
  [['--started-at', '2026-02-30T00:00:00Z'], '--started-at'],
  [['--kill-at-ms', '-5'], '--kill-at-ms'],
  [['--settings', '{'], '--settings: SyntaxError'],
  [['--settings', '[]'], '--settings'],
  [['--settings', '{"threshold": 50}'], '"threshold"'],
  [['--settings', '{"thresholdDb": 20}'], '--settings thresholdDb'],
])('rejects the arguments %j', (args, message) => {
  expect(() =>
    parseReplayOptions([...REQUIRED_ARGUMENTS, ...args], '/'),
  ).toThrow(message);
});

test('requires --output-directory', () => {
  expect(() => parseReplayOptions(['a.wav'], '/')).toThrow(
    '--output-directory: Required',
  );
});
