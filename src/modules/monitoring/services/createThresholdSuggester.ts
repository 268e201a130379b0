import {BehaviorSubject} from 'rxjs';
import type {ValueObservable} from '@helpers/ValueObservable';
import {calculateSuggestion} from '../helpers/calculateSuggestion';
import type {ThresholdSuggestion} from '../types/MonitoringStatus';
import type {TimedLevel} from '../types/TimeInterval';

const MEASUREMENT_MS = 10_000;

export interface ThresholdSuggester {
  readonly suggestion$: ValueObservable<ThresholdSuggestion>;
  isMeasuring(): boolean;
  beginMeasurement(): void;
  /** Does nothing unless a measurement is running. */
  addLevel(level: TimedLevel): void;
  /** Does nothing unless a measurement is running. */
  abortMeasurement(phase: 'idle' | 'failed'): void;
  dismiss(): void;
}

export function createThresholdSuggester(): ThresholdSuggester {
  const suggestion$ = new BehaviorSubject<ThresholdSuggestion>({phase: 'idle'});
  let levelsDb: number[] = [];
  let remainingMs = 0;

  const isMeasuring = () => suggestion$.value.phase === 'measuring';

  function publishCountdown() {
    const remainingSeconds = Math.ceil(remainingMs / 1000);
    const current = suggestion$.value;
    if (
      current.phase !== 'measuring' ||
      current.remainingSeconds !== remainingSeconds
    ) {
      suggestion$.next({phase: 'measuring', remainingSeconds});
    }
  }

  return {
    suggestion$,
    isMeasuring,
    beginMeasurement() {
      levelsDb = [];
      remainingMs = MEASUREMENT_MS;
      publishCountdown();
    },
    addLevel({levelDb, startMs, endMs}) {
      if (!isMeasuring()) {
        return;
      }
      levelsDb.push(levelDb);
      remainingMs -= endMs - startMs;
      if (remainingMs > 0) {
        publishCountdown();
      } else {
        suggestion$.next({phase: 'offered', ...calculateSuggestion(levelsDb)});
      }
    },
    abortMeasurement(phase) {
      if (isMeasuring()) {
        suggestion$.next({phase});
      }
    },
    dismiss: () => suggestion$.next({phase: 'idle'}),
  };
}
