import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {createIncident} from '../../../test/createIncident';
import {createSession} from '../../../test/createSession';
import {failOperations} from '../../../test/failOperations';
import {LOUD_DB, QUIET_DB, SETTLE_MS} from '../../../test/launchServices';
import {openTimeline, ROW_NAME} from '../../../test/openScreens';
import {pressButton, runInAct} from '../../../test/renderApp';

function createDeviceAt(timestamp) {
  return createFakeDevice({startedAtMs: Date.parse(timestamp)});
}

function listRowLabels() {
  return screen
    .queryAllByRole('button', {name: ROW_NAME})
    .map(row => row.props.accessibilityLabel);
}

function listRowTimes() {
  return listRowLabels().map(label => label.slice(0, 8));
}

function addSession(startedAt, endedAt) {
  return ({sessionRepository}) =>
    sessionRepository.saveStoppedSession(
      createSession('session', startedAt, endedAt),
    );
}

describe('rows', () => {
  test('are sorted newest first', async () => {
    await openTimeline({
      incidents: [
        {startedAt: '2026-03-10T01:00:00Z'},
        {startedAt: '2026-03-10T05:00:00Z'},
        {startedAt: '2026-03-10T03:00:00Z'},
      ],
    });

    expect(listRowTimes()).toEqual(['05:00:00', '03:00:00', '01:00:00']);
  });

  test('give the time, duration, peak, tags and note marker', async () => {
    await openTimeline({
      incidents: [{peakDb: 74.2, tagIds: ['footsteps'], note: 'Bedroom'}],
    });

    expect(listRowLabels()).toEqual([
      '02:00:00, 3\u00a0s, peak 74\u00a0dB, Footsteps, has a note',
    ]);
  });

  test('ignore an unknown tag id', async () => {
    await openTimeline({incidents: [{tagIds: ['unknown']}]});

    expect(screen.getByText('No tag yet')).toBeVisible();
  });

  test.each([
    [{audioUnavailableReason: 'storageFull'}, 'no audio (storage full)'],
    [
      {audioUnavailableReason: 'extractionFailed'},
      'no audio (couldn’t be saved)',
    ],
    [{audioUnavailableReason: 'pending'}, 'clip still being saved'],
    [{audioUnavailableReason: null, audioDeleted: true}, 'no audio (deleted)'],
    [
      {audioUnavailableReason: null, audioUri: 'clips/absent.m4a'},
      'no audio (file missing)',
    ],
  ])(
    'replace the play button of %j with "%s"',
    async (overrides, expectedText) => {
      await openTimeline({
        arrange: ({incidentRepository}) =>
          incidentRepository.addIncident(createIncident(overrides), []),
      });

      expect(await screen.findByText(expectedText)).toBeVisible();
      expect(screen.queryByRole('button', {name: /^Play/})).toBeNull();
    },
  );

  test('are virtualised on a day with 500 incidents', async () => {
    await openTimeline({
      arrange({incidentRepository}) {
        for (let index = 0; index < 500; index += 1) {
          const startedAt = new Date(
            Date.UTC(2026, 2, 10, 0, index),
          ).toISOString();
          incidentRepository.addIncident(createIncident({startedAt}), []);
        }
      },
    });

    expect(screen.getByLabelText('Incidents, 500')).toBeVisible();
    expect(listRowLabels().length).toBeLessThan(50);
  });

  test('include a new incident while the screen is open', async () => {
    const {emitLevel} = await openTimeline({
      arrange: services => services.monitoringController.start(),
    });

    await emitLevel({levelDb: QUIET_DB, durationMs: 3000});
    await emitLevel({levelDb: LOUD_DB, durationMs: 2000});
    await emitLevel({levelDb: QUIET_DB, durationMs: SETTLE_MS});

    expect(
      screen.getByRole('button', {name: 'Play clip from 12:00:03'}),
    ).toBeVisible();
  });
});

describe('day summary', () => {
  test('gives the count, the highest peak and the noisy time', async () => {
    await openTimeline({
      incidents: [
        {peakDb: 78.4, durationMs: 42_000},
        {peakDb: 61, durationMs: 30_000},
      ],
    });

    expect(screen.getByLabelText('Incidents, 2')).toBeVisible();
    expect(screen.getByLabelText('Highest peak, 78.4 dB')).toBeVisible();
    expect(screen.getByLabelText('Noisy time, 1:12 min')).toBeVisible();
  });

  test('counts only the part of a session after midnight on a quiet day', async () => {
    await openTimeline({
      arrange: addSession(
        '2026-03-09T22:00:00.000Z',
        '2026-03-10T07:40:00.000Z',
      ),
    });

    expect(screen.getByText('Monitored for 7 h 40 min')).toBeVisible();
  });

  test('says that an empty day was not monitored', async () => {
    await openTimeline();

    await pressButton('Previous day');

    expect(screen.getByText(/wasn’t listening on this day/)).toBeVisible();
  });

  test('follows the monitored time of the running session', async () => {
    const {emitLevel} = await openTimeline({
      arrange: services => services.monitoringController.start(),
    });

    await emitLevel({levelDb: QUIET_DB, durationMs: 21_000});

    expect(screen.getByText(/^Monitored for (19|20) s$/)).toBeVisible();
  });

  test('does not poll the running session behind another tab', async () => {
    const {sessionRepository, emitLevel} = await openTimeline({
      arrange: ({monitoringController}) => monitoringController.start(),
    });
    await pressButton('Settings');
    const listIntervals = jest.spyOn(
      sessionRepository,
      'listMonitoredIntervals',
    );

    await emitLevel({levelDb: QUIET_DB, durationMs: 11_000});

    expect(listIntervals).not.toHaveBeenCalled();
  });

  test('offers a retry when the day cannot be read', async () => {
    const {device} = await openTimeline({
      incidents: [{startedAt: '2026-03-09T02:00:00Z'}],
    });
    const restoreOperations = failOperations(device, ({target}) =>
      target.startsWith('incidents/'),
    );
    await pressButton('Previous day');
    restoreOperations();

    await pressButton('Try again');

    expect(listRowTimes()).toEqual(['02:00:00']);
  });
});

