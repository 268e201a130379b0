import {filter, merge, type Subscription} from 'rxjs';
import {createTaskQueue} from '@helpers/createTaskQueue';
import type {NetworkStatus} from '@nativeModules/NetworkStatus';
import type {CrashReport} from '../types/CrashReport';
import type {CrashQueue} from './createCrashQueue';

const REQUEST_TIMEOUT_MS = 15_000;

interface Dependencies {
  crashQueue: CrashQueue;
  networkStatus: NetworkStatus;
  /** Nothing is sent if this is empty. */
  crashReportUrl: string;
}

/** Posts the queue now, after each new report and whenever the device reconnects. */
export function startCrashDelivery({
  crashQueue,
  networkStatus,
  crashReportUrl,
}: Dependencies): Subscription {
  const enqueue = createTaskQueue();

  async function deliverReports() {
    while (networkStatus.isOnline$.getValue()) {
      const [report] = crashQueue.listReports();
      if (!report || !(await postReport(crashReportUrl, report))) {
        return;
      }
      crashQueue.removeReport(report.id);
    }
  }

  return merge(networkStatus.isOnline$, crashQueue.reportAdded$)
    .pipe(filter(() => crashReportUrl !== ''))
    .subscribe(() => enqueue(deliverReports).catch(crashQueue.report));
}

/** Resolves with true only for a 2xx response. */
async function postReport(url: string, report: CrashReport): Promise<boolean> {
  const abortController = new AbortController();
  const timeout = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(report),
      signal: abortController.signal,
    });
    return response.ok;
  } catch {
    return false;
  } finally {
    clearTimeout(timeout);
  }
}
