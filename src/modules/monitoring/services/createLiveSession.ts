import {BehaviorSubject} from 'rxjs';
import type {ValueObservable} from '@helpers/ValueObservable';
import type {Settings} from '@modules/settings/types/Settings';
import type {Clock} from '@nativeModules/Clock';
import type {StopReason} from '../types/MonitoringSession';
import type {LiveReading, MonitoringStatus} from '../types/MonitoringStatus';
import type {TimedLevel} from '../types/TimeInterval';
import type {Capture} from './createCapture';
import type {SessionJournal} from './createSessionJournal';
import {
  createSessionTracker,
  type SessionTracker,
} from './createSessionTracker';

/** The room's echo of a played clip dies away within this time. */
const PLAYBACK_GUARD_MS = 500;
/** A clock that is set back further starts a new session, which keeps each in order. */
const MAX_CLOCK_SETBACK_MS = 2000;

export type SuspensionReason = 'interruption' | 'restartFailed';

/** The running session, if any, and the status and readings that follow from it. */
export interface LiveSession {
  readonly status$: ValueObservable<MonitoringStatus>;
  readonly reading$: ValueObservable<LiveReading | null>;
  isOpen(): boolean;
  /** True while the session is open and not suspended, and so needs the recorder. */
  isActive(): boolean;
  isPlaybackActive(): boolean;
  hasOpenIncident(): boolean;
  /** True if the open incident has reached minEventMs. */
  hasQualifyingIncident(): boolean;
  getQuietMs(): number;
  /** Returns the end of the last level, or the current time without a session. */
  getMonitoredUntilMs(): number;
  setStarting(isStarting: boolean): void;
  /** Opens a session at `startMs`, or resumes the suspended one. */
  activate(startMs: number): void;
  suspend(reason: SuspensionReason): void;
  stop(stopReason: StopReason): void;
  addLevel(level: TimedLevel, capture: Capture): void;
  closeIncident(): void;
  setPlaybackActive(isActive: boolean): void;
}

interface Dependencies {
  clock: Clock;
  journal: SessionJournal;
  getSettings(): Settings;
}

export function createLiveSession(dependencies: Dependencies): LiveSession {
  const {clock} = dependencies;
  const status$ = new BehaviorSubject<MonitoringStatus>({phase: 'idle'});
  const reading$ = new BehaviorSubject<LiveReading | null>(null);
  let tracker: SessionTracker | null = null;
  let suspensionReason: SuspensionReason | null = null;
  let isStarting = false;
  let isPlaybackActive = false;

  function getStatus(): MonitoringStatus {
    if (!tracker) {
      return {phase: isStarting ? 'starting' : 'idle'};
    }
    if (suspensionReason || isPlaybackActive) {
      return {
        phase: 'paused',
        reason: suspensionReason ?? 'playback',
        pauseStartMs: tracker.getMonitoredUntilMs(),
      };
    }
    const incidentStartMs = tracker.getOpenIncidentStartMs();
    return incidentStartMs === null
      ? {phase: 'listening'}
      : {phase: 'recording', incidentStartMs};
  }

  const publishStatus = () => status$.next(getStatus());

  function restartAfterClockSetback(
    previous: SessionTracker,
    level: TimedLevel,
  ) {
    // A level that is merely late leaves the system clock ahead.
    const latestMs = Math.max(level.endMs, clock.getNowMs());
    if (previous.getEarliestLevelMs() - latestMs <= MAX_CLOCK_SETBACK_MS) {
      return previous;
    }
    previous.stop(previous.getMonitoredUntilMs(), 'clockChanged');
    return createSessionTracker(level.startMs, dependencies);
  }

  return {
    status$,
    reading$,
    isOpen: () => tracker !== null,
    isActive: () => tracker !== null && suspensionReason === null,
    isPlaybackActive: () => isPlaybackActive,
    hasOpenIncident: () => status$.value.phase === 'recording',
    hasQualifyingIncident: () => tracker?.hasQualifyingIncident() ?? false,
    getQuietMs: () => tracker?.getQuietMs() ?? 0,
    getMonitoredUntilMs: () =>
      tracker?.getMonitoredUntilMs() ?? clock.getNowMs(),
    setStarting(value) {
      isStarting = value;
      publishStatus();
    },
    activate(startMs) {
      tracker ??= createSessionTracker(startMs, dependencies);
      suspensionReason = null;
      publishStatus();
    },
    suspend(reason) {
      tracker?.pause(reason);
      suspensionReason = reason;
      publishStatus();
    },
    stop(stopReason) {
      tracker?.stop(clock.getNowMs(), stopReason);
      tracker = null;
      suspensionReason = null;
      reading$.next(null);
      publishStatus();
    },
    addLevel(level, capture) {
      if (!tracker || suspensionReason || isPlaybackActive) {
        return;
      }
      const previousStartMs = tracker.getOpenIncidentStartMs();
      tracker = restartAfterClockSetback(tracker, level);
      const reading = tracker.addLevel(level, capture);
      if (reading) {
        reading$.next(reading);
      }
      if (tracker.getOpenIncidentStartMs() !== previousStartMs) {
        publishStatus();
      }
    },
    closeIncident() {
      tracker?.closeIncident();
      publishStatus();
    },
    setPlaybackActive(isActive) {
      if (isActive === isPlaybackActive) {
        return;
      }
      isPlaybackActive = isActive;
      if (!isActive) {
        tracker?.ignoreUntil(clock.getNowMs() + PLAYBACK_GUARD_MS);
      } else if (!suspensionReason) {
        tracker?.closeIncident(clock.getNowMs());
        tracker?.pause('playback');
      }
      publishStatus();
    },
  };
}
