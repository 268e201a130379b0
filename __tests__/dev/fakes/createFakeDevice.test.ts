import {strFromU8, unzipSync} from 'fflate';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {synthesizeClip} from '../../../dev/sampleData/synthesizeClip';

const NOTIFICATION = {
  channelName: 'a',
  title: 'b',
  body: 'c',
  stopActionLabel: 'd',
};

describe('fileSystem', () => {
  test.each([
    [
      'a read past the end',
      files => files.readBase64('/cache/a', 1, 3),
      'range',
    ],
    ['an empty read', files => files.readBase64('/cache/a', 0, 0), 'range'],
    [
      'a move onto a file',
      files => files.moveFile('/cache/a', '/cache/a'),
      'EEXIST',
    ],
    [
      'a copy onto a file',
      files => files.copyFile('/cache/a', '/cache/a'),
      'EEXIST',
    ],
    [
      'a write without a parent',
      files => files.writeText('/cache/b/c', ''),
      'ENOENT',
    ],
    [
      'a list of a missing directory',
      files => files.listFiles('/cache/b'),
      'ENOENT',
    ],
    ['a URL', files => files.exists('file:///cache/a'), 'no scheme'],
  ])('rejects %s', async (_name, runOperation, message) => {
    const {fileSystem} = createFakeDevice();
    await fileSystem.writeText('/cache/a', 'abc');

    await expect(runOperation(fileSystem)).rejects.toThrow(message);
  });

  test('rejects a write that exceeds the free space', async () => {
    const {fileSystem} = createFakeDevice();

    fileSystem.setFreeBytes(2);

    await expect(fileSystem.writeText('/cache/a', 'abc')).rejects.toThrow(
      'ENOSPC',
    );
  });

  test('frees the space of a removed directory', async () => {
    const {fileSystem} = createFakeDevice();
    await fileSystem.makeDirectory('/cache/a/b');
    await fileSystem.writeText('/cache/a/b/c', 'abc');
    fileSystem.setFreeBytes(0);

    await fileSystem.remove('/cache/a');

    expect(await fileSystem.getFreeBytes()).toBe(3);
  });
});

describe('process', () => {
  test('keeps stored values across a relaunch', () => {
    const device = createFakeDevice();
    device.stores.general.set('key', 'value');

    expect(device.relaunch().stores.general.getString('key')).toBe('value');
  });

  test('ignores the store write before which the hook kills it', () => {
    const device = createFakeDevice();
    device.setOperationHook(device.kill);

    device.stores.general.set('key', 'value');

    expect(device.relaunch().stores.general.getAllKeys()).toEqual([]);
  });

  test('rejects a file operation of a killed process', async () => {
    const device = createFakeDevice();

    device.relaunch();

    await expect(device.fileSystem.remove('/cache/a')).rejects.toThrow(
      'killed',
    );
  });

  test('rejects a file operation when the hook throws', async () => {
    const device = createFakeDevice();

    device.setOperationHook(({method}) => {
      throw new Error(`${method} failed`);
    });

    await expect(device.fileSystem.exists('/cache')).rejects.toThrow(
      'exists failed',
    );
  });
});

