import type {Unsubscribe} from './Unsubscribe';

export interface Clock {
  /** Unix time. It jumps when the user or the network sets the clock. */
  getNowMs(): number;
  /** The IANA name of the device's current zone. */
  getTimeZone(): string;
  /** The callback may never fire while the screen is locked. */
  startInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
