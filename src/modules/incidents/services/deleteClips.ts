import {splitIntoBatches} from '@helpers/splitIntoBatches';
import type {AudioFiles} from '@modules/clips/services/createAudioFiles';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {FileSystem} from '@nativeModules/FileSystem';
import {sumClipBytes} from '../helpers/sumClipBytes';
import type {IncidentClip} from '../types/IncidentClip';
import type {IncidentRepository} from './createIncidentRepository';
import {removeSharedClipCopy} from './shareClip';

const BATCH_SIZE = 50;

export interface ClipDeletionResult {
  deletedCount: number;
  failedCount: number;
  freedBytes: number;
}

interface Dependencies {
  audioFiles: AudioFiles;
  fileSystem: FileSystem;
  incidentRepository: IncidentRepository;
  crashSink: CrashSink;
}

/**
 * Deletes the files in the order of `clips` and keeps the records. A record
 * changes only after its file is removed, because a full disk fails the write.
 * Rejects, and starts no further batch, if a record write fails.
 */
export async function deleteClips(
  clips: readonly IncidentClip[],
  {audioFiles, fileSystem, incidentRepository, crashSink}: Dependencies,
): Promise<ClipDeletionResult> {
  let deletedCount = 0;
  let freedBytes = 0;

  await removeSharedClipCopy(fileSystem);
  for (const batch of splitIntoBatches(clips, BATCH_SIZE)) {
    const deletedClips: IncidentClip[] = [];
    for (const clip of batch) {
      try {
        await fileSystem.remove(audioFiles.getClipPath(clip.audioUri));
        deletedClips.push(clip);
      } catch (error) {
        crashSink.report(error);
      }
    }
    incidentRepository.updateIncidents(
      deletedClips.map(clip => clip.incidentId),
      () => ({audioUri: null, audioDeleted: true}),
    );
    deletedCount += deletedClips.length;
    freedBytes += sumClipBytes(deletedClips);
  }
  return {deletedCount, failedCount: clips.length - deletedCount, freedBytes};
}
