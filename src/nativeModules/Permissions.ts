export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  /** Android reports 'blocked' only from requestMicrophone. */
  checkMicrophone(): Promise<PermissionStatus>;
  requestMicrophone(): Promise<PermissionStatus>;
  /** Prompts on Android only; iOS shows no notification. */
  requestNotifications(): Promise<void>;
  openSettings(): Promise<void>;
}
