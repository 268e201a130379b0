import fc from 'fast-check';
import {
  advanceDetector,
  getQualifyingIncident,
  INITIAL_DETECTOR_STATE,
} from '@modules/monitoring/helpers/detector';
import {createIncidentMeter} from '@modules/monitoring/services/createIncidentMeter';
import {DEFAULT_SETTINGS} from '@modules/settings/types/Settings';

const createLoud = (durationMs, levelDb = 70) =>
  Array(durationMs / 100).fill(levelDb);
const createQuiet = durationMs => Array(durationMs / 100).fill(35);

function toLevel(levelDb, index) {
  return {
    levelDb,
    startMs: index * 100,
    endMs: (index + 1) * 100,
    isDigitalSilence: false,
  };
}

function runDetector(levelsDb, overrides = {}, getChanges = _timeMs => ({})) {
  let state = INITIAL_DETECTOR_STATE;
  let settings = {...DEFAULT_SETTINGS, ...overrides};
  const ended = [];
  for (const level of levelsDb.map(toLevel)) {
    settings = {...settings, ...getChanges(level.startMs)};
    const step = advanceDetector(state, level, settings);
    state = step.state;
    ended.push(...(step.endedIncident ? [step.endedIncident] : []));
  }
  const all = ended.concat(getQualifyingIncident(state, settings) ?? []);
  return {
    state,
    ended,
    all,
    bounds: all.map(({startMs, endMs}) => [startMs, endMs]),
  };
}

describe('the consecutive-sample trigger', () => {
  test('ignores two loud samples', () => {
    expect(runDetector(createLoud(200)).state.phase).toBe('listening');
  });

  test('starts recording at the third loud sample', () => {
    expect(runDetector(createLoud(300)).state.phase).toBe('recording');
  });

  test('counts a level equal to the threshold as loud', () => {
    expect(runDetector(createLoud(300, 55)).state.phase).toBe('recording');
  });

  test('bounds the incident by its first and last loud samples', () => {
    const {bounds} = runDetector([
      ...createQuiet(1000),
      ...createLoud(3000),
      ...createQuiet(6000),
    ]);

    expect(bounds).toEqual([[1000, 4000]]);
  });
});

describe('the repeated-impulse trigger', () => {
  const createImpulses = (count, periodMs) =>
    Array(count)
      .fill([...createLoud(100), ...createQuiet(periodMs - 100)])
      .flat();

  test('dates the incident from the first of three impulses', () => {
    expect(runDetector(createImpulses(3, 600)).bounds).toEqual([[0, 1300]]);
  });

  test('ignores two impulses', () => {
    expect(runDetector(createImpulses(2, 600)).state.phase).toBe('listening');
  });

  test('accepts three impulses that start within exactly 3 s', () => {
    expect(runDetector(createImpulses(3, 1500)).bounds).toEqual([[0, 3100]]);
  });

  test('ignores impulses that are further apart', () => {
    expect(runDetector(createImpulses(10, 1600)).state.phase).toBe('listening');
  });

  test('is off when isImpulseDetectionEnabled is false', () => {
    const {state} = runDetector(createImpulses(10, 600), {
      isImpulseDetectionEnabled: false,
    });

    expect(state.phase).toBe('listening');
  });
});

describe('ending an incident', () => {
  test('keeps recording until the full hang time has passed', () => {
    expect(
      runDetector([...createLoud(1000), ...createQuiet(4900)]).ended,
    ).toEqual([]);
  });

  test('ends at the full hang time', () => {
    expect(
      runDetector([...createLoud(1000), ...createQuiet(5000)]).ended,
    ).toHaveLength(1);
  });

  test('extends the incident with one loud sample within the hang time', () => {
    const {bounds} = runDetector([
      ...createLoud(1000),
      ...createQuiet(4000),
      ...createLoud(100),
    ]);

    expect(bounds).toEqual([[0, 5100]]);
  });

  test('discards an incident shorter than minEventMs', () => {
    expect(runDetector([...createLoud(900), ...createQuiet(6000)]).all).toEqual(
      [],
    );
  });

  test('splits continuous noise at maxClipMs', () => {
    expect(
      runDetector(createLoud(150_000), {maxClipMs: 60_000}).bounds,
    ).toEqual([
      [0, 60_000],
      [60_000, 120_000],
      [120_000, 150_000],
    ]);
  });

  test('starts no further incident when the noise ends at maxClipMs', () => {
    const {bounds} = runDetector(
      [...createLoud(60_000), ...createQuiet(6000)],
      {maxClipMs: 60_000},
    );

    expect(bounds).toEqual([[0, 60_000]]);
  });
});

