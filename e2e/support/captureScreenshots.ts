// Usage: npm run capture:screenshots -- [name...] [--variant ko-320]...
// A name selects the scenarios that start with it. A variant filter selects the
// variants, such as dark-ko-320, that have all of its hyphen-separated parts.
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {runCommand} from '../../dev/runCommand';
import {createI18n} from '../../src/locales/createI18n';
import {LANGUAGES, type Language} from '../../src/locales/languages';
import type {
  ScenarioContext,
  ScreenshotScenario,
} from '../screenshots/ScreenshotScenario';
import type {AppPage} from './openApp';
import {startPreview, type Preview} from './startPreview';

const SCENARIO_DIRECTORY = path.resolve(__dirname, '../screenshots');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ACTION_TIMEOUT_MS = 15_000;
/** Longer than the transition of a screen, sheet or dialog. */
const TRANSITION_DELAY_MS = 600;

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];
const VARIANTS = (['light', 'dark'] as const).flatMap(colorScheme =>
  LANGUAGES.flatMap(language =>
    VIEWPORTS.map(viewport => ({
      name: `${colorScheme}-${language}-${viewport.width}`,
      options: {colorScheme, language, viewport},
    })),
  ),
);
type Variant = (typeof VARIANTS)[number];

function loadScenarios(): ScreenshotScenario[] {
  return readdirSync(SCENARIO_DIRECTORY)
    .filter(fileName => /^[a-z].*\.ts$/.test(fileName))
    .flatMap(fileName =>
      Object.values<ScreenshotScenario[]>(
        require(path.join(SCENARIO_DIRECTORY, fileName)),
      ).flat(),
    );
}

function createScenarioContext(
  {page, relaunch}: AppPage,
  language: Language,
): ScenarioContext {
  const {t} = createI18n(language);
  const getButton: ScenarioContext['getButton'] = (key, values) => {
    const name = t(key, {...values});
    return page
      .getByRole('button', {name})
      .or(page.getByRole('tab', {name, exact: true}));
  };
  return {
    page,
    relaunch,
    t,
    getButton,
    pressButton: (key, values) => getButton(key, values).last().click(),
  };
}

async function captureScreenshot(
  preview: Preview,
  scenario: ScreenshotScenario,
  variant: Variant,
) {
  const app = await preview.openApp({
    ...scenario.options,
    ...variant.options,
  });
  try {
    app.page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await scenario.arrange?.(
      createScenarioContext(app, variant.options.language),
    );
    await app.page.waitForTimeout(TRANSITION_DELAY_MS);
    const outputPath = path.join(
      OUTPUT_DIRECTORY,
      `${scenario.name}.${variant.name}.png`,
    );
    await app.page.screenshot({path: outputPath});
    console.log(path.relative(process.cwd(), outputPath));
  } finally {
    await app.close();
  }
}

function hasAllParts(variant: Variant, filter: string) {
  const parts = variant.name.split('-');
  return filter.split('-').every(part => parts.includes(part));
}

runCommand('capture:screenshots', async () => {
  const {positionals: prefixes, values} = parseArgs({
    allowPositionals: true,
    options: {variant: {type: 'string', multiple: true}},
  });
  const scenarios = loadScenarios().filter(
    ({name}) =>
      prefixes.length === 0 || prefixes.some(prefix => name.startsWith(prefix)),
  );
  const variants = VARIANTS.filter(
    variant =>
      values.variant?.some(filter => hasAllParts(variant, filter)) ?? true,
  );
  if (scenarios.length === 0 || variants.length === 0) {
    throw new Error(
      `The arguments match ${scenarios.length} scenarios and ${variants.length} variants`,
    );
  }

  const preview = await startPreview();
  try {
    for (const scenario of scenarios) {
      for (const variant of variants) {
        await captureScreenshot(preview, scenario, variant).catch(error => {
          console.error(`${scenario.name}.${variant.name} failed:`, error);
          process.exitCode = 1;
        });
      }
    }
  } finally {
    await preview.close();
  }
});
