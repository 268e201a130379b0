import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createArchiver} from '@nativeModules/adapters/createArchiver';

const PROGRESS_EVENT = 'zipArchiveProgressEvent';

// The library's own JavaScript runs on top of this native module.
const nativeModule = {
  zipFolder: jest.fn(),
  cancel: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

function startZip() {
  const fileSystem = {remove: jest.fn()};
  const onProgress = jest.fn();
  const abortController = new AbortController();
  const result = createArchiver(fileSystem).createZip({
    sourceDirectory: '/cache/export',
    targetPath: '/cache/log.zip',
    onProgress,
    signal: abortController.signal,
  });
  return {result, fileSystem, onProgress, abortController};
}

beforeEach(() => {
  nativeModule.zipFolder.mockReset().mockResolvedValue('/cache/log.zip');
  nativeModule.cancel.mockReset().mockResolvedValue(undefined);
});

test('zips the directory at the fastest compression level', async () => {
  await startZip().result;

  expect(nativeModule.zipFolder).toHaveBeenCalledWith(
    '/cache/export',
    '/cache/log.zip',
    1,
  );
});

test('removes an earlier archive at the target path', async () => {
  const {result, fileSystem} = startZip();

  await result;

  expect(fileSystem.remove).toHaveBeenCalledWith('/cache/log.zip');
});

test('reports native progress', async () => {
  nativeModule.zipFolder.mockImplementation(async () =>
    DeviceEventEmitter.emit(PROGRESS_EVENT, {progress: 0.25}),
  );
  const {result, onProgress} = startZip();

  await result;

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('stops reporting progress after a failure', async () => {
  nativeModule.zipFolder.mockRejectedValue(new Error('ENOSPC'));
  const {result, onProgress} = startZip();
  await expect(result).rejects.toThrow('ENOSPC');

  DeviceEventEmitter.emit(PROGRESS_EVENT, {progress: 1});

  expect(onProgress).not.toHaveBeenCalled();
});

test('cancels the native operation when the signal aborts', async () => {
  nativeModule.zipFolder.mockReturnValue(new Promise(() => {}));
  const {result, abortController} = startZip();
  await new Promise(setImmediate);

  abortController.abort();

  await expect(result).rejects.toMatchObject({code: 'ERR_CANCELLED'});
  expect(nativeModule.cancel).toHaveBeenCalledTimes(1);
});
