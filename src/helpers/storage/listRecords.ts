import type {ZodType} from 'zod';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {KeyValueStore} from '@nativeModules/KeyValueStore';
import {readRecord} from './readRecord';

/** Returns the valid records under `keyPrefix`. It lists every key of `store`. */
export function listRecords<Value>(
  store: KeyValueStore,
  keyPrefix: string,
  schema: ZodType<Value>,
  crashSink: CrashSink,
): Value[] {
  return store
    .getAllKeys()
    .filter(key => key.startsWith(keyPrefix))
    .flatMap(key => readRecord(store, key, schema, crashSink) ?? []);
}
