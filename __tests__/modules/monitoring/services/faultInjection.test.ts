import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {createRandom} from '../../../../dev/fakes/createRandom';
import {launchServices} from '../../../../test/launchServices';

const SEED = 7;
const INCIDENT_COUNT = 3;

/** Two incidents that end by hang time, and one that is open at the end. */
async function runShortNight(device, isStoppedAtEnd) {
  const getRandom = createRandom(SEED);
  const app = await launchServices({device});
  // A resident whose Start fails taps it again.
  if ((await app.controller.start()).outcome !== 'started') {
    await app.controller.start();
  }
  await app.emitQuiet(1500);
  for (let index = 0; index < INCIDENT_COUNT && device.isAlive(); index += 1) {
    await app.emitQuiet(index === 0 ? 0 : 6200);
    await app.emitNoise(1200 + Math.round(getRandom() * 5) * 100);
  }
  if (isStoppedAtEnd) {
    await app.controller.stop();
  }
}

async function createKilledDevice() {
  const device = createFakeDevice();
  await runShortNight(device, false);
  return device.relaunch();
}

const scenarios = {
  night: {
    createDevice: createFakeDevice,
    run: device => runShortNight(device, true),
  },
  recovery: {
    createDevice: createKilledDevice,
    run: device => launchServices({device}),
  },
};

const faults = {
  kill: device => device.kill(),
  failure() {
    throw new Error('Injected failure');
  },
};

/** Runs the scenario once for each of its operations, with the fault at that operation. */
async function injectAtEveryOperation(scenario, injectFault) {
  const outcomes = [];
  for (let faultIndex = 0; ; faultIndex += 1) {
    const device = await scenario.createDevice();
    let operationCount = 0;
    let faultedOperation;
    device.setOperationHook(operation => {
      operationCount += 1;
      if (operationCount === faultIndex + 1) {
        faultedOperation = `${faultIndex} ${operation.method} ${operation.target}`;
        injectFault(device);
      }
    });
    await scenario.run(device);
    if (!faultedOperation) {
      return outcomes;
    }
    const savedIds = [...device.storeContents.incidents.keys()];
    const app = await launchServices({device: device.relaunch()});
    outcomes.push({
      faultedOperation,
      savedIds,
      app,
      incidents: app.listIncidents(),
    });
  }
}

describe.each([
  ['kill', 'night'],
  ['failure', 'night'],
  ['kill', 'recovery'],
  ['failure', 'recovery'],
])(
  'a %s at each store and file operation of a %s, then a launch',
  (faultName, scenarioName) => {
    let outcomes;

    const listViolations = isValid =>
      outcomes
        .filter(outcome => !isValid(outcome))
        .map(({faultedOperation}) => faultedOperation);

    beforeAll(async () => {
      outcomes = await injectAtEveryOperation(
        scenarios[scenarioName],
        faults[faultName],
      );
    }, 600_000);

    test('covers the operations', () => {
      expect(outcomes.length).toBeGreaterThan(40);
    });

    test('loses no saved incident', () => {
      expect(
        listViolations(({savedIds, incidents}) =>
          savedIds.every(id => incidents.some(incident => incident.id === id)),
        ),
      ).toEqual([]);
    });

    test('creates no duplicate', () => {
      expect(
        listViolations(
          ({incidents}) =>
            new Set(incidents.map(({startedAt}) => startedAt)).size ===
            incidents.length,
        ),
      ).toEqual([]);
    });

    test('leaves exactly one clip for each incident', () => {
      expect(
        listViolations(
          ({app, incidents}) =>
            String(
              incidents.map(({audioUri}) => `/documents/${audioUri}`).sort(),
            ) === String(app.listClipFiles()),
        ),
      ).toEqual([]);
    });

    test('leaves no temporary file', () => {
      expect(
        listViolations(({app}) => app.listTemporaryFiles().length === 0),
      ).toEqual([]);
    });

    test('leaves every incident in one stopped session', () => {
      expect(
        listViolations(
          ({app, incidents}) =>
            app.sessionRepository.listCheckpoints().length === 0 &&
            incidents.every(
              ({sessionId}) =>
                app.sessionRepository.getSession(sessionId)?.state ===
                'stopped',
            ),
        ),
      ).toEqual([]);
    });

    if (faultName === 'failure' || scenarioName === 'recovery') {
      test('ends with every incident of the night', () => {
        expect(
          listViolations(({incidents}) => incidents.length === INCIDENT_COUNT),
        ).toEqual([]);
      });
    }
  },
);
