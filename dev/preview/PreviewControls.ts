import type {AppServices} from '@app/createAppServices';
import type {PermissionStatus} from '@nativeModules/Permissions';
import type {FakeDevice} from '../fakes/createFakeDevice';
import type {SampleDataName} from '../sampleData/loadSampleData';
import type {Simulation} from './startSimulation';

/** What the panel and browser tests use to drive the app's page. */
export interface PreviewControls extends Simulation {
  device: FakeDevice;
  services: AppServices;
  /** The element that plays the clips. */
  audio: HTMLAudioElement;
  /** Sends the app to the background and suspends its timers. */
  setLocked(isLocked: boolean): void;
  /** Takes the microphone in the way that the platform does. */
  setCallActive(isActive: boolean): void;
  /** A visit to the system settings: the app leaves the foreground and returns. */
  changeMicrophoneAccess(status: PermissionStatus): void;
  loadSampleData(name: SampleDataName): Promise<void>;
  /** Kills the process and saves what it left. A reload launches the app again. */
  forceClose(): Promise<void>;
  /** Deletes the device's data. A reload then shows a fresh install. */
  erase(): Promise<void>;
}

declare global {
  interface Window {
    /** Set on the app's page, when the app is about to render. */
    preview: PreviewControls;
  }
}
