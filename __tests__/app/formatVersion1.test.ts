import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import stores from '../../test/fixtures/formatVersion1/stores.json';
import {launchServices} from '../../test/launchServices';

const FIXTURE_DIRECTORY = path.join(
  __dirname,
  '../../test/fixtures/formatVersion1',
);
const STORED_INCIDENTS = Object.values(stores.incidents);
const [CHECKPOINT] = Object.values(stores.checkpoints);

/** The fixture is one stopped night, and one that was killed with a clip pending and an incident open. */
function launchOnFixture() {
  const device = createFakeDevice({
    startedAtMs: Date.parse('2027-01-11T08:00:00Z'),
  });
  for (const [storeId, records] of Object.entries(stores)) {
    for (const [key, value] of Object.entries(records)) {
      device.storeContents[storeId].set(key, JSON.stringify(value));
    }
  }
  for (const directory of ['/documents/clips', '/documents/capture']) {
    device.disk.makeDirectory(directory);
    for (const name of readdirSync(path.join(FIXTURE_DIRECTORY, directory))) {
      device.disk.writeBytes(
        `${directory}/${name}`,
        new Uint8Array(
          readFileSync(path.join(FIXTURE_DIRECTORY, directory, name)),
        ),
      );
    }
  }
  return launchServices({device});
}

test('opens the settings', async () => {
  const {settingsRepository} = await launchOnFixture();

  expect(settingsRepository.settings$.getValue()).toMatchObject(
    stores.general.settings,
  );
});

test('does not repeat the first-launch screen', async () => {
  const {settingsRepository} = await launchOnFixture();

  expect(settingsRepository.isOnboardingComplete()).toBe(true);
});

test('opens renamed, translated and custom tags', async () => {
  const {tagRepository} = await launchOnFixture();

  expect(tagRepository.listTags().map(tag => tag.label)).toEqual([
    'Heavy steps',
    '가구 끄는 소리',
    '아이 뛰는 소리',
    '망치질 🔨',
  ]);
});

test('opens every field of the finished incidents', async () => {
  const app = await launchOnFixture();

  expect(app.listIncidents().slice(0, 3)).toMatchObject(
    STORED_INCIDENTS.slice(0, 3),
  );
});

test('opens every level curve', async () => {
  const {incidentRepository} = await launchOnFixture();

  const curves = STORED_INCIDENTS.map(({id}) => [
    id,
    incidentRepository.getLevelSamples(id),
  ]);

  expect(Object.fromEntries(curves)).toEqual(stores.levelSamples);
});

test('opens the stopped session', async () => {
  const app = await launchOnFixture();

  expect(app.listSessions()[0]).toMatchObject(
    Object.values(stores.sessions)[0],
  );
});

test('recovers the open session', async () => {
  const app = await launchOnFixture();

  expect(app.listSessions()[1]).toMatchObject({
    id: CHECKPOINT.session.id,
    endedAt: CHECKPOINT.lastSampleAt,
    stopReason: 'endedBySystem',
  });
});

test('has the stored, the pending and the recovered clip, each with its onset', async () => {
  const app = await launchOnFixture();

  const errorsMs = await Promise.all(
    app
      .listIncidents()
      .filter(incident => incident.audioUri)
      .map(app.getOnsetErrorMs),
  );

  expect(errorsMs.map(errorMs => errorMs < 100)).toEqual([true, true, true]);
});

test('keeps the queued crash report and finds no invalid record', async () => {
  const app = await launchOnFixture();

  app.listIncidents();
  app.listSessions();
  app.tagRepository.listTags();

  expect(app.crashSink.listReports()).toEqual(stores.general.crashReports);
});