describe('dates', () => {
  test('disable the next day on the current date', async () => {
    await openTimeline();

    expect(screen.getByRole('button', {name: 'Next day'})).toBeDisabled();
  });

  test('list an incident across midnight only on the day it started', async () => {
    await openTimeline({
      incidents: [{startedAt: '2026-03-09T23:59:58Z', durationMs: 5000}],
    });
    expect(listRowTimes()).toEqual([]);

    await pressButton('Previous day');

    expect(listRowTimes()).toEqual(['23:59:58']);
  });

  test('advance to the new day at midnight', async () => {
    const {advanceClock} = await openTimeline({
      device: createDeviceAt('2026-03-10T23:59:58Z'),
    });

    await advanceClock(5000);

    expect(screen.getByText('Wed, 11 March')).toBeVisible();
  });

  test('advance at midnight after the current date was selected', async () => {
    const {advanceClock} = await openTimeline({
      device: createDeviceAt('2026-03-10T23:59:58Z'),
    });
    await pressButton('Previous day');
    await pressButton('Next day');

    await advanceClock(5000);

    expect(screen.getByText('Wed, 11 March')).toBeVisible();
  });

  test('keep an earlier selected day at midnight', async () => {
    const {advanceClock} = await openTimeline({
      device: createDeviceAt('2026-03-10T23:59:58Z'),
    });
    await pressButton('Previous day');

    await advanceClock(5000);

    expect(screen.getByText('Mon, 9 March')).toBeVisible();
  });

  test.each([
    [
      '23 h',
      '2026-03-30',
      '2026-03-28T12:00:00.000Z',
      '2026-03-30T06:00:00.000Z',
    ],
    [
      '25 h',
      '2026-10-26',
      '2026-10-24T12:00:00.000Z',
      '2026-10-26T06:00:00.000Z',
    ],
  ])(
    'count %s of monitoring on a daylight-saving day',
    async (expectedDuration, today, startedAt, endedAt) => {
      setTimeZone('Europe/London');
      await openTimeline({
        device: createDeviceAt(`${today}T12:00:00Z`),
        arrange: addSession(startedAt, endedAt),
      });

      await pressButton('Previous day');

      expect(
        screen.getByText(`Monitored for ${expectedDuration}`),
      ).toBeVisible();
    },
  );

  test('order the repeated hour of a 25-hour day by real time', async () => {
    setTimeZone('Europe/London');
    await openTimeline({
      device: createDeviceAt('2026-10-25T12:00:00Z'),
      incidents: [
        {startedAt: '2026-10-25T00:45:00Z'},
        {startedAt: '2026-10-25T01:15:00Z'},
      ],
    });

    expect(listRowTimes()).toEqual(['01:15:00', '01:45:00']);
  });

  test('follow a time zone change', async () => {
    const {setForeground} = await openTimeline({
      incidents: [
        {startedAt: '2026-03-10T02:00:00Z'},
        {startedAt: '2026-03-09T20:00:00Z'},
      ],
    });

    await setForeground(false);
    await runInAct(() => setTimeZone('Asia/Seoul'));
    await setForeground(true);

    expect(listRowTimes()).toEqual(['11:00:00', '05:00:00']);
  });
});

describe('calendar', () => {
  test('marks only the days that have incidents', async () => {
    await openTimeline({incidents: [{startedAt: '2026-03-04T02:00:00Z'}]});

    await pressButton(/choose a day/);

    expect(screen.getByLabelText(/has incidents/)).toHaveAccessibleName(
      '4 Mar 2026, has incidents',
    );
  });

  test('opens a day of the previous month', async () => {
    await openTimeline({incidents: [{startedAt: '2026-02-28T04:00:00Z'}]});

    await pressButton(/choose a day/);
    await pressButton('Previous month');
    await pressButton('28 Feb 2026, has incidents');

    expect(listRowTimes()).toEqual(['04:00:00']);
  });

  test('opens the pressed day in a zone west of UTC', async () => {
    setTimeZone('America/Los_Angeles');
    await openTimeline();

    await pressButton(/choose a day/);
    await pressButton('1 Mar 2026');

    expect(screen.getByText('Sun, 1 March')).toBeVisible();
  });

  test.each(['11 Mar 2026', 'Next month'])(
    'disables the future at "%s"',
    async name => {
      await openTimeline();

      await pressButton(/choose a day/);

      expect(screen.getByRole('button', {name})).toBeDisabled();
    },
  );
});

test('reads no incident while another tab is open', async () => {
  const {incidentRepository} = await openTimeline({incidents: [{}]});
  await pressButton('Settings');
  const listIncidents = jest.spyOn(incidentRepository, 'listIncidents');

  await runInAct(() => incidentRepository.addIncident(createIncident(), []));

  expect(listIncidents).not.toHaveBeenCalled();
});

test('keeps its list mounted while it is hidden for an hour', async () => {
  await openTimeline({incidents: [{}]});
  const row = screen.getByRole('button', {name: ROW_NAME});
  await pressButton('Settings');
  await runInAct(() => jest.advanceTimersByTime(3_600_000));

  await pressButton('Timeline');

  expect(row).toBeOnTheScreen();
});
