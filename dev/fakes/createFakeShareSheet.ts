import {createEmitter} from '@helpers/createEmitter';
import type {SharedFile, ShareSheet} from '@nativeModules/ShareSheet';
import {createCallFaults} from './createCallFaults';
import {CACHE_DIRECTORY, type FakeDisk} from './createFakeDisk';

export interface RecordedShare extends SharedFile {
  /** The contents of the file at the time of the call. */
  bytes: Uint8Array<ArrayBuffer>;
}

interface FakeShareSheet extends ShareSheet {
  /** Every successful share, in order. */
  readonly shares: RecordedShare[];
  onShare(listener: (share: RecordedShare) => void): void;
  failNextShare(error?: Error): void;
  /** Returns the function that closes the sheet. */
  holdNextShare(): () => void;
}

export function createFakeShareSheet(disk: FakeDisk): FakeShareSheet {
  const shares: RecordedShare[] = [];
  const shareEvents = createEmitter<RecordedShare>();
  const faults = createCallFaults('ShareSheet.shareFile');

  return {
    shares,
    onShare: shareEvents.subscribe,
    failNextShare: faults.failNext,
    holdNextShare: faults.holdNext,
    async shareFile({path, mimeType}) {
      if (!path.startsWith(`${CACHE_DIRECTORY}/`)) {
        throw new Error(`path (${path}) must be inside ${CACHE_DIRECTORY}`);
      }
      const share = {path, mimeType, bytes: disk.readBytes(path)};
      await faults.applyFaults();
      shares.push(share);
      shareEvents.emit(share);
    },
  };
}
