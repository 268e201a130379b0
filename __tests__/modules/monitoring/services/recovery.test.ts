import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {startMonitoring} from '../../../../test/launchServices';

describe.each(['android', 'ios'])('after a forced close on %s', platform => {
  async function killDuringNoise(noiseMs) {
    const app = await startMonitoring({device: createFakeDevice({platform})});
    await app.emitNoise(noiseMs);
    const killedAtMs = app.device.clock.getNowMs();
    const relaunched = await app.relaunch(device =>
      device.clock.skip(3_600_000),
    );
    return {relaunched, killedAtMs};
  }

  test('the session ends within 1 s of its last sample', async () => {
    const {relaunched, killedAtMs} = await killDuringNoise(4900);

    const [session] = relaunched.listSessions();
    expect(session).toMatchObject({
      state: 'stopped',
      stopReason: 'endedBySystem',
    });
    expect(Math.abs(killedAtMs - Date.parse(session.endedAt))).toBeLessThan(
      1000,
    );
  });

  test('a notice says when listening ended', async () => {
    const {relaunched} = await killDuringNoise(4900);

    expect(relaunched.getNotice()).toEqual({
      kind: 'endedBySystem',
      endedAtMs: Date.parse(relaunched.listSessions()[0].endedAt),
    });
  });

  test('the open incident has a partial clip with its onset', async () => {
    const {relaunched} = await killDuringNoise(4900);

    expect(
      await relaunched.getOnsetErrorMs(relaunched.listIncidents()[0]),
    ).toBeLessThan(100);
  });

  test('an incident that had just reached the minimum length is kept', async () => {
    const {relaunched} = await killDuringNoise(1000);

    expect(relaunched.listIncidents()).toMatchObject([{durationMs: 1000}]);
  });

  test('an incident under the minimum length is dropped', async () => {
    const {relaunched} = await killDuringNoise(900);

    expect([relaunched.listIncidents(), relaunched.listClipFiles()]).toEqual([
      [],
      [],
    ]);
  });

  test('the capture is deleted', async () => {
    const {relaunched} = await killDuringNoise(4900);

    expect(relaunched.listTemporaryFiles()).toEqual([]);
  });

  test('a second launch changes nothing', async () => {
    const {relaunched} = await killDuringNoise(4900);
    const expected = [
      relaunched.listSessions(),
      relaunched.listIncidents(),
      null,
    ];

    const second = await relaunched.relaunch();

    expect([
      second.listSessions(),
      second.listIncidents(),
      second.getNotice(),
    ]).toEqual(expected);
  });
});

test('a session that was paused keeps the reason of its pause', async () => {
  const app = await startMonitoring();
  await app.device.recorder.emitFault('silenced', {
    levelDb: 35,
    durationMs: 6000,
  });

  const relaunched = await app.relaunch();

  expect(relaunched.listSessions()).toMatchObject([
    {
      endedAt: '2026-03-10T12:00:03.000Z',
      pauseIntervals: [
        {reason: 'interruption', endedAt: '2026-03-10T12:00:03.000Z'},
      ],
    },
  ]);
});

test('a damaged checkpoint leaves the saved incidents intact', async () => {
  const app = await startMonitoring();
  await app.emitIncident();
  const {checkpoints} = app.device.storeContents;
  checkpoints.forEach((_, key) => checkpoints.set(key, '{"session":'));

  const relaunched = await app.relaunch();

  expect(relaunched.listIncidents()).toMatchObject([
    {audioUri: expect.any(String)},
  ]);
});

test('the clip of an invalid record is not deleted', async () => {
  const app = await startMonitoring();
  await app.emitIncident();
  app.device.storeContents.incidents.set(app.listIncidents()[0].id, '{}');

  const relaunched = await app.relaunch();

  expect(relaunched.listClipFiles()).toHaveLength(1);
});
