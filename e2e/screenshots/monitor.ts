import type {ScreenshotScenario} from './ScreenshotScenario';

export const monitorScenarios: ScreenshotScenario[] = [
  {name: 'monitor-first-use'},
];
