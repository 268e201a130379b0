import type {ZodType} from 'zod';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {KeyValueStore} from '@nativeModules/KeyValueStore';

/**
 * Returns the JSON record at `key`, or undefined if it is missing or invalid.
 * An invalid record is reported and left in the store.
 */
export function readRecord<Value>(
  store: KeyValueStore,
  key: string,
  schema: ZodType<Value>,
  crashSink: CrashSink,
): Value | undefined {
  const json = store.getString(key);
  if (json === undefined) {
    return undefined;
  }

  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    // The parser's message quotes its input, which can contain a note.
    crashSink.report(new Error(`Stored record ${key} is not valid JSON`));
    return undefined;
  }

  const result = schema.safeParse(value);
  if (!result.success) {
    const fields = result.error.issues
      .map(issue => `${issue.path.join('.') || 'root'} (${issue.code})`)
      .join(', ');
    crashSink.report(new Error(`Stored record ${key} is invalid: ${fields}`));
  }
  return result.data;
}
