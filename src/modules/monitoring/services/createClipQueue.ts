import {z} from 'zod';
import {createTaskQueue} from '@helpers/createTaskQueue';
import {readRecord} from '@helpers/storage/readRecord';
import {writeRecord} from '@helpers/storage/writeRecord';
import {FULL_STORAGE_BYTES} from '@modules/clips/helpers/storageLimits';
import type {AudioFiles} from '@modules/clips/services/createAudioFiles';
import {extractClip} from '@modules/clips/services/extractClip';
import {clipRangeSchema, type ClipRange} from '@modules/clips/types/ClipRange';
import type {IncidentRepository} from '@modules/incidents/services/createIncidentRepository';
import type {IncidentChanges} from '@modules/incidents/types/Incident';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {NativeServices} from '@nativeModules/NativeServices';
import type {CaptureManager} from './createCaptureManager';

const KEY_PREFIX = 'pendingClip/';
/** The first attempt, the retry at Stop and the retry at the next launch. */
const MAX_ATTEMPT_COUNT = 3;

const pendingClipSchema = z.object({
  clipRange: clipRangeSchema,
  failureCount: z.int().nonnegative(),
});

type PendingClip = z.infer<typeof pendingClipSchema>;

/** A failed clip is retried at 'stop' and 'launch', and abandoned only at 'launch'. */
export type ExtractionTrigger = 'progress' | 'stop' | 'launch';

/** The stored list of clips that are still to be cut from their captures. */
export interface ClipQueue {
  addClip(incidentId: string, clipRange: ClipRange): void;
  /** True if a clip was added or was waiting for its audio since the last run. */
  hasWaitingClips(): boolean;
  /** Extracts the clips whose audio is complete, then removes unused captures. Never rejects. */
  processClips(trigger: ExtractionTrigger): Promise<void>;
}

interface Dependencies {
  native: NativeServices;
  audioFiles: AudioFiles;
  captureManager: CaptureManager;
  incidentRepository: IncidentRepository;
  crashSink: CrashSink;
  /** Keeps a capture that no pending clip refers to yet. */
  isCaptureReferenced(captureId: string): boolean;
}

export function createClipQueue({
  native: {fileSystem, stores},
  audioFiles,
  captureManager,
  incidentRepository,
  crashSink,
  isCaptureReferenced,
}: Dependencies): ClipQueue {
  const store = stores.general;
  const enqueue = createTaskQueue();
  let hasWaitingClips = false;

  function listIncidentIds(): string[] {
    return store
      .getAllKeys()
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length));
  }

  function readPendingClip(incidentId: string): PendingClip | undefined {
    return readRecord(
      store,
      KEY_PREFIX + incidentId,
      pendingClipSchema,
      crashSink,
    );
  }

  function isAudioComplete({captureId, endFrameIndex}: ClipRange): boolean {
    const capture = captureManager.getUnfinishedCapture();
    return (
      capture?.id !== captureId ||
      capture.cursor.getLocation().frameIndex >= endFrameIndex
    );
  }

  function needsClip(incidentId: string): boolean {
    const incident = incidentRepository.getIncident(incidentId);
    return incident?.audioUnavailableReason === 'pending';
  }

  /** Returns null if the clip stays pending. */
  async function attemptExtraction(
    incidentId: string,
    {clipRange, failureCount}: PendingClip,
    trigger: ExtractionTrigger,
  ): Promise<IncidentChanges | null> {
    try {
      if ((await fileSystem.getFreeBytes()) < FULL_STORAGE_BYTES) {
        return {audioUnavailableReason: 'storageFull'};
      }
      const clip = await extractClip(incidentId, clipRange, {
        audioFiles,
        fileSystem,
      });
      return {...clip, audioUnavailableReason: null};
    } catch (error) {
      crashSink.report(error);
    }
    if (trigger === 'launch' && failureCount + 1 >= MAX_ATTEMPT_COUNT) {
      return {audioUnavailableReason: 'extractionFailed'};
    }
    writeRecord(store, KEY_PREFIX + incidentId, {
      clipRange,
      failureCount: failureCount + 1,
    });
    return null;
  }

  async function processClip(incidentId: string, trigger: ExtractionTrigger) {
    const pendingClip = readPendingClip(incidentId);
    if (pendingClip && pendingClip.failureCount > 0 && trigger === 'progress') {
      return;
    }
    if (pendingClip && !isAudioComplete(pendingClip.clipRange)) {
      hasWaitingClips = true;
      return;
    }
    if (needsClip(incidentId)) {
      const changes: IncidentChanges | null = pendingClip
        ? await attemptExtraction(incidentId, pendingClip, trigger)
        : {audioUnavailableReason: 'extractionFailed'};
      if (!changes) {
        return;
      }
      incidentRepository.updateIncident(incidentId, changes);
    }
    if (!incidentRepository.hasRecord(incidentId)) {
      // The user deleted the incident while its clip was pending.
      await fileSystem.remove(
        audioFiles.getClipPath(audioFiles.getAudioUri(incidentId)),
      );
    }
    // The record's write can have been repeated, with its clip, during the removal.
    if (!needsClip(incidentId)) {
      store.remove(KEY_PREFIX + incidentId);
    }
  }

  function isCaptureInUse(captureId: string): boolean {
    return (
      captureManager.getUnfinishedCapture()?.id === captureId ||
      isCaptureReferenced(captureId) ||
      listIncidentIds().some(
        incidentId =>
          readPendingClip(incidentId)?.clipRange.captureId === captureId,
      )
    );
  }

  return {
    addClip(incidentId, clipRange) {
      writeRecord(store, KEY_PREFIX + incidentId, {clipRange, failureCount: 0});
      hasWaitingClips = true;
    },
    hasWaitingClips: () => hasWaitingClips,
    processClips(trigger) {
      hasWaitingClips = false;
      return enqueue(async () => {
        for (const incidentId of listIncidentIds()) {
          await processClip(incidentId, trigger).catch(crashSink.report);
        }
        await audioFiles.removeTemporaryFiles(isCaptureInUse);
      }).catch(crashSink.report);
    },
  };
}
