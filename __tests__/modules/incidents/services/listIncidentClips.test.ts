import {listIncidentClips} from '@modules/incidents/services/listIncidentClips';
import {addIncidentWithClip} from '../../../../test/addIncidentWithClip';
import {createIncident} from '../../../../test/createIncident';
import {launchServices} from '../../../../test/launchServices';

test('lists nothing on a fresh install', async () => {
  expect(await listIncidentClips(await launchServices())).toEqual([]);
});

test('gives each clip its size and the local date of its incident', async () => {
  setTimeZone('Asia/Seoul');
  const app = await launchServices();
  const incident = await addIncidentWithClip(app, {
    startedAt: '2026-03-01T16:00Z',
    sizeBytes: 1234,
  });

  expect(await listIncidentClips(app)).toEqual([
    {
      incidentId: incident.id,
      audioUri: incident.audioUri,
      date: '2026-03-02',
      sizeBytes: 1234,
    },
  ]);
});

test('omits a pending clip', async () => {
  const app = await launchServices();
  await addIncidentWithClip(app, {
    audioUri: null,
    audioUnavailableReason: 'pending',
  });

  expect(await listIncidentClips(app)).toEqual([]);
});

test('omits a clip whose record is invalid', async () => {
  const app = await launchServices();
  await addIncidentWithClip(app, {leqDb: 'invalid'});

  expect(await listIncidentClips(app)).toEqual([]);
});

test('reads no record from before the latest day with deleted audio', async () => {
  const app = await launchServices();
  for (const startedAt of ['2025-01-01T02:00Z', '2025-01-02T02:00Z']) {
    app.incidentRepository.addIncident(
      createIncident({startedAt, audioDeleted: true}),
      [],
    );
  }
  await addIncidentWithClip(app);
  app.device.stores.incidents.resetCallCounts();

  await listIncidentClips(app);

  expect(app.device.stores.incidents.callCounts.getString).toBe(2);
});

test('lets a timer run while it reads many records', async () => {
  const app = await launchServices();
  for (let index = 0; index < 400; index += 1) {
    await addIncidentWithClip(app, {
      startedAt: new Date(Date.UTC(2026, 0, 1, index)).toISOString(),
      sizeBytes: 1000,
    });
  }
  const timerCallback = jest.fn();
  setTimeout(timerCallback, 0);

  await listIncidentClips(app);

  expect(timerCallback).toHaveBeenCalled();
});
