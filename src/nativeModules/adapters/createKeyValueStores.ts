import {createMMKV, type MMKV} from 'react-native-mmkv';
import type {KeyValueStore, KeyValueStores, StoreId} from '../KeyValueStore';

/** MMKV's default location, relative to the document directory. */
export const STORE_DIRECTORY_NAME = 'mmkv';

export function createKeyValueStores(): KeyValueStores {
  return {
    general: createKeyValueStore('general'),
    incidents: createKeyValueStore('incidents'),
    levelSamples: createKeyValueStore('levelSamples'),
    sessions: createKeyValueStore('sessions'),
    dayIndex: createKeyValueStore('dayIndex'),
    checkpoints: createKeyValueStore('checkpoints'),
  };
}

function createKeyValueStore(id: StoreId): KeyValueStore {
  let instance: MMKV | undefined;

  /** Loading an instance checksums its whole file, so it waits for first use. */
  function getInstance(): MMKV {
    // By default, MMKV discards the whole instance after a checksum error.
    instance ??= createMMKV({id, recoveryStrategy: 'recover-on-error'});
    return instance;
  }

  return {
    getString: key => getInstance().getString(key),
    set: (key, value) => getInstance().set(key, value),
    remove(key) {
      getInstance().remove(key);
    },
    getAllKeys: () => getInstance().getAllKeys(),
    getKeyCount: () => getInstance().length,
  };
}
