import {sumIntervalsMs} from '@modules/monitoring/helpers/sumIntervalsMs';
import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {
  ALL_DATES,
  launchServices,
  QUIET_DB,
  SETTLE_MS,
  startMonitoring,
} from '../../../../test/launchServices';

const HOUR_MS = 3_600_000;

describe.each(['android', 'ios'])('on %s', platform => {
  const start = () => startMonitoring({device: createFakeDevice({platform})});

  describe.each([HOUR_MS, -HOUR_MS, 5000, -1500])(
    'a clock change of %d ms',
    offsetMs => {
      async function recordIncidentAfterChange() {
        const app = await start();
        await app.emitQuiet(20_000);
        app.device.clock.jump(offsetMs);
        await app.emitQuiet(6000);
        const onsetMs = app.device.clock.getNowMs();
        await app.emitIncident();
        return {app, onsetMs, incident: app.listIncidents()[0]};
      }

      test('dates later incidents by the new clock', async () => {
        const {incident, onsetMs} = await recordIncidentAfterChange();

        expect(Date.parse(incident.startedAt)).toBe(onsetMs);
      });

      test('keeps the onset in later clips', async () => {
        const {app, incident} = await recordIncidentAfterChange();

        expect(await app.getOnsetErrorMs(incident)).toBeLessThan(100);
      });

      test('does not restart the recorder', async () => {
        const {app} = await recordIncidentAfterChange();

        expect(app.device.recorder.startedPaths).toHaveLength(1);
      });

      test('does not add to the monitored time', async () => {
        const {app} = await recordIncidentAfterChange();
        await app.controller.stop();

        const monitoredMs = sumIntervalsMs(
          app.sessionRepository.listMonitoredIntervals(ALL_DATES),
        );
        expect(
          app.device.clock.getElapsedMs() - monitoredMs,
        ).toBeGreaterThanOrEqual(0);
        expect(app.device.clock.getElapsedMs() - monitoredMs).toBeLessThan(
          2000,
        );
      });

      test('closes the open incident with its true length and its onset', async () => {
        const app = await start();
        await app.emitNoise(2000);

        app.device.clock.jump(offsetMs);
        await app.emitQuiet(SETTLE_MS);

        const [incident] = app.listIncidents();
        expect(incident).toMatchObject({
          startedAt: '2026-03-10T12:00:03.000Z',
          durationMs: 2000,
        });
        expect(await app.getOnsetErrorMs(incident)).toBeLessThan(100);
      });
    },
  );

  test('a clock that is set back continues in a new session', async () => {
    const app = await start();

    app.device.clock.jump(-HOUR_MS);
    await app.emitQuiet(5000);
    await app.controller.stop();

    expect(app.listSessions().map(session => session.stopReason)).toEqual([
      'user',
      'clockChanged',
    ]);
  });

  test('a clip that starts right after a 2 s dropout contains its onset', async () => {
    const app = await start();
    await app.emitQuiet(10_000);

    await app.device.recorder.emitFault('stalled', {
      levelDb: QUIET_DB,
      durationMs: 2000,
    });
    await app.emitIncident(4000);

    expect(await app.getOnsetErrorMs(app.listIncidents()[0])).toBeLessThan(100);
  });

  test('a short incident right after a 2 s dropout is kept', async () => {
    const app = await start();
    await app.emitQuiet(5000);

    await app.device.recorder.emitFault('stalled', {
      levelDb: QUIET_DB,
      durationMs: 2000,
    });
    await app.emitQuiet(700);
    await app.emitIncident(1500);

    expect(app.listIncidents()).toHaveLength(1);
  });

  test('a 2 s dropout is not monitored time', async () => {
    const app = await start();

    await app.device.recorder.emitFault('stalled', {
      levelDb: QUIET_DB,
      durationMs: 2000,
    });
    await app.emitQuiet(5000);
    await app.controller.stop();

    expect(
      sumIntervalsMs(app.sessionRepository.listMonitoredIntervals(ALL_DATES)),
    ).toBeCloseTo(8000, -3);
  });
});

test.each([
  [200, -HOUR_MS],
  [200, HOUR_MS],
  [2000, -HOUR_MS],
  [2000, -3000],
])(
  'a clock change %d ms into an Android capture, by %d ms, keeps later onsets',
  async (delayMs, offsetMs) => {
    const app = await launchServices();
    await app.controller.start();
    await app.emitQuiet(delayMs);

    app.device.clock.jump(offsetMs);
    await app.emitQuiet(20_000);
    await app.emitIncident();

    expect(await app.getOnsetErrorMs(app.listIncidents()[0])).toBeLessThan(250);
  },
);
