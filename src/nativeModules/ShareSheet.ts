export interface SharedFile {
  /** An absolute path inside FileSystem.cacheDirectory. */
  path: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Resolves when the user cancels, too. */
  shareFile(file: SharedFile): Promise<void>;
}
