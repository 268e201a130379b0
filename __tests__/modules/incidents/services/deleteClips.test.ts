import {deleteClips} from '@modules/incidents/services/deleteClips';
import {listIncidentClips} from '@modules/incidents/services/listIncidentClips';
import {shareClip} from '@modules/incidents/services/shareClip';
import {addIncidentWithClip} from '../../../../test/addIncidentWithClip';
import {failOperations} from '../../../../test/failOperations';
import {launchServices} from '../../../../test/launchServices';

async function launchWithClips(clipCount: number) {
  const app = await launchServices();
  const added = [];
  for (let index = 0; index < clipCount; index += 1) {
    added.push(
      await addIncidentWithClip(app, {note: 'Bedroom', sizeBytes: 1000}),
    );
  }
  const clips = await listIncidentClips(app);
  return {
    ...app,
    added,
    deleteAllClips: () =>
      deleteClips(clips, {...app, fileSystem: app.device.fileSystem}),
  };
}

test('removes the files', async () => {
  const app = await launchWithClips(2);

  await app.deleteAllClips();

  expect(app.listClipFiles()).toEqual([]);
});

test('removes the copy of a shared clip', async () => {
  const app = await launchWithClips(1);
  const [{audioUri, startedAt}] = app.added;
  await shareClip(app.audioFiles.getClipPath(audioUri), startedAt, app.device);

  await app.deleteAllClips();

  expect(app.device.fileSystem.listPaths('/cache')).toEqual([]);
});

test('changes only the audio fields of the record', async () => {
  const app = await launchWithClips(1);

  await app.deleteAllClips();

  expect(app.listIncidents()).toEqual([
    {
      ...app.added[0],
      audioUri: null,
      audioDeleted: true,
      updatedAt: '2026-03-10T12:00:00.000Z',
    },
  ]);
});

test('emits one change for each batch of 50', async () => {
  const app = await launchWithClips(120);
  const listener = jest.fn();
  app.incidentRepository.changes$.subscribe(listener);

  await app.deleteAllClips();

  expect(listener).toHaveBeenCalledTimes(3);
});

test('totals the result over all batches', async () => {
  const app = await launchWithClips(120);

  expect(await app.deleteAllClips()).toEqual({
    deletedCount: 120,
    failedCount: 0,
    freedBytes: 120_000,
  });
});

describe('when a file cannot be removed', () => {
  async function launchWithFailingFile() {
    const app = await launchWithClips(3);
    const incident = app.added[1];
    const clipPath = app.audioFiles.getClipPath(incident.audioUri);
    failOperations(app.device, ({target}) => target === clipPath);
    return {app, incident};
  }

  test('its record still points at it', async () => {
    const {app, incident} = await launchWithFailingFile();

    await app.deleteAllClips();

    expect(app.incidentRepository.getIncident(incident.id)).toEqual(incident);
  });

  test('the other clips are deleted', async () => {
    const {app} = await launchWithFailingFile();

    expect(await app.deleteAllClips()).toEqual({
      deletedCount: 2,
      failedCount: 1,
      freedBytes: 2000,
    });
  });

  test('the error is reported', async () => {
    const {app} = await launchWithFailingFile();

    await app.deleteAllClips();

    expect(app.listErrors()).toEqual(['Error: Injected failure of remove']);
  });
});

test('starts no further batch after a record write fails', async () => {
  const app = await launchWithClips(60);
  failOperations(app.device, ({method}) => method === 'set');

  await expect(app.deleteAllClips()).rejects.toThrow();

  expect(app.listClipFiles()).toHaveLength(10);
});

describe('repeating an interrupted deletion', () => {
  const CLIP_COUNT = 60;

  async function launchWithDailyClips() {
    const app = await launchServices();
    for (let day = 1; day <= CLIP_COUNT; day += 1) {
      await addIncidentWithClip(app, {
        sizeBytes: 1000,
        startedAt: new Date(Date.UTC(2026, 0, day)).toISOString(),
      });
    }
    return app;
  }

  async function deleteListedClips(app) {
    const clips = await listIncidentClips(app);
    await deleteClips(clips, {...app, fileSystem: app.device.fileSystem});
  }

  test.each([1, 25, 51, 60])(
    'marks every record as deleted after record write %d failed',
    async failingWriteNumber => {
      const app = await launchWithDailyClips();
      let writeCount = 0;
      failOperations(app.device, ({method, target}) => {
        if (method !== 'set' || !target.startsWith('incidents/')) {
          return false;
        }
        writeCount += 1;
        return writeCount === failingWriteNumber;
      });
      await expect(deleteListedClips(app)).rejects.toThrow();

      await deleteListedClips(app);

      expect(app.listIncidents().map(({audioDeleted}) => audioDeleted)).toEqual(
        Array(CLIP_COUNT).fill(true),
      );
    },
  );
});
