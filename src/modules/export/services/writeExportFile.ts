import {assertNotAborted} from '@helpers/assertNotAborted';
import {generateId} from '@helpers/generateId';
import {sumBy} from '@helpers/sumBy';
import {
  FULL_STORAGE_BYTES,
  MEGABYTE,
} from '@modules/clips/helpers/storageLimits';
import type {ExportDependencies} from '../types/ExportDependencies';
import {InsufficientSpaceError} from '../types/InsufficientSpaceError';

const OUTPUT_DIRECTORY_NAME = 'exports';
const STAGING_DIRECTORY_NAME = 'export-staging';
/** The margin covers 10 minutes of capture growth during the export. */
const MONITORING_RESERVE_BYTES = FULL_STORAGE_BYTES + 5 * MEGABYTE;

interface ExportFileJob {
  fileName: string;
  /** The most that `writeFile` stores at one time. */
  peakBytes: number;
  signal: AbortSignal | undefined;
  /** `stagingDirectory` is empty, and is removed afterwards. */
  writeFile(targetPath: string, stagingDirectory: string): Promise<void>;
}

/**
 * Writes a file in a staging directory, then replaces the previous export with
 * it and returns its path. The file stays in the cache until the next export,
 * because on Android the receiving app reads it after the share call resolves.
 */
export async function writeExportFile(
  {fileName, peakBytes, signal, writeFile}: ExportFileJob,
  dependencies: ExportDependencies,
): Promise<string> {
  const {fileSystem} = dependencies.native;
  const outputDirectory = `${fileSystem.cacheDirectory}/${OUTPUT_DIRECTORY_NAME}`;
  const stagingRoot = `${fileSystem.cacheDirectory}/${STAGING_DIRECTORY_NAME}`;
  // Unique, because the archiver of an aborted export can still be writing.
  const stagingDirectory = `${stagingRoot}/${generateId()}`;
  const stagedPath = `${stagingDirectory}/${fileName}`;
  const outputPath = `${outputDirectory}/${fileName}`;
  const removeOrReport = (path: string) =>
    fileSystem.remove(path).catch(dependencies.crashSink.report);

  await removeOrReport(stagingRoot);
  await ensureFreeSpace(peakBytes, outputDirectory, dependencies);
  try {
    await fileSystem.makeDirectory(stagingDirectory);
    await writeFile(stagedPath, stagingDirectory);
    assertNotAborted(signal);
    await fileSystem.remove(outputDirectory);
    await fileSystem.makeDirectory(outputDirectory);
    await fileSystem.moveFile(stagedPath, outputPath);
    return outputPath;
  } finally {
    await removeOrReport(stagingDirectory);
  }
}

/** Removes the previous export early only if the new one needs its space. */
async function ensureFreeSpace(
  peakBytes: number,
  outputDirectory: string,
  {native: {fileSystem}, monitoringController}: ExportDependencies,
): Promise<void> {
  const isMonitoring = monitoringController.status$.getValue().phase !== 'idle';
  const requiredBytes =
    peakBytes + (isMonitoring ? MONITORING_RESERVE_BYTES : 0);
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes >= requiredBytes) {
    return;
  }
  const hasPreviousExport = await fileSystem.exists(outputDirectory);
  const previousFiles = hasPreviousExport
    ? await fileSystem.listFiles(outputDirectory)
    : [];
  const availableBytes =
    freeBytes + sumBy(previousFiles, file => file.sizeBytes);
  if (availableBytes < requiredBytes) {
    throw new InsufficientSpaceError(requiredBytes, availableBytes);
  }
  await fileSystem.remove(outputDirectory);
}
