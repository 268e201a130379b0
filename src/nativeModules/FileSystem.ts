export interface FileEntry {
  name: string;
  sizeBytes: number;
}

/** Paths are absolute, with no scheme. A write needs its parent directory. */
export interface FileSystem {
  readonly documentDirectory: string;
  /** The system may purge it. It is the only directory Android can share. */
  readonly cacheDirectory: string;
  /** Creates missing parents too, and excludes the directory from backups. */
  makeDirectory(path: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** Rejects if the file is missing. */
  getFileSizeBytes(path: string): Promise<number>;
  /** Lists files, not subdirectories. Rejects if the directory is missing. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  /** The range must be non-empty and lie within the file. */
  readBase64(
    path: string,
    byteOffset: number,
    byteCount: number,
  ): Promise<string>;
  /** Creates or replaces the file. */
  writeBase64(path: string, base64: string): Promise<void>;
  appendBase64(path: string, base64: string): Promise<void>;
  /** Creates or replaces the file, encoded as UTF-8. */
  writeText(path: string, text: string): Promise<void>;
  /** `targetPath` must not exist. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** `targetPath` must not exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree. Resolves if the path is missing. */
  remove(path: string): Promise<void>;
  /** Resolves with the digest in lower-case hexadecimal. */
  calculateSha256(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
}
