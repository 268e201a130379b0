import type {MonitoringStatus} from '../types/MonitoringStatus';
import {useFocusedValue} from './useFocusedValue';
import {useMonitoringController} from './useMonitoringController';

export function useMonitoringStatus(): MonitoringStatus {
  return useFocusedValue(useMonitoringController().status$);
}
