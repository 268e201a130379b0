import {BehaviorSubject} from 'rxjs';
import type {ValueObservable} from '@helpers/ValueObservable';
import {
  getStorageStatus,
  type StorageStatus,
} from '@modules/clips/helpers/storageLimits';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {FileSystem} from '@nativeModules/FileSystem';

export interface StorageWatcher {
  readonly status$: ValueObservable<StorageStatus>;
  /** Returns the last reading, or Infinity before the first one. */
  getFreeBytes(): number;
  /** Never rejects. */
  refresh(): Promise<void>;
}

export function createStorageWatcher(
  fileSystem: FileSystem,
  crashSink: CrashSink,
): StorageWatcher {
  let freeBytes = Infinity;
  const status$ = new BehaviorSubject(getStorageStatus(freeBytes));
  return {
    status$,
    getFreeBytes: () => freeBytes,
    async refresh() {
      try {
        freeBytes = await fileSystem.getFreeBytes();
      } catch (error) {
        crashSink.report(error);
        return;
      }
      const status = getStorageStatus(freeBytes);
      if ('freeBytes' in status || status.level !== status$.value.level) {
        status$.next(status);
      }
    },
  };
}
