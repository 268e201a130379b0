import type {KeyValueStore, StoreId} from '@nativeModules/KeyValueStore';
import type {FakeProcess} from './createFakeProcess';

/** The contents of the stores, which outlive a process. */
export type StoreContents = Record<StoreId, Map<string, string>>;

interface FakeStore extends KeyValueStore {
  /** Counts calls since the launch or the last resetCallCounts(). */
  readonly callCounts: Record<keyof KeyValueStore, number>;
  resetCallCounts(): void;
}

const ZERO_CALL_COUNTS = {
  getString: 0,
  set: 0,
  remove: 0,
  getAllKeys: 0,
  getKeyCount: 0,
};

export function mapStoreIds<Value>(
  createValue: (storeId: StoreId) => Value,
): Record<StoreId, Value> {
  return {
    general: createValue('general'),
    incidents: createValue('incidents'),
    levelSamples: createValue('levelSamples'),
    sessions: createValue('sessions'),
    dayIndex: createValue('dayIndex'),
    checkpoints: createValue('checkpoints'),
  };
}

/** Writes have no effect after the process is killed. */
export function createFakeStores(
  contents: StoreContents,
  appProcess: FakeProcess,
): Record<StoreId, FakeStore> {
  return mapStoreIds(storeId => {
    const values = contents[storeId];
    const callCounts = {...ZERO_CALL_COUNTS};

    function beginOperation(method: keyof KeyValueStore, key = ''): boolean {
      callCounts[method] += 1;
      return appProcess.beginOperation({
        kind: 'store',
        method,
        target: `${storeId}/${key}`,
        isWrite: method === 'set' || method === 'remove',
      });
    }

    return {
      callCounts,
      resetCallCounts() {
        Object.assign(callCounts, ZERO_CALL_COUNTS);
      },
      getString(key) {
        beginOperation('getString', key);
        return values.get(key);
      },
      set(key, value) {
        if (key === '') {
          throw new Error('key must not be empty');
        }
        if (beginOperation('set', key)) {
          values.set(key, value);
        }
      },
      remove(key) {
        if (beginOperation('remove', key)) {
          values.delete(key);
        }
      },
      getAllKeys() {
        beginOperation('getAllKeys');
        // Reversed, so that code which relies on insertion order fails.
        return [...values.keys()].reverse();
      },
      getKeyCount() {
        beginOperation('getKeyCount');
        return values.size;
      },
    };
  });
}
