import {sha256} from '@noble/hashes/sha2';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils';
import {toByteArray} from 'base64-js';
import type {FileSystem} from '@nativeModules/FileSystem';
import {
  CACHE_DIRECTORY,
  DOCUMENT_DIRECTORY,
  getParentPath,
  type FakeDisk,
} from './createFakeDisk';
import type {FakeProcess} from './createFakeProcess';

/** Keeps String.fromCharCode within the engine's limit on arguments. */
const MAX_ARGUMENT_COUNT = 8192;

interface FakeFileSystem
  extends
    FileSystem,
    Pick<FakeDisk, 'listPaths' | 'readBytes' | 'writeBytes' | 'setFreeBytes'> {
  /** The total that readBase64 has returned. */
  getReadByteCount(): number;
}

/** Every FileSystem method rejects after the process is killed. */
export function createFakeFileSystem(
  disk: FakeDisk,
  appProcess: FakeProcess,
): FakeFileSystem {
  let readByteCount = 0;

  function createOperationFactory(isWrite: boolean) {
    return <Rest extends unknown[], Result>(
        method: keyof FileSystem,
        run: (path: string, ...rest: Rest) => Result,
      ) =>
      async (path: string, ...rest: Rest) => {
        const operation = {method, target: path, isWrite};
        if (!appProcess.beginOperation({kind: 'file', ...operation})) {
          throw new Error(`${method} was called by a killed process`);
        }
        if (!path.startsWith('/')) {
          throw new Error(`path (${path}) must be absolute, with no scheme`);
        }
        return run(path, ...rest);
      };
  }
  const defineRead = createOperationFactory(false);
  const defineWrite = createOperationFactory(true);

  function readBase64(path: string, byteOffset: number, byteCount: number) {
    const sizeBytes = disk.getSizeBytes(path);
    const isValidRange =
      [byteOffset, byteCount].every(Number.isInteger) &&
      byteOffset >= 0 &&
      byteCount > 0 &&
      byteOffset + byteCount <= sizeBytes;
    if (!isValidRange) {
      throw new RangeError(
        `byteOffset (${byteOffset}) and byteCount (${byteCount}) must be a non-empty range within the ${sizeBytes} bytes of ${path}`,
      );
    }
    readByteCount += byteCount;
    return encodeBase64(disk.readBytes(path, byteOffset, byteCount));
  }

  function listFiles(directoryPath: string) {
    disk.assertDirectory(directoryPath);
    return disk
      .listPaths(directoryPath)
      .filter(path => getParentPath(path) === directoryPath)
      .map(path => ({
        name: path.slice(directoryPath.length + 1),
        sizeBytes: disk.getSizeBytes(path),
      }));
  }

  const getFreeBytes = defineRead('getFreeBytes', disk.getFreeBytes);

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    exists: defineRead('exists', disk.exists),
    getFileSizeBytes: defineRead('getFileSizeBytes', disk.getSizeBytes),
    listFiles: defineRead('listFiles', listFiles),
    readBase64: defineRead('readBase64', readBase64),
    calculateSha256: defineRead('calculateSha256', path =>
      bytesToHex(sha256(disk.readBytes(path))),
    ),
    getFreeBytes: () => getFreeBytes(DOCUMENT_DIRECTORY),
    makeDirectory: defineWrite('makeDirectory', disk.makeDirectory),
    writeBase64: defineWrite('writeBase64', (path, base64: string) =>
      disk.writeBytes(path, toByteArray(base64)),
    ),
    appendBase64: defineWrite('appendBase64', (path, base64: string) =>
      disk.appendBytes(path, toByteArray(base64)),
    ),
    writeText: defineWrite('writeText', (path, text: string) =>
      disk.writeBytes(path, utf8ToBytes(text)),
    ),
    copyFile: defineWrite('copyFile', (sourcePath, targetPath: string) => {
      disk.assertUnusedPath(targetPath);
      disk.writeBytes(targetPath, disk.readBytes(sourcePath));
    }),
    moveFile: defineWrite('moveFile', disk.move),
    remove: defineWrite('remove', disk.remove),
    listPaths: disk.listPaths,
    readBytes: disk.readBytes,
    writeBytes: disk.writeBytes,
    setFreeBytes: disk.setFreeBytes,
    getReadByteCount: () => readByteCount,
  };
}

/** A night's capture passes through here, and btoa is 3 times as fast as base64-js. */
function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    const slice = bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT);
    binary += Reflect.apply(String.fromCharCode, null, slice);
  }
  return btoa(binary);
}
