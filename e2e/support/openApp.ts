import type {Browser, Page} from 'playwright-core';
import type {} from '../../dev/preview/PreviewControls';
import type {PreviewOptions} from '../../dev/preview/previewOptions';

/** The first load waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 300_000;
const RENDER_TIMEOUT_MS = 60_000;
const ACTION_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

export interface AppOptions extends Partial<PreviewOptions> {
  viewport?: {width: number; height: number};
  deviceScaleFactor?: number;
  colorScheme?: 'light' | 'dark';
  reducedMotion?: 'reduce' | 'no-preference';
  /** The system language. */
  language?: 'en' | 'ko';
  timeZone?: string;
}

export interface AppPage {
  page: Page;
  /** A forced close and a new launch on the same data. */
  relaunch(): Promise<void>;
  /** Rejects if the page had an uncaught error. */
  close(): Promise<void>;
}

/**
 * Opens the app on a fresh fake device. Unlike the preview's own defaults,
 * microphone access is granted, the first-launch screen is behind it, and
 * simulated time passes only when the caller advances it.
 */
export async function openApp(
  browser: Browser,
  previewUrl: string,
  {
    viewport = {width: 390, height: 844},
    deviceScaleFactor = 1,
    colorScheme = 'light',
    reducedMotion = 'no-preference',
    language = 'en',
    timeZone = 'UTC',
    ...previewOptions
  }: AppOptions = {},
): Promise<AppPage> {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor,
    colorScheme,
    reducedMotion,
    locale: language === 'ko' ? 'ko-KR' : 'en-GB',
    timezoneId: timeZone,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors: Error[] = [];
  page.on('pageerror', error => errors.push(error));
  // tsx wraps named functions in __name(), also those passed to page.evaluate.
  await page.addInitScript('globalThis.__name = value => value');

  function throwPageErrors() {
    if (errors.length > 0) {
      const stacks = errors.map(error => error.stack ?? error.message);
      throw new Error(`The page had uncaught errors:\n${stacks.join('\n')}`);
    }
  }

  async function loadApp() {
    const url = createAppUrl(previewUrl, previewOptions);
    await page.goto(url, {timeout: LOAD_TIMEOUT_MS});
    const deadlineMs = Date.now() + RENDER_TIMEOUT_MS;
    while (!(await page.evaluate(hasRendered))) {
      throwPageErrors();
      if (Date.now() > deadlineMs) {
        throw new Error(`${url} did not render within ${RENDER_TIMEOUT_MS} ms`);
      }
      await page.waitForTimeout(POLL_INTERVAL_MS);
    }
  }

  await loadApp();
  return {
    page,
    async relaunch() {
      await page.evaluate(() => window.preview.forceClose());
      await loadApp();
    },
    async close() {
      await page.close();
      throwPageErrors();
    },
  };
}

function createAppUrl(previewUrl: string, options: Partial<PreviewOptions>) {
  const url = new URL(previewUrl);
  const parameters: Partial<PreviewOptions> = {
    microphone: 'granted',
    speed: 0,
    startedAt: '2026-03-10T22:30:00',
    systemBars: true,
    ...options,
  };
  for (const [name, value] of Object.entries(parameters)) {
    if (value !== undefined) {
      url.searchParams.set(name, String(value));
    }
  }
  return url.href;
}

/** In a wide viewport, the app is in the phone frame's iframe. */
function hasRendered(): boolean {
  const appWindow = document.querySelector('iframe')?.contentWindow ?? window;
  return (
    'preview' in appWindow && !appWindow.document.getElementById('build-status')
  );
}
