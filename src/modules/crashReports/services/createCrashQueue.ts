import {Subject, type Observable} from 'rxjs';
import {z} from 'zod';
import {generateId} from '@helpers/generateId';
import {runAndReport} from '@helpers/runAndReport';
import {readRecord} from '@helpers/storage/readRecord';
import {writeRecord} from '@helpers/storage/writeRecord';
import {toIsoTimestamp} from '@helpers/toIsoTimestamp';
import type {Clock} from '@nativeModules/Clock';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {DeviceInfo} from '@nativeModules/DeviceInfo';
import type {KeyValueStore} from '@nativeModules/KeyValueStore';
import {describeError} from '../helpers/describeError';
import {crashReportSchema, type CrashReport} from '../types/CrashReport';

const QUEUE_KEY = 'crashReports';
const MAX_REPORT_COUNT = 50;
const queueSchema = z.array(crashReportSchema);

/** A failure of the queue itself cannot be queued. */
const DISCARDING_SINK: CrashSink = {report: () => undefined};

export interface CrashQueue extends CrashSink {
  readonly reportAdded$: Observable<void>;
  /** Oldest first. Empty while disabled, even if the store could not be cleared. */
  listReports(): CrashReport[];
  removeReport(id: string): void;
  /** Disabling empties the queue. */
  setEnabled(isEnabled: boolean): void;
}

interface Dependencies {
  store: KeyValueStore;
  clock: Clock;
  deviceInfo: DeviceInfo;
  appVersion: string;
}

export function createCrashQueue({
  store,
  clock,
  deviceInfo,
  appVersion,
}: Dependencies): CrashQueue {
  const reportAdded$ = new Subject<void>();
  // A failure that recurs each second would otherwise displace all the others.
  const reportedErrors = new Set<string>();
  let isQueueEnabled = true;

  function listReports(): CrashReport[] {
    if (!isQueueEnabled) {
      return [];
    }
    return readRecord(store, QUEUE_KEY, queueSchema, DISCARDING_SINK) ?? [];
  }

  function addReport(error: unknown) {
    const description = describeError(error);
    if (reportedErrors.has(description.error)) {
      return;
    }
    const report: CrashReport = {
      id: generateId(),
      occurredAt: toIsoTimestamp(clock.getNowMs()),
      ...description,
      appVersion,
      os: `${deviceInfo.platform} ${deviceInfo.osVersion}`,
    };
    const reports = [...listReports(), report].slice(-MAX_REPORT_COUNT);
    writeRecord(store, QUEUE_KEY, reports);
    reportedErrors.add(description.error);
    reportAdded$.next();
  }

  return {
    reportAdded$,
    listReports,
    report(error) {
      if (isQueueEnabled) {
        runAndReport(DISCARDING_SINK, () => addReport(error));
      }
    },
    removeReport(id) {
      const reports = listReports().filter(report => report.id !== id);
      writeRecord(store, QUEUE_KEY, reports);
    },
    setEnabled(isEnabled) {
      isQueueEnabled = isEnabled;
      if (!isEnabled) {
        reportedErrors.clear();
        runAndReport(DISCARDING_SINK, () => store.remove(QUEUE_KEY));
      }
    },
  };
}
