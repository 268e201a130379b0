import type {ParseKeys, TFunction} from 'i18next';
import type {Locator, Page} from 'playwright-core';
import type {AppOptions, AppPage} from '../support/openApp';

export interface ScenarioContext {
  page: Page;
  relaunch: AppPage['relaunch'];
  /** Translates into the language of the variant. */
  t: TFunction;
  /**
   * The buttons and list rows whose accessible name contains the translation of
   * `key`, and the tab of that name.
   */
  getButton(key: ParseKeys, values?: Record<string, string | number>): Locator;
  /** Clicks the last match of getButton, which is the one in an open sheet. */
  pressButton(
    key: ParseKeys,
    values?: Record<string, string | number>,
  ): Promise<void>;
}

/**
 * One state of one screen. Every file in this directory whose name starts with
 * a lower-case letter exports an array of them.
 */
export interface ScreenshotScenario {
  /** Unique, such as 'monitor-recording'. The prefix of the file names. */
  name: string;
  /** Simulated time starts at 2026-03-10 22:30 UTC and stands still by default. */
  options?: Omit<AppOptions, 'viewport' | 'colorScheme' | 'language'>;
  /** Brings the launched app into the state. */
  arrange?(context: ScenarioContext): Promise<void>;
}
