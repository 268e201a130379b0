import {readProjectFile} from './projectFiles';

const soundSource = readProjectFile(
  'node_modules/react-native-nitro-sound/ios/Sound.swift',
);

test('iOS playback keeps the audio session category during a capture', () => {
  expect(soundSource).toMatch(
    /if self\.audioRecorder == nil \{\s+try audioSession\.setCategory\(\.playback/,
  );
});

test('the iOS recorder reads no field of AudioSet', () => {
  expect(soundSource).toMatch(
    /func startRecorder\(.*\{\n(\s*\/\/.*\n)*\s*let audioSets: AudioSet\? = nil/,
  );
});

test('the iOS recorder defaults to the low preset', () => {
  expect(soundSource).toContain('audioSets?.AudioQuality ?? .low');
});

test('every start attempt on iOS defaults to the measurement mode', () => {
  const defaultModes = soundSource.match(
    /(?<=getAudioSessionMode\) \?\? )\.\w+/g,
  );

  expect(new Set(defaultModes)).toEqual(new Set(['.measurement']));
});

test('the iOS meter timer runs in the common run loop modes', () => {
  expect(soundSource).toMatch(
    /if let timer = self\.recordTimer \{\s+RunLoop\.main\.add\(timer, forMode: \.common\)/,
  );
});

test('the iOS progress timer runs in the common run loop modes', () => {
  expect(soundSource).toMatch(
    /if let timer = self\.playTimer \{\s+RunLoop\.main\.add\(timer, forMode: \.common\)/,
  );
});

test('Android free space excludes reserved blocks', () => {
  const moduleSource = readProjectFile(
    'node_modules/@dr.pogodin/react-native-fs/android/src/main/java/com/drpogodin/reactnativefs/ReactNativeFsModule.kt',
  );

  expect(moduleSource).toContain('val freeSpace: Long = stat.availableBytes');
});

test('the Android meter is timed by a monotonic clock', () => {
  const kotlinSource = readProjectFile(
    'node_modules/react-native-nitro-sound/android/src/main/java/com/margelo/nitro/audiorecorderplayer/Sound.kt',
  );

  expect(kotlinSource).toContain('recordTimer?.scheduleWithFixedDelay(');
  expect(kotlinSource).toContain(
    'val now = android.os.SystemClock.elapsedRealtime()',
  );
});
