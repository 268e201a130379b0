import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  read,
  readDir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {FileSystem} from '../FileSystem';

export function createFileSystem(): FileSystem {
  return {
    documentDirectory: DocumentDirectoryPath,
    cacheDirectory: CachesDirectoryPath,
    // Android ignores the option; its manifest disables backups instead.
    makeDirectory: path => mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
    exists,
    async getFileSizeBytes(path) {
      const {size} = await stat(path);
      return size;
    },
    async listFiles(directoryPath) {
      const entries = await readDir(directoryPath);
      return entries
        .filter(entry => entry.isFile())
        .map(({name, size}) => ({name, sizeBytes: size}));
    },
    async readBase64(path, byteOffset, byteCount) {
      // For a length of 0, iOS would read to the end of the file.
      if (byteCount <= 0) {
        throw new RangeError(`byteCount (${byteCount}) must be greater than 0`);
      }
      return read(path, byteCount, byteOffset, 'base64');
    },
    writeBase64: (path, base64) => writeFile(path, base64, 'base64'),
    appendBase64: (path, base64) => appendFile(path, base64, 'base64'),
    writeText: (path, text) => writeFile(path, text, 'utf8'),
    copyFile,
    moveFile,
    async remove(path) {
      try {
        await unlink(path);
      } catch (error) {
        // unlink also rejects a missing path.
        if (await exists(path)) {
          throw error;
        }
      }
    },
    calculateSha256: path => hash(path, 'sha256'),
    async getFreeBytes() {
      const {freeSpace} = await getFSInfo();
      return freeSpace;
    },
  };
}
