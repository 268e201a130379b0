import type {ScreenshotScenario} from './ScreenshotScenario';

export const appScenarios: ScreenshotScenario[] = [
  {
    name: 'app-error-boundary',
    async arrange({page, getButton}) {
      await getButton('monitor.start').waitFor();
      await page.evaluate(() => {
        const {monitoringController, settingsRepository} =
          window.preview.services;
        monitoringController.status$.getValue = () => {
          throw new Error('status$ failed during a render');
        };
        settingsRepository.updateSettings({thresholdDb: 56});
      });
    },
  },
];
