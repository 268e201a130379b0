import {assertNotAborted} from '@helpers/assertNotAborted';
import type {FileSystem} from '@nativeModules/FileSystem';
import {CLIP_DIRECTORY_NAME, getClipFileName} from '../helpers/fileNames';
import type {ExportDependencies} from '../types/ExportDependencies';
import type {ExportLog} from '../types/ExportLog';

export interface StagedClip {
  incidentId: string;
  /** Relative to the archive's root. */
  path: string;
  sha256: string;
}

interface StageClipsRequest {
  log: ExportLog;
  directory: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Copies and hashes natively, so that no audio passes through JS memory. */
export async function stageClips(
  {log, directory, signal, onProgress}: StageClipsRequest,
  {audioFiles, native: {fileSystem}}: ExportDependencies,
): Promise<StagedClip[]> {
  const rows = log.days.flatMap(day => day.rows);
  const clips: StagedClip[] = [];
  await fileSystem.makeDirectory(`${directory}/${CLIP_DIRECTORY_NAME}`);

  for (const [index, {id, audioUri, startedAt}] of rows.entries()) {
    assertNotAborted(signal);
    if (audioUri === null) {
      continue;
    }
    const fileName = getClipFileName(startedAt, index + 1, rows.length);
    const path = `${CLIP_DIRECTORY_NAME}/${fileName}`;
    const sourcePath = audioFiles.getClipPath(audioUri);
    const targetPath = `${directory}/${path}`;
    if (await copyIfPresent(fileSystem, sourcePath, targetPath)) {
      const sha256 = await fileSystem.calculateSha256(targetPath);
      clips.push({incidentId: id, path, sha256});
    }
    onProgress((index + 1) / rows.length);
  }
  return clips;
}

/** Returns false if `sourcePath` is missing. Any other failure is thrown. */
async function copyIfPresent(
  fileSystem: FileSystem,
  sourcePath: string,
  targetPath: string,
): Promise<boolean> {
  try {
    await fileSystem.copyFile(sourcePath, targetPath);
    return true;
  } catch (error) {
    if (await fileSystem.exists(sourcePath)) {
      throw error;
    }
    return false;
  }
}
