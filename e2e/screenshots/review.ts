import type {ScenarioContext, ScreenshotScenario} from './ScreenshotScenario';

const WEEKS = {sampleData: 'weeks'} as const;
const SCROLL_DURATION_MS = 500;
const KEYBOARD_HEIGHT_RATIO = 0.42;
const NO_AUDIO_REASONS = [
  'storageFull',
  'deleted',
  'missing',
  'extractionFailed',
] as const;
const NOTES = {
  en: 'Right above the bedroom. Woke both of us, and the baby took an hour to settle. ',
  ko: '안방 바로 위에서 났어요. 둘 다 깼고, 아기를 다시 재우는 데 한 시간이 걸렸어요. ',
};

async function openDay({pressButton}: ScenarioContext, daysAgo = 0) {
  await pressButton('common.screens.timeline');
  for (let index = 0; index < daysAgo; index += 1) {
    await pressButton('timeline.previousDay');
  }
}

async function openIncident(context: ScenarioContext) {
  await openDay(context);
  await context.page
    .getByRole('button', {name: /^\d\d:\d\d:\d\d,/})
    .first()
    .click();
}

async function startMonitoring({page}: ScenarioContext) {
  await page.evaluate(async () => {
    window.preview.setScenario('quiet');
    await window.preview.services.monitoringController.start();
    await window.preview.fastForward(2000);
  });
}

async function playFirstClip({page, getButton}: ScenarioContext) {
  await getButton('incident.player.play', {time: ''}).first().click();
  await page.evaluate(() => window.preview.fastForward(4000));
}

async function typeNote(context: ScenarioContext, repeatCount = 1) {
  await openIncident(context);
  const language = await context.page.evaluate(
    () => window.preview.services.i18n.language,
  );
  const note = language === 'ko' ? NOTES.ko : NOTES.en;
  const input = context.page.getByRole('textbox');
  await input.click();
  await context.page.waitForTimeout(SCROLL_DURATION_MS);
  await input.fill(note.repeat(repeatCount));
}

/** A browser shows no keyboard, so this leaves the height that one would. */
async function shrinkWindowForKeyboard({page}: ScenarioContext) {
  const {width, height} = await page.evaluate(() => ({
    width: window.innerWidth,
    height: window.innerHeight,
  }));
  await page.setViewportSize({
    width,
    height: Math.round(height * (1 - KEYBOARD_HEIGHT_RATIO)),
  });
}

function waitForAutosave({page}: ScenarioContext) {
  return page.evaluate(() => window.preview.fastForward(1000));
}

async function changeTodaysIncidents(
  {page}: ScenarioContext,
  change: 'markPending' | 'remove',
) {
  await page.evaluate(kind => {
    const {incidentRepository} = window.preview.services;
    const range = {from: '2026-03-10', to: '2026-03-10'};
    for (const {id} of incidentRepository.listIncidents(range)) {
      if (kind === 'remove') {
        incidentRepository.removeRecord(id);
      } else {
        incidentRepository.updateIncident(id, {
          audioUri: null,
          audioUnavailableReason: 'pending',
        });
      }
    }
  }, change);
}

export const reviewScenarios: ScreenshotScenario[] = [
  {name: 'timeline-day', options: WEEKS, arrange: context => openDay(context)},
  {
    name: 'timeline-playing',
    options: WEEKS,
    async arrange(context) {
      await startMonitoring(context);
      await openDay(context);
      await playFirstClip(context);
    },
  },
  {
    name: 'timeline-calendar',
    options: WEEKS,
    async arrange(context) {
      await openDay(context, 2);
      await context.pressButton('timeline.openCalendar', {date: ''});
    },
  },
  {
    name: 'timeline-no-audio',
    options: WEEKS,
    async arrange(context) {
      await openDay(context, 2);
      await context
        .getButton('timeline.row.noAudio.deleted')
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'timeline-empty-monitored',
    options: {startedAt: '2026-03-10T01:00:00'},
    async arrange(context) {
      await context.page.evaluate(() => {
        const {sessionRepository} = window.preview.services;
        sessionRepository.saveStoppedSession({
          id: 'quiet-night',
          startedAt: '2026-03-08T23:00:00.000Z',
          endedAt: '2026-03-09T07:40:00.000Z',
          state: 'stopped',
          stopReason: 'user',
          leqDb: 33,
          peakDb: 41,
          sampleCount: 0,
          energySum: 0,
          pauseIntervals: [],
        });
      });
      await openDay(context, 1);
    },
  },
  {
    name: 'timeline-empty-not-monitored',
    arrange: context => openDay(context, 1),
  },
  {name: 'timeline-empty-today', arrange: context => openDay(context)},
  {
    name: 'timeline-500-rows',
    options: {sampleData: 'busyDay'},
    arrange: context => openDay(context, 1),
  },
  {name: 'incident-paused', options: WEEKS, arrange: openIncident},
  {
    name: 'incident-playing',
    options: WEEKS,
    async arrange(context) {
      await startMonitoring(context);
      await openIncident(context);
      await playFirstClip(context);
    },
  },
  {
    name: 'incident-clip-pending',
    options: WEEKS,
    async arrange(context) {
      await changeTodaysIncidents(context, 'markPending');
      await openIncident(context);
    },
  },
  ...NO_AUDIO_REASONS.map<ScreenshotScenario>(reason => ({
    name: `incident-no-audio-${reason}`,
    options: WEEKS,
    async arrange(context) {
      await openDay(context, 2);
      await context.pressButton(`timeline.row.noAudio.${reason}`);
    },
  })),
  {
    name: 'incident-no-audio-unreadable',
    options: WEEKS,
    async arrange(context) {
      await openIncident(context);
      await context.page.evaluate(() =>
        window.preview.device.audioPlayer.failNextPlay(),
      );
      await playFirstClip(context);
    },
  },
  {
    name: 'incident-note-saving',
    options: WEEKS,
    arrange: context => typeNote(context),
  },
  {
    name: 'incident-note-saved',
    options: WEEKS,
    async arrange(context) {
      await typeNote(context);
      await waitForAutosave(context);
    },
  },
  {
    name: 'incident-note-keyboard',
    options: WEEKS,
    async arrange(context) {
      await shrinkWindowForKeyboard(context);
      await typeNote(context, 4);
    },
  },
  {
    name: 'incident-note-at-limit',
    options: WEEKS,
    async arrange(context) {
      await typeNote(context, 50);
      await waitForAutosave(context);
    },
  },
  {
    name: 'incident-note-failed',
    options: WEEKS,
    async arrange(context) {
      await typeNote(context);
      await context.page.evaluate(() =>
        window.preview.device.setOperationHook(({kind, isWrite}) => {
          if (kind === 'store' && isWrite) {
            throw new Error('The store is full');
          }
        }),
      );
      await waitForAutosave(context);
      await context.getButton('common.actions.retry').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'incident-new-tag',
    options: WEEKS,
    async arrange(context) {
      await openIncident(context);
      await context.pressButton('incident.tags.new');
    },
  },
  {
    name: 'incident-delete-dialog',
    options: WEEKS,
    async arrange(context) {
      await openIncident(context);
      await context.pressButton('incident.delete.label');
    },
  },
  {
    name: 'incident-not-found',
    options: WEEKS,
    async arrange(context) {
      await openIncident(context);
      await changeTodaysIncidents(context, 'remove');
    },
  },
];
