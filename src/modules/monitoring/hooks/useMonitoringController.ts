import {createServiceContext} from '@hooks/createServiceContext';
import type {MonitoringController} from '../types/MonitoringController';

export const [MonitoringControllerProvider, useMonitoringController] =
  createServiceContext<MonitoringController>('MonitoringController');