describe('changing the threshold', () => {
  const raiseThresholdAt2s = timeMs =>
    timeMs >= 2000 ? {thresholdDb: 80} : {};

  test('applies from the next sample', () => {
    expect(
      runDetector(createLoud(10_000), {}, raiseThresholdAt2s).bounds,
    ).toEqual([[0, 2000]]);
  });

  test('keeps the threshold that was in force at the start', () => {
    const {all} = runDetector(createLoud(10_000), {}, raiseThresholdAt2s);

    expect(all[0].thresholdDb).toBe(55);
  });
});

describe('for any levels and settings', () => {
  const segments = fc.array(
    fc.tuple(
      fc.double({min: 20, max: 90, noNaN: true}),
      fc.oneof(fc.integer({min: 1, max: 4}), fc.integer({min: 1, max: 400})),
    ),
    {maxLength: 40, size: 'max'},
  );
  const levelsArbitrary = segments.map(list =>
    list.flatMap(([levelDb, count]) => Array(count).fill(levelDb)),
  );
  const settingsArbitrary = fc.record({
    thresholdDb: fc.integer({min: 30, max: 80}),
    minEventMs: fc.integer({min: 500, max: 5000}),
    hangMs: fc.integer({min: 2000, max: 30_000}),
    maxClipMs: fc.integer({min: 60_000, max: 120_000}),
    isImpulseDetectionEnabled: fc.boolean(),
  });

  function checkEveryIncident(isValid) {
    const property = fc.property(
      levelsArbitrary,
      settingsArbitrary,
      (levelsDb, settings) => {
        const {all} = runDetector(levelsDb, settings);
        return all.every((incident, index) =>
          isValid({incident, previous: all[index - 1], levelsDb, settings}),
        );
      },
    );
    return fc.check(property).counterexample;
  }

  test('incidents never overlap', () => {
    expect(
      checkEveryIncident(
        ({incident, previous}) =>
          !previous || previous.endMs <= incident.startMs,
      ),
    ).toBeNull();
  });

  test('incidents last at least minEventMs', () => {
    expect(
      checkEveryIncident(
        ({incident, settings}) =>
          incident.endMs - incident.startMs >= settings.minEventMs,
      ),
    ).toBeNull();
  });

  test('incidents last at most maxClipMs', () => {
    expect(
      checkEveryIncident(
        ({incident, settings}) =>
          incident.endMs - incident.startMs <= settings.maxClipMs,
      ),
    ).toBeNull();
  });

  test('incidents start and end with a loud sample', () => {
    expect(
      checkEveryIncident(
        ({incident, levelsDb, settings}) =>
          Math.min(
            levelsDb[incident.startMs / 100],
            levelsDb[incident.endMs / 100 - 1],
          ) >= settings.thresholdDb,
      ),
    ).toBeNull();
  });

  test('Leq is at or under the peak', () => {
    expect(
      checkEveryIncident(({incident, levelsDb}) => {
        const meter = createIncidentMeter(incident.startMs);
        levelsDb
          .map(toLevel)
          .slice(incident.startMs / 100, incident.endMs / 100)
          .forEach(meter.addLevel);
        const {leqDb, peakDb} = meter.getMeasurement();
        return leqDb <= peakDb;
      }),
    ).toBeNull();
  });
});
