import type {ScreenshotScenario} from './ScreenshotScenario';

export const appScenarios: ScreenshotScenario[] = [
  {
    name: 'app-error-boundary',
    async arrange({page, pressButton}) {
      await page.evaluate(() => {
        const {status$} = window.preview.services.monitoringController;
        status$.getValue = () => {
          throw new Error('status$ failed during a render');
        };
      });
      await pressButton('monitor.threshold.increase');
    },
  },
];
