import type {TFunction} from 'i18next';
import type {Formatters} from '@helpers/createFormatters';
import type {TimeInterval} from '@modules/monitoring/types/TimeInterval';
import type {Settings} from '@modules/settings/types/Settings';
import type {DeviceInfo} from '@nativeModules/DeviceInfo';
import type {ExportLog} from './ExportLog';

/** Everything that report.html is rendered from. */
export interface ReportContext {
  log: ExportLog;
  /** Relative to the archive's root. An incident with no clip has no entry. */
  clipPathById: ReadonlyMap<string, string>;
  monitoredIntervals: TimeInterval[];
  settings: Settings;
  platform: DeviceInfo['platform'];
  timeZone: string;
  createdAtMs: number;
  language: string;
  t: TFunction;
  formatters: Formatters;
}
