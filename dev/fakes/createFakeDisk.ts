import {createEmitter} from '@helpers/createEmitter';
import {createChunkedFile, type ChunkedFile} from './createChunkedFile';

export const DOCUMENT_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';
const DEFAULT_CAPACITY_BYTES = 32 * 1024 ** 3;

export type FakeDisk = ReturnType<typeof createFakeDisk>;

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * The files of a device, which outlive a process. Other fakes and tests use it
 * directly, so the operation hook and the app's process do not affect them.
 */
export function createFakeDisk() {
  const files = new Map<string, ChunkedFile>();
  const directories = new Set([DOCUMENT_DIRECTORY, CACHE_DIRECTORY]);
  const changes = createEmitter<string>();
  let capacityBytes = DEFAULT_CAPACITY_BYTES;
  let usedBytes = 0;

  const exists = (path: string) => files.has(path) || directories.has(path);
  const getFreeBytes = () => Math.max(0, capacityBytes - usedBytes);

  function getFile(path: string): ChunkedFile {
    const file = files.get(path);
    if (!file) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return file;
  }

  function assertDirectory(path: string) {
    if (!directories.has(path)) {
      throw new Error(`ENOENT: no directory at ${path}`);
    }
  }

  function assertUnusedPath(path: string) {
    assertDirectory(getParentPath(path));
    if (exists(path)) {
      throw new Error(`EEXIST: ${path} exists`);
    }
  }

  function makeDirectory(path: string) {
    if (directories.has(path)) {
      return;
    }
    if (!path.includes('/')) {
      throw new Error('EACCES: the path is outside the directories of the app');
    }
    makeDirectory(getParentPath(path));
    assertUnusedPath(path);
    directories.add(path);
  }

  function removeFile(path: string) {
    usedBytes -= files.get(path)?.getSizeBytes() ?? 0;
    files.delete(path);
    changes.emit(path);
  }

  /** Like a real append, it creates a missing file even if the disk is full. */
  function appendBytes(path: string, bytes: Uint8Array) {
    if (!files.has(path)) {
      assertUnusedPath(path);
      files.set(path, createChunkedFile());
    }
    if (bytes.length > getFreeBytes()) {
      throw new Error(`ENOSPC: no space for ${bytes.length} bytes in ${path}`);
    }
    getFile(path).append(bytes);
    usedBytes += bytes.length;
    changes.emit(path);
  }

  /** Lists the files at any depth under `directoryPath`, sorted. */
  function listPaths(directoryPath = ''): string[] {
    return [...files.keys()]
      .filter(path => path.startsWith(`${directoryPath}/`))
      .sort();
  }

  return {
    exists,
    isFile: (path: string) => files.has(path),
    assertDirectory,
    assertUnusedPath,
    makeDirectory,
    appendBytes,
    listPaths,
    getFreeBytes,
    /** Reports the path of each file that changes or is removed. */
    onChange: changes.subscribe,
    getSizeBytes: (path: string) => getFile(path).getSizeBytes(),
    readBytes: (path: string, byteOffset?: number, byteCount?: number) =>
      getFile(path).read(byteOffset, byteCount),
    writeBytes(path: string, bytes: Uint8Array) {
      removeFile(path);
      appendBytes(path, bytes);
    },
    move(sourcePath: string, targetPath: string) {
      assertUnusedPath(targetPath);
      files.set(targetPath, getFile(sourcePath));
      files.delete(sourcePath);
      changes.emit(sourcePath);
      changes.emit(targetPath);
    },
    remove(path: string) {
      removeFile(path);
      if (!directories.delete(path)) {
        return;
      }
      listPaths(path).forEach(removeFile);
      [...directories]
        .filter(directory => directory.startsWith(`${path}/`))
        .forEach(directory => directories.delete(directory));
    },
    /** Sets the capacity, so later writes and removals change the figure. */
    setFreeBytes(freeBytes = DEFAULT_CAPACITY_BYTES) {
      capacityBytes = usedBytes + freeBytes;
    },
  };
}
