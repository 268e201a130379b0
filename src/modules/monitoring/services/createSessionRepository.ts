import {Subject, type Observable} from 'rxjs';
import {z} from 'zod';
import {
  getStartOfLocalDate,
  listLocalDates,
  toLocalDate,
  type LocalDate,
  type LocalDateRange,
} from '@helpers/localDate';
import {createDayIndex} from '@helpers/storage/createDayIndex';
import {listRecords} from '@helpers/storage/listRecords';
import {readRecord} from '@helpers/storage/readRecord';
import {writeRecord} from '@helpers/storage/writeRecord';
import type {Clock} from '@nativeModules/Clock';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {KeyValueStores} from '@nativeModules/KeyValueStore';
import {getMonitoredIntervals} from '../helpers/getMonitoredIntervals';
import {mergeIntervals} from '../helpers/mergeIntervals';
import {checkpointSchema, type Checkpoint} from '../types/Checkpoint';
import {
  sessionSchema,
  type MonitoringSession,
} from '../types/MonitoringSession';
import type {TimeInterval} from '../types/TimeInterval';

const LAST_SESSION_KEY = 'lastSessionId';

/** A session is stored as a checkpoint until it stops, and then as a record. */
export interface SessionRepository {
  /** Emits when a stopped session is saved, not for checkpoints. */
  readonly changes$: Observable<void>;
  saveStoppedSession(session: MonitoringSession): void;
  getSession(id: string): MonitoringSession | undefined;
  /** Returns the session that stopped most recently. */
  getLastSession(): MonitoringSession | undefined;
  /** Returns the stopped sessions that touch `range`, oldest first. */
  listSessions(range: LocalDateRange): MonitoringSession[];
  /**
   * Returns when the app was listening within `range`, including the running
   * session. The intervals are disjoint and ascending.
   */
  listMonitoredIntervals(range: LocalDateRange): TimeInterval[];
  /** Returns the first and last date of the stopped sessions. */
  getDateRange(): LocalDateRange | null;
  saveCheckpoint(checkpoint: Checkpoint): void;
  listCheckpoints(): Checkpoint[];
  removeCheckpoint(sessionId: string): void;
}

interface Dependencies {
  stores: KeyValueStores;
  clock: Clock;
  crashSink: CrashSink;
}

export function createSessionRepository({
  stores,
  clock,
  crashSink,
}: Dependencies): SessionRepository {
  const changes$ = new Subject<void>();
  const dayIndex = createDayIndex({
    name: 'sessions',
    indexStore: stores.dayIndex,
    recordStore: stores.sessions,
    getRecordDates(id) {
      const session = getSession(id);
      return session ? listSessionDates(session) : [];
    },
    clock,
    crashSink,
  });

  function getSession(id: string): MonitoringSession | undefined {
    return readRecord(stores.sessions, id, sessionSchema, crashSink);
  }

  function listSessions(range: LocalDateRange): MonitoringSession[] {
    return dayIndex
      .listIds(range)
      .flatMap(id => getSession(id) ?? [])
      .sort((first, second) => (first.startedAt < second.startedAt ? -1 : 1));
  }

  function listCheckpoints(): Checkpoint[] {
    return listRecords(stores.checkpoints, '', checkpointSchema, crashSink);
  }

  return {
    changes$,
    saveStoppedSession(session) {
      writeRecord(stores.general, LAST_SESSION_KEY, session.id);
      dayIndex.updateRecord(session.id, listSessionDates(session), () =>
        writeRecord(stores.sessions, session.id, session),
      );
      changes$.next();
    },
    getSession,
    getLastSession() {
      const id = readRecord(
        stores.general,
        LAST_SESSION_KEY,
        z.string(),
        crashSink,
      );
      return id === undefined ? undefined : getSession(id);
    },
    listSessions,
    listMonitoredIntervals(range) {
      const intervals = [
        ...listSessions(range).flatMap(getStoppedSessionIntervals),
        ...listCheckpoints().flatMap(({session, lastSampleAt}) =>
          getMonitoredIntervals(session, session.endedAt ?? lastSampleAt),
        ),
      ];
      return mergeIntervals(intervals, {
        startMs: getStartOfLocalDate(range.from).getTime(),
        endMs: getStartOfLocalDate(range.to, 1).getTime(),
      });
    },
    getDateRange: dayIndex.getDateRange,
    saveCheckpoint: checkpoint =>
      writeRecord(stores.checkpoints, checkpoint.session.id, checkpoint),
    listCheckpoints,
    removeCheckpoint: sessionId => stores.checkpoints.remove(sessionId),
  };
}

function getStoppedSessionIntervals(
  session: MonitoringSession,
): TimeInterval[] {
  return getMonitoredIntervals(session, session.endedAt ?? session.startedAt);
}

function listSessionDates(session: MonitoringSession): LocalDate[] {
  const monitoredDates = getStoppedSessionIntervals(session).flatMap(
    ({startMs, endMs}) =>
      listLocalDates({from: toLocalDate(startMs), to: toLocalDate(endMs)}),
  );
  return [...new Set([toLocalDate(session.startedAt), ...monitoredDates])];
}
