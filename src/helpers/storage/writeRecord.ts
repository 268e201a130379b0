import type {KeyValueStore} from '@nativeModules/KeyValueStore';

export function writeRecord(
  store: KeyValueStore,
  key: string,
  record: unknown,
): void {
  store.set(key, JSON.stringify(record));
}
