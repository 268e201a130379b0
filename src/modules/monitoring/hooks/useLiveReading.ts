import type {LiveReading} from '../types/MonitoringStatus';
import {useFocusedValue} from './useFocusedValue';
import {useMonitoringController} from './useMonitoringController';

/** Causes a render for each sample, so only leaf components call it. */
export function useLiveReading(): LiveReading | null {
  return useFocusedValue(useMonitoringController().reading$);
}
