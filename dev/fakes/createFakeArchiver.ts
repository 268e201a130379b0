import {Zip, ZipPassThrough} from 'fflate';
import type {Archiver} from '@nativeModules/Archiver';
import {createCallFaults} from './createCallFaults';
import type {FakeDisk} from './createFakeDisk';
import type {FakeProcess} from './createFakeProcess';
import {flushPromises} from './flushPromises';

interface FakeArchiver extends Archiver {
  failNextZip(error?: Error): void;
  /** Holds the call halfway. Returns the function that lets it continue. */
  holdNextZip(): () => void;
}

/** Writes a real, uncompressed ZIP file, one entry in each macrotask. */
export function createFakeArchiver(
  disk: FakeDisk,
  appProcess: FakeProcess,
): FakeArchiver {
  const faults = createCallFaults('Archiver.createZip');

  return {
    failNextZip: faults.failNext,
    holdNextZip: faults.holdNext,
    async createZip({sourceDirectory, targetPath, onProgress, signal}) {
      const abortEvent = new Promise(resolve => {
        signal.addEventListener('abort', resolve);
      });
      const chunks: Uint8Array[] = [];
      const zip = new Zip((_error, chunk) => chunks.push(chunk));

      function writeChunks() {
        if (signal.aborted || !appProcess.isAlive()) {
          throw new Error(`createZip was aborted while writing ${targetPath}`);
        }
        chunks.splice(0).forEach(chunk => disk.appendBytes(targetPath, chunk));
      }

      disk.assertDirectory(sourceDirectory);
      if (appProcess.isAlive()) {
        disk.remove(targetPath);
      }
      const paths = disk.listPaths(sourceDirectory);
      for (const [index, path] of paths.entries()) {
        if (index === Math.floor(paths.length / 2)) {
          await Promise.race([faults.applyFaults(), abortEvent]);
        }
        const entry = new ZipPassThrough(
          path.slice(sourceDirectory.length + 1),
        );
        zip.add(entry);
        entry.push(disk.readBytes(path), true);
        writeChunks();
        onProgress((index + 1) / paths.length);
        await flushPromises();
      }
      zip.end();
      writeChunks();
    },
  };
}
