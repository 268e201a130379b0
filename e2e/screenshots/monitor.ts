import type {Page} from 'playwright-core';
import type {ScenarioContext, ScreenshotScenario} from './ScreenshotScenario';

const MEGABYTE = 1_000_000;

function fastForward(page: Page, durationMs: number) {
  return page.evaluate(ms => window.preview.fastForward(ms), durationMs);
}

/** The default sound has noise from 3 s to 7 s, and repeats every 25 s. */
async function monitorFor(context: ScenarioContext, durationMs: number) {
  await context.pressButton('monitor.start');
  await context.page.waitForFunction(() =>
    window.preview.device.recorder.isCapturing(),
  );
  await fastForward(context.page, durationMs);
}

async function startSuggestion({page, pressButton}: ScenarioContext) {
  await page.evaluate(() => window.preview.setScenario('quiet'));
  await pressButton('monitor.suggestion.title');
  await page.waitForFunction(() =>
    window.preview.device.recorder.isCapturing(),
  );
}

function createStorageScenario(
  name: string,
  freeBytes: number,
): ScreenshotScenario {
  return {
    name,
    async arrange(context) {
      await context.page.evaluate(
        bytes => window.preview.device.fileSystem.setFreeBytes(bytes),
        freeBytes,
      );
      await monitorFor(context, 15_000);
    },
  };
}

export const monitorScenarios: ScreenshotScenario[] = [
  {name: 'monitor-first-use'},
  {name: 'monitor-last-session', options: {sampleData: 'weeks'}},
  {
    name: 'monitor-starting',
    async arrange({page, pressButton}) {
      await page.evaluate(() => {
        window.preview.device.recorder.holdNextStart();
      });
      await pressButton('monitor.start');
    },
  },
  {name: 'monitor-listening', arrange: context => monitorFor(context, 70_000)},
  {name: 'monitor-recording', arrange: context => monitorFor(context, 81_200)},
  {
    name: 'monitor-recording-three-digits',
    async arrange(context) {
      await context.page.evaluate(() =>
        window.preview.services.settingsRepository.updateSettings({
          calibrationOffsetDb: 20,
          thresholdDb: 100,
        }),
      );
      await monitorFor(context, 20_000);
      await context.page.evaluate(() =>
        window.preview.emitLevel({levelDb: 88, durationMs: 14_000}),
      );
    },
  },
  {
    name: 'monitor-approximate',
    arrange: ({pressButton}) => pressButton('monitor.approximate.label'),
  },
  {
    name: 'monitor-suggestion-measuring',
    async arrange(context) {
      await startSuggestion(context);
      await fastForward(context.page, 4000);
    },
  },
  {
    name: 'monitor-suggestion-offered',
    async arrange(context) {
      await startSuggestion(context);
      await fastForward(context.page, 11_000);
    },
  },
  {
    name: 'monitor-suggestion-failed',
    async arrange(context) {
      await startSuggestion(context);
      await context.page.evaluate(() => window.preview.setCallActive(true));
      await fastForward(context.page, 7000);
    },
  },
  {
    name: 'monitor-unreachable-threshold',
    arrange: ({page}) =>
      page.evaluate(() =>
        window.preview.services.settingsRepository.updateSettings({
          thresholdDb: 95,
        }),
      ),
  },
  {
    name: 'monitor-paused-interruption',
    async arrange(context) {
      await monitorFor(context, 15_000);
      await context.page.evaluate(() => window.preview.setCallActive(true));
      await fastForward(context.page, 7000);
    },
  },
  {
    name: 'monitor-paused-playback',
    async arrange(context) {
      await monitorFor(context, 15_000);
      await context.page.evaluate(() =>
        window.preview.services.monitoringController.setPlaybackActive(true),
      );
    },
  },
  {
    name: 'monitor-access-revoked',
    async arrange(context) {
      await monitorFor(context, 15_000);
      await context.page.evaluate(() =>
        window.preview.changeMicrophoneAccess('denied'),
      );
    },
  },
  {
    name: 'monitor-ended-by-system',
    async arrange(context) {
      await monitorFor(context, 70_000);
      await context.relaunch();
    },
  },
  {
    name: 'monitor-save-failed',
    async arrange(context) {
      await monitorFor(context, 2000);
      await context.page.evaluate(() =>
        window.preview.device.setOperationHook(({kind, isWrite}) => {
          if (kind === 'store' && isWrite) {
            throw new Error('The store rejected the write');
          }
        }),
      );
      await fastForward(context.page, 13_000);
    },
  },
  createStorageScenario('monitor-storage-limited', 300 * MEGABYTE),
  createStorageScenario('monitor-storage-low', 150 * MEGABYTE),
  createStorageScenario('monitor-storage-full', 40 * MEGABYTE),
];
