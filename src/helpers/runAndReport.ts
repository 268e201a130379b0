import type {CrashSink} from '@nativeModules/CrashSink';

/** Reports an error of `action` instead of throwing it. Returns true on success. */
export function runAndReport(
  crashSink: CrashSink,
  action: () => void,
): boolean {
  try {
    action();
    return true;
  } catch (error) {
    crashSink.report(error);
    return false;
  }
}
