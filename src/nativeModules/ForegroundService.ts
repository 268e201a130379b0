import type {Unsubscribe} from './Unsubscribe';

export interface ServiceNotification {
  channelName: string;
  title: string;
  body: string;
  stopActionLabel: string;
}

/** Android's microphone foreground service. It does nothing on iOS. */
export interface ForegroundService {
  /**
   * Call only in the foreground with microphone access granted. Otherwise
   * Android terminates the app.
   */
  start(notification: ServiceNotification): Promise<void>;
  /** Replaces the running service's notification, also in the background. */
  update(notification: ServiceNotification): Promise<void>;
  /** Resolves if the service is not running. */
  stop(): Promise<void>;
  /** Fires when the user presses the notification's Stop action. */
  onStopRequested(listener: () => void): Unsubscribe;
}
