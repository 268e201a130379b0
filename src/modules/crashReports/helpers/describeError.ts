import type {CrashReport} from '../types/CrashReport';

const MAX_MESSAGE_LENGTH = 1000;
const MAX_STACK_LENGTH = 4000;

export function describeError(
  error: unknown,
): Pick<CrashReport, 'error' | 'stack'> {
  if (!(error instanceof Error)) {
    // An arbitrary value can hold user data, so only its type is kept.
    return {error: `Thrown value of type ${typeof error}`, stack: null};
  }
  return {
    error: `${error.name}: ${error.message}`.slice(0, MAX_MESSAGE_LENGTH),
    stack: error.stack?.slice(0, MAX_STACK_LENGTH) ?? null,
  };
}
