export interface GlobalErrors {
  /**
   * Calls `listener` with each uncaught exception, before the runtime's own
   * handler, and with the reason of each unhandled promise rejection.
   */
  setListener(listener: (error: unknown) => void): void;
}
