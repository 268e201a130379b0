import type {AppLifecycle} from './AppLifecycle';
import type {Archiver} from './Archiver';
import type {AudioPlayer} from './AudioPlayer';
import type {Clock} from './Clock';
import type {DatePicker} from './DatePicker';
import type {DeviceInfo} from './DeviceInfo';
import type {FileSystem} from './FileSystem';
import type {ForegroundService} from './ForegroundService';
import type {GlobalErrors} from './GlobalErrors';
import type {KeyValueStores} from './KeyValueStore';
import type {NetworkStatus} from './NetworkStatus';
import type {Permissions} from './Permissions';
import type {Recorder} from './Recorder';
import type {ShareSheet} from './ShareSheet';

/** Every device capability that the app uses. An entry point supplies them. */
export interface NativeServices {
  appLifecycle: AppLifecycle;
  archiver: Archiver;
  audioPlayer: AudioPlayer;
  clock: Clock;
  datePicker: DatePicker;
  deviceInfo: DeviceInfo;
  fileSystem: FileSystem;
  foregroundService: ForegroundService;
  globalErrors: GlobalErrors;
  networkStatus: NetworkStatus;
  permissions: Permissions;
  recorder: Recorder;
  shareSheet: ShareSheet;
  stores: KeyValueStores;
}
