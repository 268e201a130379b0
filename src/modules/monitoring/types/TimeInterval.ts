/** Both bounds are Unix milliseconds. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** The displayed level that was measured over an interval. */
export interface TimedLevel extends TimeInterval {
  levelDb: number;
  /** The microphone delivered no signal. It counts as quiet, but not toward Leq. */
  isDigitalSilence: boolean;
}
