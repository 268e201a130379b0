import appConfig from '../../../../app.json';
import {createIncident} from '../../../../test/createIncident';
import {failOperations} from '../../../../test/failOperations';
import {launchServices} from '../../../../test/launchServices';

test('queues a global error with its time, stack, app version and OS', async () => {
  const {device, crashSink} = await launchServices();
  const error = new TypeError('value is undefined');

  device.globalErrors.emitError(error);

  expect(crashSink.listReports()).toEqual([
    {
      id: expect.any(String),
      occurredAt: '2026-03-10T12:00:00.000Z',
      error: 'TypeError: value is undefined',
      stack: error.stack,
      appVersion: appConfig.version,
      os: 'android 15',
    },
  ]);
});

test('keeps the queue after a relaunch', async () => {
  const app = await launchServices();

  app.crashSink.report(new Error('first'));

  expect((await app.relaunch()).listErrors()).toEqual(['Error: first']);
});

test('keeps the newest 50 reports', async () => {
  const app = await launchServices();
  const errors = Array.from({length: 53}, (_, index) => new Error(`${index}`));

  errors.forEach(error => app.crashSink.report(error));

  expect(app.listErrors()).toEqual(errors.slice(3).map(String));
});

test('queues a recurring error once', async () => {
  const app = await launchServices();

  app.crashSink.report(new Error('recurring'));
  app.crashSink.report(new Error('recurring'));

  expect(app.listErrors()).toEqual(['Error: recurring']);
});

test('limits the size of a report', async () => {
  const {crashSink} = await launchServices();

  crashSink.report(new Error('x'.repeat(100_000)));

  expect(JSON.stringify(crashSink.listReports()).length).toBeLessThan(6000);
});

test('does not throw when the store fails', async () => {
  const {device, crashSink} = await launchServices();
  failOperations(device, ({isWrite}) => isWrite);

  expect(() => crashSink.report(new Error('first'))).not.toThrow();
});

test('replaces a queue that is not valid JSON', async () => {
  const app = await launchServices();
  app.device.stores.general.set('crashReports', '[{');

  app.crashSink.report(new Error('first'));

  expect(app.listErrors()).toEqual(['Error: first']);
});

describe('user text', () => {
  const USER_TEXT = 'Flat 502';

  function expectReportsWithoutUserText({crashSink}) {
    expect(crashSink.listReports()).not.toEqual([]);
    expect(JSON.stringify(crashSink.listReports())).not.toContain(USER_TEXT);
  }

  test.each([[USER_TEXT], [{note: USER_TEXT}]])(
    'is not copied from the rejection reason %j',
    async reason => {
      const app = await launchServices();

      app.device.globalErrors.emitError(reason);

      expectReportsWithoutUserText(app);
    },
  );

  test.each([
    ['is not valid JSON', `{"note": ${USER_TEXT}}`],
    ['fails validation', JSON.stringify(createIncident({note: [USER_TEXT]}))],
  ])('is not copied from a record that %s', async (_name, json) => {
    const app = await launchServices();
    app.device.stores.incidents.set('invalid', json);

    app.incidentRepository.getIncident('invalid');

    expectReportsWithoutUserText(app);
  });

  test('is not copied from a rejected tag label', async () => {
    const app = await launchServices();
    app.tagRepository.addTag(USER_TEXT);

    try {
      app.tagRepository.addTag(USER_TEXT);
    } catch (error) {
      app.crashSink.report(error);
    }

    expectReportsWithoutUserText(app);
  });
});

describe('opting out', () => {
  async function launchWithReport() {
    const app = await launchServices();
    app.crashSink.report(new Error('first'));
    return {
      ...app,
      setCrashReporting: (crashReporting: boolean) =>
        app.settingsRepository.updateSettings({crashReporting}),
    };
  }

  test('removes the queue from the store', async () => {
    const app = await launchWithReport();

    app.setCrashReporting(false);

    expect(app.device.storeContents.general.has('crashReports')).toBe(false);
  });

  test('stops queueing', async () => {
    const app = await launchWithReport();
    app.setCrashReporting(false);

    app.device.globalErrors.emitError(new Error('second'));

    expect(app.device.storeContents.general.has('crashReports')).toBe(false);
  });

  test('still applies after a relaunch', async () => {
    const app = await launchWithReport();
    app.setCrashReporting(false);
    const {device} = await app.relaunch();

    device.globalErrors.emitError(new Error('second'));

    expect(device.storeContents.general.has('crashReports')).toBe(false);
  });

  test('discards an error from before the settings are loaded', async () => {
    const app = await launchServices();

    const {device} = await app.relaunch(({stores}) =>
      stores.general.set('settings', '{"hangMs": 1, "crashReporting": false}'),
    );

    expect(device.storeContents.general.has('crashReports')).toBe(false);
  });

  test('offers no report for delivery if the removal fails', async () => {
    const app = await launchWithReport();
    failOperations(app.device, ({method}) => method === 'remove');

    app.setCrashReporting(false);

    expect(app.listErrors()).toEqual([]);
  });

  test('is reversible, also for an error that it discarded', async () => {
    const app = await launchWithReport();
    app.setCrashReporting(false);
    app.setCrashReporting(true);

    app.crashSink.report(new Error('first'));

    expect(app.listErrors()).toEqual(['Error: first']);
  });
});