describe('clock', () => {
  test('fires an interval once for each period', async () => {
    const {clock} = createFakeDevice();
    const callback = jest.fn();
    clock.startInterval(callback, 1000);

    await clock.advance(3500);

    expect(callback).toHaveBeenCalledTimes(3);
  });

  test('fires an interval once for all the periods of a suspension', async () => {
    const {clock} = createFakeDevice();
    const callback = jest.fn();
    clock.startInterval(callback, 1000);

    clock.setTimersSuspended(true);
    await clock.advance(5000);
    clock.setTimersSuspended(false);
    await clock.advance(0);

    expect(callback).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['android', 'denied'],
  ['ios', 'blocked'],
])(
  'checkMicrophone on %s reports blocked access as %s',
  async (platform, status) => {
    const {permissions} = createFakeDevice({
      platform,
      microphoneStatus: 'blocked',
    });

    expect(await permissions.checkMicrophone()).toBe(status);
  },
);

test('foregroundService rejects a start in the background', async () => {
  const {appLifecycle, foregroundService} = createFakeDevice();

  appLifecycle.setForeground(false);

  await expect(foregroundService.start(NOTIFICATION)).rejects.toThrow(
    'background',
  );
});

test('foregroundService rejects a start without microphone access', async () => {
  const {foregroundService} = createFakeDevice({microphoneStatus: 'denied'});

  await expect(foregroundService.start(NOTIFICATION)).rejects.toThrow(
    'RECORD_AUDIO',
  );
});

test('foregroundService ignores an update after a stop', async () => {
  const {foregroundService} = createFakeDevice();
  await foregroundService.start(NOTIFICATION);
  await foregroundService.stop();

  await foregroundService.update(NOTIFICATION);

  expect(foregroundService.getNotification()).toBeNull();
});

test('foregroundService applies a stop after the pending start', async () => {
  const {foregroundService} = createFakeDevice();

  await Promise.all([
    foregroundService.start(NOTIFICATION),
    foregroundService.stop(),
  ]);

  expect(foregroundService.getNotification()).toBeNull();
});

test('shareSheet rejects a file outside the cache directory', async () => {
  const {fileSystem, shareSheet} = createFakeDevice();
  await fileSystem.writeText('/documents/a', 'abc');

  await expect(
    shareSheet.shareFile({path: '/documents/a', mimeType: 'text/plain'}),
  ).rejects.toThrow('/cache');
});

describe('audioPlayer', () => {
  const createClip = () =>
    synthesizeClip(Array(20).fill({sound: 'room', levelDb: 35}));

  test('reads the duration from the file', async () => {
    const {audioPlayer, disk} = createFakeDevice();
    disk.writeBytes('/documents/a.m4a', await createClip());

    await audioPlayer.play('/documents/a.m4a');

    expect(audioPlayer.getPlayback().durationMs).toBeCloseTo(2000, -2);
  });

  test('ends when the clock passes the duration', async () => {
    const {audioPlayer, clock, disk} = createFakeDevice();
    const onEnded = jest.fn();
    audioPlayer.onEnded(onEnded);
    disk.writeBytes('/documents/a.m4a', await createClip());

    await audioPlayer.play('/documents/a.m4a');
    await clock.advance(3000);

    expect(onEnded).toHaveBeenCalledTimes(1);
  });

  test('keeps the file loaded after its end', async () => {
    const {audioPlayer, clock, disk} = createFakeDevice();
    disk.writeBytes('/documents/a.m4a', await createClip());

    await audioPlayer.play('/documents/a.m4a');
    await clock.advance(3000);

    expect(audioPlayer.getPlayback()).toMatchObject({
      path: '/documents/a.m4a',
      isPlaying: false,
    });
  });

  test('applies a stop after the pending play', async () => {
    const {audioPlayer, disk} = createFakeDevice();
    disk.writeBytes('/documents/a.m4a', await createClip());

    await Promise.all([
      audioPlayer.play('/documents/a.m4a'),
      audioPlayer.stop(),
    ]);

    expect(audioPlayer.getPlayback()).toBeNull();
  });

  test.each([
    ['android', true],
    ['ios', false],
  ])(
    'on %s, a stop of the recorder leaves isPlaying %s',
    async (platform, isPlaying) => {
      const {audioPlayer, disk, recorder} = createFakeDevice({platform});
      disk.writeBytes('/documents/a.m4a', await createClip());
      await recorder.start('/documents/capture.aac');
      await audioPlayer.play('/documents/a.m4a');

      await recorder.stop();

      expect(audioPlayer.getPlayback().isPlaying).toBe(isPlaying);
    },
  );

  test('rejects a truncated file', async () => {
    const {audioPlayer, disk} = createFakeDevice();
    disk.writeBytes('/documents/a.m4a', (await createClip()).slice(0, -10));

    await expect(audioPlayer.play('/documents/a.m4a')).rejects.toThrow('MP4');
  });
});

describe('archiver', () => {
  async function prepareArchive() {
    const {archiver, disk, fileSystem} = createFakeDevice();
    await fileSystem.makeDirectory('/cache/source/clips');
    await fileSystem.writeText('/cache/source/clips/a', 'abc');
    const abortController = new AbortController();
    const request = {
      sourceDirectory: '/cache/source',
      targetPath: '/cache/a.zip',
      onProgress: jest.fn(),
      signal: abortController.signal,
    };
    return {abortController, archiver, disk, request};
  }

  test('stores paths relative to sourceDirectory', async () => {
    const {archiver, disk, request} = await prepareArchive();

    await archiver.createZip(request);

    const entries = unzipSync(disk.readBytes(request.targetPath));
    expect(strFromU8(entries['clips/a'])).toBe('abc');
  });

  test('replaces an existing file at targetPath', async () => {
    const {archiver, disk, request} = await prepareArchive();
    await archiver.createZip(request);
    const sizeBytes = disk.getSizeBytes(request.targetPath);

    await archiver.createZip(request);

    expect(disk.getSizeBytes(request.targetPath)).toBe(sizeBytes);
  });

  test('rejects a held call when signal aborts', async () => {
    const {abortController, archiver, request} = await prepareArchive();
    archiver.holdNextZip();

    const result = archiver.createZip(request);
    abortController.abort();

    await expect(result).rejects.toThrow('aborted');
  });
});
