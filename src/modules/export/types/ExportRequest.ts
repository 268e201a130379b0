import type {SharedFile} from '@nativeModules/ShareSheet';
import type {ExportDependencies} from './ExportDependencies';
import type {ExportSelection} from './ExportLog';

export interface ExportProgress {
  stage: 'reading' | 'copyingClips' | 'writingDocuments' | 'compressing';
  /** Of the whole export, from 0 to 1. */
  fraction: number;
}

export interface ExportRequest extends ExportSelection {
  signal?: AbortSignal;
  onProgress?(progress: ExportProgress): void;
}

/** Rejects with InsufficientSpaceError, and when the request's signal aborts. */
export type CreateExportFile = (
  request: ExportRequest,
  dependencies: ExportDependencies,
) => Promise<SharedFile>;
