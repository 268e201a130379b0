import {runAndReport} from '@helpers/runAndReport';
import type {IncidentRepository} from '@modules/incidents/services/createIncidentRepository';
import type {CrashSink} from '@nativeModules/CrashSink';
import {stopSession} from '../helpers/stopSession';
import type {IncidentDraft} from '../types/Checkpoint';
import type {MonitoringSession, StopReason} from '../types/MonitoringSession';
import type {ClipQueue} from './createClipQueue';
import type {SessionRepository} from './createSessionRepository';

/**
 * Writes sessions and incidents in an order that survives a forced close. A
 * failed write does not throw; it is repeated at each later write.
 */
export interface SessionJournal {
  saveIncident(draft: IncidentDraft): void;
  saveProgress(
    session: MonitoringSession,
    lastSampleAt: string,
    openDraft: IncidentDraft | null,
  ): void;
  saveStoppedSession(session: MonitoringSession): void;
  retryFailedWrites(): void;
  /**
   * Finishes the stored checkpoints. No session may be running. Returns the
   * sessions that were still open, oldest first.
   */
  recoverSessions(stopReason: StopReason): MonitoringSession[];
  /** True while an incident that is not saved yet needs the capture's audio. */
  referencesCapture(captureId: string): boolean;
}

interface Dependencies {
  clipQueue: Pick<ClipQueue, 'addClip'>;
  incidentRepository: IncidentRepository;
  sessionRepository: SessionRepository;
  crashSink: CrashSink;
  /** Called after each attempt, with false while anything is unsaved. */
  onWriteResult(isEverythingSaved: boolean): void;
}

export function createSessionJournal({
  clipQueue,
  incidentRepository,
  sessionRepository,
  crashSink,
  onWriteResult,
}: Dependencies): SessionJournal {
  let unsavedDrafts: IncidentDraft[] = [];
  let unsavedSessions: MonitoringSession[] = [];
  let isCheckpointSaved = true;

  function writeIncident({incident, levelSamples, clipRange}: IncidentDraft) {
    // A checkpoint can hold an older draft of an incident that was then saved.
    if (!incidentRepository.hasRecord(incident.id)) {
      clipQueue.addClip(incident.id, clipRange);
      incidentRepository.addIncident(incident, levelSamples);
    }
  }

  function writeSession(session: MonitoringSession) {
    sessionRepository.saveStoppedSession(session);
    sessionRepository.removeCheckpoint(session.id);
  }

  function writeUnsavedRecords() {
    unsavedDrafts = unsavedDrafts.filter(
      draft => !runAndReport(crashSink, () => writeIncident(draft)),
    );
    // A checkpoint stays for as long as it holds the only copy of a draft.
    if (unsavedDrafts.length === 0) {
      unsavedSessions = unsavedSessions.filter(
        session => !runAndReport(crashSink, () => writeSession(session)),
      );
    }
    onWriteResult(
      isCheckpointSaved && unsavedDrafts.length + unsavedSessions.length === 0,
    );
  }

  function writeCheckpoint(
    session: MonitoringSession,
    lastSampleAt: string,
    openDraft: IncidentDraft | null,
  ): boolean {
    const drafts = unsavedDrafts.concat(openDraft ?? []);
    return runAndReport(crashSink, () =>
      sessionRepository.saveCheckpoint({session, lastSampleAt, drafts}),
    );
  }

  return {
    saveIncident(draft) {
      unsavedDrafts.push(draft);
      writeUnsavedRecords();
    },
    saveProgress(session, lastSampleAt, openDraft) {
      isCheckpointSaved = writeCheckpoint(session, lastSampleAt, openDraft);
      writeUnsavedRecords();
    },
    saveStoppedSession(session) {
      writeCheckpoint(session, session.endedAt ?? session.startedAt, null);
      // From here on, only the session's record matters.
      isCheckpointSaved = true;
      unsavedSessions.push(session);
      writeUnsavedRecords();
    },
    retryFailedWrites: writeUnsavedRecords,
    recoverSessions(stopReason) {
      const checkpoints = sessionRepository
        .listCheckpoints()
        .sort((first, second) =>
          first.lastSampleAt < second.lastSampleAt ? -1 : 1,
        );
      const recoveredSessions: MonitoringSession[] = [];
      for (const {session, lastSampleAt, drafts} of checkpoints) {
        unsavedDrafts.push(...drafts);
        if (session.state === 'stopped') {
          unsavedSessions.push(session);
        } else {
          const stoppedSession = stopSession(session, lastSampleAt, stopReason);
          unsavedSessions.push(stoppedSession);
          recoveredSessions.push(stoppedSession);
        }
      }
      writeUnsavedRecords();
      return recoveredSessions;
    },
    referencesCapture: captureId =>
      sessionRepository
        .listCheckpoints()
        .flatMap(checkpoint => checkpoint.drafts)
        .concat(unsavedDrafts)
        .some(draft => draft.clipRange.captureId === captureId),
  };
}
