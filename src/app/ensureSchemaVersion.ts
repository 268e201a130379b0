import type {KeyValueStore} from '@nativeModules/KeyValueStore';

const SCHEMA_VERSION_KEY = 'schemaVersion';
/** A change to a stored format needs a new version and a tested migration. */
const SCHEMA_VERSION = '1';

/** Stamps a new installation with the format version. Throws for an unknown one. */
export function ensureSchemaVersion(store: KeyValueStore): void {
  const storedVersion = store.getString(SCHEMA_VERSION_KEY);
  if (storedVersion === undefined) {
    store.set(SCHEMA_VERSION_KEY, SCHEMA_VERSION);
  } else if (storedVersion !== SCHEMA_VERSION) {
    throw new RangeError(
      `Stored schemaVersion (${storedVersion}) differs from the supported version (${SCHEMA_VERSION})`,
    );
  }
}
