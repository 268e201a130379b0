export interface DeviceInfo {
  readonly platform: 'android' | 'ios';
  readonly osVersion: string;
  /** ISO 639-1 codes of the system's languages, most preferred first. */
  getLanguageCodes(): string[];
}
