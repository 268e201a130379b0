import type {GlobalErrors} from '../GlobalErrors';

/** The part of Hermes's global object that React Native's types leave out. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

export function createGlobalErrors(): GlobalErrors {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  return {
    setListener(listener) {
      function handleError(error: unknown, isFatal?: boolean) {
        listener(error);
        defaultHandler(error, isFatal);
      }

      ErrorUtils.setGlobalHandler(handleError);
      // React Native enables the tracker in development only, and this call
      // replaces its options. For a non-fatal error, defaultHandler shows the
      // red box in development and only logs in a release build.
      HermesInternal.enablePromiseRejectionTracker({
        allRejections: true,
        onUnhandled: (_id, reason) => handleError(reason, false),
      });
    },
  };
}
