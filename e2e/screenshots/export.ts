import type {ScenarioContext, ScreenshotScenario} from './ScreenshotScenario';

const WITH_RECORDS = {sampleData: 'weeks'} as const;

async function openExport({pressButton}: ScenarioContext) {
  await pressButton('common.screens.timeline');
  await pressButton('common.screens.export');
}

async function openPreview(context: ScenarioContext) {
  await openExport(context);
  await context.page
    .getByText(context.t('export.preview.chartTitle'))
    .waitFor();
}

export const exportScenarios: ScreenshotScenario[] = [
  {name: 'export-ready', options: WITH_RECORDS, arrange: openPreview},
  {
    name: 'export-nothing',
    async arrange(context) {
      await openExport(context);
      await context.page.getByText(context.t('export.empty.title')).waitFor();
    },
  },
  {
    name: 'export-date-picker',
    options: {...WITH_RECORDS, platform: 'ios'},
    async arrange(context) {
      await openPreview(context);
      await context.pressButton('export.range.from.label');
    },
  },
  {
    name: 'export-workbook-in-progress',
    options: WITH_RECORDS,
    async arrange(context) {
      await openPreview(context);
      await context.page.evaluate(() => {
        window.preview.device.shareSheet.holdNextShare();
      });
      await context.pressButton('export.exportWorkbook');
      await context.getButton('export.progress.workbook').waitFor();
    },
  },
  {
    name: 'export-archive-in-progress',
    options: WITH_RECORDS,
    async arrange(context) {
      await openPreview(context);
      await context.page.evaluate(() => {
        window.preview.device.archiver.holdNextZip();
      });
      await context.pressButton('export.exportArchive');
      await context.page
        .getByText(context.t('export.progress.percentage', {percentage: 90}))
        .waitFor();
    },
  },
  {
    name: 'export-share-failed',
    options: WITH_RECORDS,
    async arrange(context) {
      await openPreview(context);
      await context.page.evaluate(() =>
        window.preview.device.shareSheet.failNextShare(),
      );
      await context.pressButton('export.exportWorkbook');
      await context.page
        .getByText(context.t('export.errors.shareFailed'))
        .waitFor();
    },
  },
  {
    name: 'export-not-enough-space',
    options: WITH_RECORDS,
    async arrange(context) {
      await openPreview(context);
      await context.page.evaluate(() =>
        window.preview.device.fileSystem.setFreeBytes(1_000_000),
      );
      await context.pressButton('export.exportArchive');
      await context.page
        .getByText(context.t('export.errors.insufficientSpace.title'))
        .waitFor();
    },
  },
];
