import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {
  QUIET_DB,
  SETTLE_MS,
  startMonitoring,
} from '../../../../test/launchServices';

const INCIDENT_COUNT = 100;
/** 100 periods make 8 hours. */
const PERIOD_MS = 288_000;
const NOISE_MS = 3000;

/** No JS timer fires, and the audio drops out for 2 s halfway through. */
async function recordNight({platform, driftPpm}) {
  const app = await startMonitoring({device: createFakeDevice({platform})});
  const {clock, recorder} = app.device;
  recorder.setJitter(30);
  recorder.setDriftPpm(driftPpm);
  app.lockScreen();

  const onsetsMs = [];
  for (let index = 0; index < INCIDENT_COUNT; index += 1) {
    if (index === INCIDENT_COUNT / 2) {
      await recorder.emitFault('stalled', {
        levelDb: QUIET_DB,
        durationMs: 2000,
      });
    }
    await app.emitQuiet(PERIOD_MS - NOISE_MS - SETTLE_MS);
    onsetsMs.push(clock.getNowMs());
    await app.emitIncident(NOISE_MS);
  }
  await app.controller.stop();
  return {app, onsetsMs, incidents: app.listIncidents()};
}

describe.each([
  {platform: 'ios', driftPpm: 200},
  {platform: 'ios', driftPpm: -200},
  {platform: 'android', driftPpm: 200},
  {platform: 'android', driftPpm: -200},
])(
  'a locked 8-hour night on $platform with jitter and an audio clock off by $driftPpm ppm',
  options => {
    let night;

    beforeAll(async () => {
      night = await recordNight(options);
    }, 600_000);

    test('keeps every incident with its clip', () => {
      expect(night.app.listClipFiles()).toHaveLength(INCIDENT_COUNT);
      expect(
        night.incidents.filter(incident => incident.audioUri),
      ).toHaveLength(INCIDENT_COUNT);
    });

    test('runs on one capture', () => {
      expect(night.app.device.recorder.startedPaths).toHaveLength(1);
    });

    test('has no timestamp drift', () => {
      const errorsMs = night.incidents.map(({startedAt}, index) =>
        Math.abs(Date.parse(startedAt) - night.onsetsMs[index]),
      );

      expect(Math.max(...errorsMs)).toBeLessThan(200);
    });

    test('has the onset of every clip at preRollMs', async () => {
      const errorsMs = await Promise.all(
        night.incidents.map(night.app.getOnsetErrorMs),
      );

      expect(Math.max(...errorsMs)).toBeLessThan(200);
    });

    test('is one session whose only pause is the dropout', () => {
      expect(night.app.listSessions()).toMatchObject([
        {pauseIntervals: [{reason: 'noSignal'}]},
      ]);
    });
  },
);
