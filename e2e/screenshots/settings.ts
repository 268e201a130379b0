import type {ParseKeys} from 'i18next';
import type {ScenarioContext, ScreenshotScenario} from './ScreenshotScenario';

const WITH_RECORDS = {sampleData: 'weeks'} as const;
const CUSTOM_TAG_LABEL = 'Washing machine after midnight';

async function openSection(
  {page, t, pressButton}: ScenarioContext,
  titleKey: ParseKeys,
) {
  await pressButton('common.screens.settings');
  await page
    .getByRole('heading', {name: t(titleKey), exact: true})
    .evaluate(heading => heading.scrollIntoView());
}

/** Adds a custom tag to the incidents of one day, then shows the tags. */
async function openTags(context: ScenarioContext) {
  await context.page.evaluate(label => {
    const {incidentRepository, tagRepository} = window.preview.services;
    const {id} = tagRepository.addTag(label);
    const range = {from: '2026-03-10', to: '2026-03-10'};
    incidentRepository.updateIncidents(
      incidentRepository.listIncidents(range).map(incident => incident.id),
      () => ({tagIds: [id]}),
    );
  }, CUSTOM_TAG_LABEL);
  await openSection(context, 'tags.manager.title');
}

async function openTagForm(context: ScenarioContext) {
  await openTags(context);
  await context.pressButton('tags.form.addTitle');
}

async function openClipSheet(context: ScenarioContext) {
  await openSection(context, 'settings.storage.title');
  await context.pressButton('settings.storage.deletion.title');
}

/** Moves the clock forward, so that the sample clips are old enough. */
async function openClipSheetWithOldClips(context: ScenarioContext) {
  await context.page.evaluate(() =>
    window.preview.device.clock.jump(25 * 86_400_000),
  );
  await openClipSheet(context);
}

async function openClipDialog(context: ScenarioContext) {
  await openClipSheetWithOldClips(context);
  await context.page
    .getByRole('button', {
      name: context.t('settings.storage.deletion.review'),
      exact: true,
    })
    .click();
}

export const settingsScenarios: ScreenshotScenario[] = [
  {
    name: 'settings-detection',
    arrange: ({pressButton}) => pressButton('common.screens.settings'),
  },
  {
    name: 'settings-unreachable-threshold',
    async arrange({page, pressButton}) {
      await page.evaluate(() =>
        window.preview.services.settingsRepository.updateSettings({
          thresholdDb: 100,
          calibrationOffsetDb: 4,
        }),
      );
      await pressButton('common.screens.settings');
    },
  },
  {
    name: 'settings-calibration',
    arrange: context => openSection(context, 'settings.calibration.title'),
  },
  {
    name: 'settings-calibration-help',
    async arrange({pressButton}) {
      await pressButton('common.screens.settings');
      await pressButton('settings.calibration.help.title');
    },
  },
  {name: 'settings-tags', options: WITH_RECORDS, arrange: openTags},
  {name: 'settings-tag-add', arrange: openTagForm},
  {
    name: 'settings-tag-rename',
    async arrange(context) {
      await openTags(context);
      await context.pressButton('tags.manager.rename', {
        label: CUSTOM_TAG_LABEL,
      });
    },
  },
  {
    name: 'settings-tag-duplicate',
    async arrange(context) {
      await openTagForm(context);
      await context.page
        .getByRole('textbox')
        .fill(context.t('tags.builtIn.footsteps'));
      await context.pressButton('tags.form.add');
    },
  },
  {
    name: 'settings-tag-discard',
    async arrange(context) {
      await openTagForm(context);
      await context.page.getByRole('textbox').fill('Drilling');
      await context.pressButton('common.actions.close');
    },
  },
  {
    name: 'settings-tag-delete',
    options: WITH_RECORDS,
    async arrange(context) {
      await openTags(context);
      await context.pressButton('tags.manager.delete', {
        label: CUSTOM_TAG_LABEL,
      });
    },
  },
  {
    name: 'settings-storage-and-language',
    options: WITH_RECORDS,
    arrange: context => openSection(context, 'settings.storage.title'),
  },
  {name: 'settings-clips-none', arrange: openClipSheet},
  {
    name: 'settings-clips-selection',
    options: WITH_RECORDS,
    arrange: openClipSheetWithOldClips,
  },
  {
    name: 'settings-clips-dialog',
    options: WITH_RECORDS,
    arrange: openClipDialog,
  },
  {
    name: 'settings-clips-result',
    options: WITH_RECORDS,
    async arrange(context) {
      await openClipDialog(context);
      await context.pressButton('common.actions.delete');
      await context.getButton('common.actions.dismiss').waitFor();
    },
  },
  {
    name: 'settings-privacy-and-about',
    arrange: context => openSection(context, 'settings.privacy.title'),
  },
];
