import type {ScreenshotScenario} from './ScreenshotScenario';

export const permissionScenarios: ScreenshotScenario[] = [
  {name: 'permission-android', options: {microphone: 'denied'}},
  {name: 'permission-ios', options: {microphone: 'denied', platform: 'ios'}},
  {
    name: 'permission-denied',
    options: {microphone: 'denied'},
    async arrange({page, pressButton}) {
      await page.evaluate(() =>
        window.preview.device.permissions.setNextAnswer('denied'),
      );
      await pressButton('permission.allow');
    },
  },
  {
    name: 'permission-blocked-android',
    options: {microphone: 'blocked'},
    arrange: ({pressButton}) => pressButton('permission.allow'),
  },
  {
    name: 'permission-blocked-ios',
    options: {microphone: 'blocked', platform: 'ios'},
  },
  {
    name: 'permission-microphone-failure',
    async arrange({page, pressButton}) {
      await page.evaluate(() => window.preview.device.recorder.failNextStart());
      await pressButton('monitor.start');
    },
  },
  {
    name: 'permission-service-failure',
    async arrange({page, pressButton}) {
      await page.evaluate(() =>
        window.preview.device.foregroundService.failNextStart(),
      );
      await pressButton('monitor.start');
    },
  },
  {
    name: 'permission-storage-failure',
    async arrange({page, pressButton}) {
      await page.evaluate(() =>
        window.preview.device.setOperationHook(({kind, isWrite}) => {
          if (kind === 'file' && isWrite) {
            throw new Error('ENOSPC');
          }
        }),
      );
      await pressButton('monitor.start');
    },
  },
];
