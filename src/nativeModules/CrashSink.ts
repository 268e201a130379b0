export interface CrashSink {
  /** Never throws. The error must contain no note, tag label or audio. */
  report(error: unknown): void;
}
