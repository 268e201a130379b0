export interface ArchiveRequest {
  /** Its contents, without the directory itself, become the archive's root. */
  sourceDirectory: string;
  targetPath: string;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

export interface Archiver {
  /** Rejects when `signal` aborts, and may leave a partial file behind. */
  createZip(request: ArchiveRequest): Promise<void>;
}
