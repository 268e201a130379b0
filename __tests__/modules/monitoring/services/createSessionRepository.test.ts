import {sumIntervalsMs} from '@modules/monitoring/helpers/sumIntervalsMs';
import {createSession} from '../../../../test/createSession';
import {launchServices, startMonitoring} from '../../../../test/launchServices';

const HOUR_MS = 3_600_000;

async function saveSessions(...sessions) {
  const {sessionRepository} = await launchServices();
  sessions.forEach(sessionRepository.saveStoppedSession);
  return sessionRepository;
}

function getMonitoredHours(sessionRepository, date) {
  return (
    sumIntervalsMs(
      sessionRepository.listMonitoredIntervals({from: date, to: date}),
    ) / HOUR_MS
  );
}

test('a night counts toward both of its days', async () => {
  const repository = await saveSessions(
    createSession('night', '2026-02-28T22:00:00Z', '2026-03-01T07:00:00Z'),
  );

  expect([
    getMonitoredHours(repository, '2026-02-28'),
    getMonitoredHours(repository, '2026-03-01'),
  ]).toEqual([2, 7]);
});

test('a pause is not monitored time', async () => {
  const pause = {
    startedAt: '2026-03-01T02:00:00Z',
    endedAt: '2026-03-01T05:00:00Z',
    reason: 'interruption',
  };
  const repository = await saveSessions(
    createSession('night', '2026-03-01T00:00:00Z', '2026-03-01T07:00:00Z', [
      pause,
    ]),
  );

  expect(getMonitoredHours(repository, '2026-03-01')).toBe(4);
});

test('sessions that overlap after a clock change count once', async () => {
  const repository = await saveSessions(
    createSession('before', '2026-03-01T00:00:00Z', '2026-03-01T03:00:00Z'),
    createSession('after', '2026-03-01T02:00:00Z', '2026-03-01T05:00:00Z'),
  );

  expect(getMonitoredHours(repository, '2026-03-01')).toBe(5);
});

test.each([
  ['2026-03-29', 23],
  ['2026-10-25', 25],
])(
  '%s in Berlin has %d monitored hours at most',
  async (date, expectedHours) => {
    setTimeZone('Europe/Berlin');
    const repository = await saveSessions(
      createSession('year', '2026-03-01T00:00:00Z', '2026-11-01T00:00:00Z'),
    );

    expect(getMonitoredHours(repository, date)).toBe(expectedHours);
  },
);

test('the running session is monitored time', async () => {
  const {sessionRepository} = await startMonitoring();

  expect(
    getMonitoredHours(sessionRepository, '2026-03-10') * HOUR_MS,
  ).toBeCloseTo(3000);
});

test('the last session is the one that stopped most recently', async () => {
  const repository = await saveSessions(
    createSession('first', '2026-03-02T00:00:00Z', '2026-03-02T03:00:00Z'),
    createSession('second', '2026-03-01T00:00:00Z', '2026-03-01T03:00:00Z'),
  );

  expect(repository.getLastSession().id).toBe('second');
});
