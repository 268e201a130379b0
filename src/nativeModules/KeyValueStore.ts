export type StoreId =
  | 'general'
  | 'incidents'
  | 'levelSamples'
  | 'sessions'
  | 'dayIndex'
  | 'checkpoints';

/** A synchronous string store without transactions. Writes can throw. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  /** Takes time proportional to the key count. The order is unspecified. */
  getAllKeys(): string[];
  /** Takes constant time. */
  getKeyCount(): number;
}

export type KeyValueStores = Record<StoreId, KeyValueStore>;
