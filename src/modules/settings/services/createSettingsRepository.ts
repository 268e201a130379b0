import {BehaviorSubject} from 'rxjs';
import {z} from 'zod';
import {runAndReport} from '@helpers/runAndReport';
import {readRecord} from '@helpers/storage/readRecord';
import {writeRecord} from '@helpers/storage/writeRecord';
import type {ValueObservable} from '@helpers/ValueObservable';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {KeyValueStore} from '@nativeModules/KeyValueStore';
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '../types/Settings';

const SETTINGS_KEY = 'settings';
const ONBOARDING_KEY = 'isOnboardingComplete';
const NOTIFICATION_REQUEST_KEY = 'hasRequestedNotifications';

/** Damaged settings can have held an opt-out, so they never enable reporting. */
const FALLBACK_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  crashReporting: false,
};

export interface SettingsRepository {
  readonly settings$: ValueObservable<Settings>;
  /** Throws, and changes nothing, if a value is invalid or the write fails. */
  updateSettings(changes: Partial<Settings>): void;
  /** True once the user has answered the first-launch Permission screen. */
  isOnboardingComplete(): boolean;
  completeOnboarding(): void;
  /** Stored, because Android reports one status for a refusal and no prompt. */
  hasRequestedNotifications(): boolean;
  markNotificationsRequested(): void;
}

export function createSettingsRepository(
  store: KeyValueStore,
  crashSink: CrashSink,
): SettingsRepository {
  const settings$ = new BehaviorSubject(FALLBACK_SETTINGS);
  // This runs at launch, before an error boundary exists.
  runAndReport(crashSink, () => settings$.next(readSettings(store, crashSink)));

  function readFlag(key: string): boolean {
    return readRecord(store, key, z.boolean(), crashSink) ?? false;
  }

  return {
    settings$,
    updateSettings(changes) {
      const settings = settingsSchema.parse({...settings$.value, ...changes});
      writeRecord(store, SETTINGS_KEY, settings);
      settings$.next(settings);
    },
    isOnboardingComplete: () => readFlag(ONBOARDING_KEY),
    completeOnboarding: () => writeRecord(store, ONBOARDING_KEY, true),
    hasRequestedNotifications: () => readFlag(NOTIFICATION_REQUEST_KEY),
    markNotificationsRequested: () =>
      writeRecord(store, NOTIFICATION_REQUEST_KEY, true),
  };
}

/** An invalid field takes its fallback, and the valid fields keep their values. */
function readSettings(store: KeyValueStore, crashSink: CrashSink): Settings {
  if (store.getString(SETTINGS_KEY) === undefined) {
    return DEFAULT_SETTINGS;
  }
  const stored = readRecord(store, SETTINGS_KEY, z.looseObject({}), crashSink);
  let settings = FALLBACK_SETTINGS;
  for (const [field, value] of Object.entries(stored ?? {})) {
    const result = settingsSchema.safeParse({...settings, [field]: value});
    if (result.success) {
      settings = result.data;
    } else {
      crashSink.report(new Error(`Stored setting ${field} is invalid`));
    }
  }
  return settings;
}
