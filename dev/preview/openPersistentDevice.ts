import {clear, entries, setMany} from 'idb-keyval';
import {createTaskQueue} from '@helpers/createTaskQueue';
import type {PermissionStatus} from '@nativeModules/Permissions';
import {createFakeDevice, type FakeDevice} from '../fakes/createFakeDevice';
import {getParentPath} from '../fakes/createFakeDisk';
import {mapStoreIds} from '../fakes/createFakeStores';
import type {PreviewOptions} from './previewOptions';

const SAVE_DELAY_MS = 100;
const SYSTEM_KEY = 'system';

interface SystemState {
  /** The simulated time minus the real time. */
  clockOffsetMs: number;
  microphoneStatus: PermissionStatus;
}

/** A key is SYSTEM_KEY, a store id or a path. null marks a removed file. */
type StoredValue = SystemState | Map<string, string> | Uint8Array | null;

interface PersistentDevice {
  device: FakeDevice;
  /** True if the browser held no earlier state. */
  isFresh: boolean;
  /** Saves now. Otherwise a save follows shortly after each write. */
  save(): Promise<void>;
  /** Kills the process and deletes the saved state. */
  erase(): Promise<void>;
}

/**
 * Restores a fake device from IndexedDB and keeps it saved there. Each save is
 * one transaction, so a reload finds what a forced close could have left.
 */
export async function openPersistentDevice(
  options: PreviewOptions,
): Promise<PersistentDevice> {
  const storedValues = new Map(await entries<string, StoredValue>());
  const system = storedValues.get(SYSTEM_KEY) as SystemState | undefined;
  const device = createFakeDevice({
    platform: options.platform,
    languageCodes: navigator.languages.map(
      tag => new Intl.Locale(tag).language,
    ),
    microphoneStatus: system?.microphoneStatus ?? options.microphone,
    startedAtMs: system
      ? Date.now() + system.clockOffsetMs
      : new Date(options.startedAt ?? Date.now()).getTime(),
  });
  restoreData(device, storedValues);

  const enqueue = createTaskQueue();
  const changedPaths = new Set<string>();
  let isSaveScheduled = false;
  let isErased = false;

  async function writeChanges() {
    isSaveScheduled = false;
    if (isErased) {
      return;
    }
    const {clock, disk, permissions, storeContents} = device;
    const files = [...changedPaths].map((path): [string, StoredValue] => [
      path,
      disk.isFile(path) ? disk.readBytes(path) : null,
    ]);
    changedPaths.clear();
    const systemState: SystemState = {
      clockOffsetMs: clock.getNowMs() - Date.now(),
      microphoneStatus: permissions.getMicrophoneStatus(),
    };
    await setMany([
      [SYSTEM_KEY, systemState],
      ...Object.entries(storeContents),
      ...files,
    ]);
  }

  const save = () => enqueue(writeChanges);

  device.disk.onChange(path => changedPaths.add(path));
  device.onOperation(({isWrite}) => {
    if (isWrite && !isSaveScheduled) {
      isSaveScheduled = true;
      setTimeout(save, SAVE_DELAY_MS);
    }
  });

  return {
    device,
    isFresh: system === undefined,
    save,
    erase() {
      isErased = true;
      device.kill();
      return enqueue(clear);
    },
  };
}

function restoreData(
  {disk, storeContents}: FakeDevice,
  storedValues: Map<string, StoredValue>,
) {
  mapStoreIds(storeId => {
    const values = storedValues.get(storeId);
    if (values instanceof Map) {
      values.forEach((value, key) => storeContents[storeId].set(key, value));
    }
  });
  storedValues.forEach((value, path) => {
    if (value instanceof Uint8Array) {
      disk.makeDirectory(getParentPath(path));
      disk.writeBytes(path, value);
    }
  });
}
