import {createIncidentRepository} from '@modules/incidents/services/createIncidentRepository';
import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {createFakeCrashSink} from '../../../../test/createFakeCrashSink';
import {createIncident} from '../../../../test/createIncident';
import {failOperations} from '../../../../test/failOperations';
import {ALL_DATES} from '../../../../test/launchServices';

const START_TIMES = {
  february: '2026-02-27T10:00:00Z',
  evening: '2026-03-09T23:59:58Z',
  morning: '2026-03-10T02:00:00Z',
};

function openRepository(device) {
  const crashSink = createFakeCrashSink();
  const repository = createIncidentRepository({...device, crashSink});
  return {
    device,
    crashSink,
    repository,
    listIds: (from = ALL_DATES.from, to = ALL_DATES.to) =>
      repository.listIncidents({from, to}).map(({id}) => id),
    reopen: () => openRepository(device.relaunch()),
  };
}

function openSeededRepository() {
  const opened = openRepository(createFakeDevice());
  for (const id of ['morning', 'february', 'evening']) {
    opened.repository.addIncident(
      createIncident({id, startedAt: START_TIMES[id]}),
      [60, 70],
    );
  }
  return opened;
}

test('lists incidents oldest first', () => {
  expect(openSeededRepository().reopen().listIds()).toEqual([
    'february',
    'evening',
    'morning',
  ]);
});

test('an incident across midnight belongs to the day it started on', () => {
  expect(openSeededRepository().listIds('2026-03-09', '2026-03-09')).toEqual([
    'evening',
  ]);
});

test('lists the dates that have incidents', () => {
  const {repository} = openSeededRepository();

  expect(
    repository.listIncidentDates({from: '2026-03-01', to: '2026-03-31'}),
  ).toEqual(['2026-03-09', '2026-03-10']);
});

test('the date range follows a removal', () => {
  const {repository} = openSeededRepository();

  repository.removeRecord('february');

  expect(repository.getDateRange()).toEqual({
    from: '2026-03-09',
    to: '2026-03-10',
  });
});

test('removing a record removes its level samples', () => {
  const {repository} = openSeededRepository();

  repository.removeRecord('morning');

  expect(repository.getLevelSamples('morning')).toEqual([]);
});

test('an update sets updatedAt', () => {
  const {repository} = openSeededRepository();

  repository.updateIncident('morning', {note: 'Bedroom'});

  expect(repository.getIncident('morning')).toMatchObject({
    note: 'Bedroom',
    updatedAt: '2026-03-10T12:00:00.000Z',
  });
});

test('an update does not bring back a removed incident', () => {
  const {repository} = openSeededRepository();
  repository.removeRecord('morning');

  repository.updateIncident('morning', {note: 'Bedroom'});

  expect(repository.hasRecord('morning')).toBe(false);
});

test('one day is read without listing keys or reading other days and curves', () => {
  const {device, listIds} = openSeededRepository().reopen();

  listIds('2026-03-10', '2026-03-10');

  expect(device.stores.incidents.callCounts).toMatchObject({
    getString: 1,
    getAllKeys: 0,
  });
  expect(device.stores.levelSamples.callCounts.getString).toBe(0);
});

test('days follow a change of time zone', () => {
  const {listIds} = openSeededRepository();

  setTimeZone('Asia/Seoul');

  expect(listIds('2026-03-10', '2026-03-10')).toEqual(['evening', 'morning']);
});

describe.each([
  ['not JSON', '{"note": "private words'],
  ['of the wrong shape', '{"note": "private words", "peakDb": "loud"}'],
])('a record that is %s', (_, json) => {
  function openDamagedRepository() {
    const seeded = openSeededRepository();
    seeded.device.storeContents.incidents.set('evening', json);
    return seeded.reopen();
  }

  test('is skipped', () => {
    expect(openDamagedRepository().listIds()).toEqual(['february', 'morning']);
  });

  test('is left in place', () => {
    const {device, listIds} = openDamagedRepository();

    listIds();

    expect(device.storeContents.incidents.get('evening')).toBe(json);
  });

  test('is reported by key, without its contents', () => {
    const {crashSink, listIds} = openDamagedRepository();

    listIds();

    expect(String(crashSink.errors)).toContain('evening');
    expect(String(crashSink.errors)).not.toContain('private');
  });
});

describe.each([
  ['is missing', index => index.clear()],
  ['has an unreadable header', index => index.set('incidents/header', '[')],
  ['lost a month', index => index.delete('incidents/2026-03')],
  [
    'has an unreadable month',
    index => index.set('incidents/2026-03', '{"2026-03-09": 7}'),
  ],
  [
    'lost one id',
    index => index.set('incidents/2026-03', '{"2026-03-09": ["evening"]}'),
  ],
])('a day index that %s', (_, damageIndex) => {
  function openDamagedRepository() {
    const seeded = openSeededRepository();
    damageIndex(seeded.device.storeContents.dayIndex);
    return seeded.reopen();
  }

  test('hides no record', () => {
    expect(openDamagedRepository().listIds()).toEqual([
      'february',
      'evening',
      'morning',
    ]);
  });

  test('hides no record while the store rejects writes', () => {
    const {device, listIds} = openDamagedRepository();
    failOperations(device, ({isWrite}) => isWrite);

    expect(listIds()).toEqual(['february', 'evening', 'morning']);
  });

  test('hides no record after a new incident is added', () => {
    const opened = openDamagedRepository();

    opened.repository.addIncident(
      createIncident({id: 'noon', startedAt: '2026-03-10T11:00:00Z'}),
      [],
    );

    expect(opened.reopen().listIds()).toEqual([
      'february',
      'evening',
      'morning',
      'noon',
    ]);
  });
});
