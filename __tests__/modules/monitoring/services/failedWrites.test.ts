import {deleteIncident} from '@modules/incidents/services/deleteIncident';
import {failOperations} from '../../../../test/failOperations';
import {startMonitoring} from '../../../../test/launchServices';

const failClipWrites = device =>
  failOperations(device, ({method}) => method === 'appendBase64');
const failStoreWrites = device =>
  failOperations(device, ({kind, isWrite}) => kind === 'store' && isWrite);

describe('a failed extraction', () => {
  async function recordWithFailingExtraction() {
    const app = await startMonitoring();
    const endFailure = failClipWrites(app.device);
    await app.emitIncident();
    return {app, endFailure};
  }

  test('keeps the record', async () => {
    const {app} = await recordWithFailingExtraction();

    expect(app.listIncidents()).toMatchObject([
      {audioUri: null, audioUnavailableReason: 'pending'},
    ]);
  });

  test('is reported', async () => {
    const {app} = await recordWithFailingExtraction();

    expect(app.listErrors()).toEqual([
      'Error: Injected failure of appendBase64',
    ]);
  });

  test('is retried at Stop', async () => {
    const {app, endFailure} = await recordWithFailingExtraction();

    endFailure();
    await app.controller.stop();

    expect(await app.getOnsetErrorMs(app.listIncidents()[0])).toBeLessThan(100);
  });

  test('is retried at the next launch', async () => {
    const {app} = await recordWithFailingExtraction();
    await app.controller.stop();

    const relaunched = await app.relaunch();

    expect(
      await relaunched.getOnsetErrorMs(relaunched.listIncidents()[0]),
    ).toBeLessThan(100);
  });

  test('is abandoned with its capture when that retry fails too', async () => {
    const {app} = await recordWithFailingExtraction();
    await app.controller.stop();

    const relaunched = await app.relaunch(failClipWrites);

    expect(relaunched.listIncidents()).toMatchObject([
      {audioUnavailableReason: 'extractionFailed'},
    ]);
    expect(relaunched.listTemporaryFiles()).toEqual([]);
  });

  test('with a damaged queue entry does not stay pending', async () => {
    const {app} = await recordWithFailingExtraction();
    app.device.storeContents.general.set(
      `pendingClip/${app.listIncidents()[0].id}`,
      '{',
    );

    const relaunched = await app.relaunch();

    expect(relaunched.listIncidents()).toMatchObject([
      {audioUnavailableReason: 'extractionFailed'},
    ]);
  });
});

describe('during an extraction', () => {
  async function recordAndRunDuringExtraction(action) {
    const app = await startMonitoring();
    app.device.onOperation(({method}) => {
      if (method === 'writeBase64') {
        action(app, app.listIncidents()[0].id);
      }
    });
    await app.emitIncident();
    return app;
  }

  test('a new tag is kept', async () => {
    const app = await recordAndRunDuringExtraction(({incidentRepository}, id) =>
      incidentRepository.updateIncident(id, {tagIds: ['footsteps']}),
    );

    expect(app.listIncidents()).toMatchObject([
      {tagIds: ['footsteps'], audioUri: expect.any(String)},
    ]);
  });

  test('deleting the incident leaves no clip', async () => {
    const app = await recordAndRunDuringExtraction((services, id) =>
      deleteIncident(id, {...services, fileSystem: services.device.fileSystem}),
    );

    expect([app.listIncidents(), app.listClipFiles()]).toEqual([[], []]);
  });
});

describe('while the store rejects writes', () => {
  test('a notice says so', async () => {
    const app = await startMonitoring();
    failStoreWrites(app.device);

    await app.emitQuiet(2000);

    expect(app.getNotice()).toEqual({kind: 'saveFailed'});
  });

  test('the notice clears once writes succeed', async () => {
    const app = await startMonitoring();
    const endFailure = failStoreWrites(app.device);
    await app.emitQuiet(2000);

    endFailure();
    await app.emitQuiet(2000);

    expect(app.getNotice()).toBeNull();
  });

  test('an incident waits and is saved with its clip afterwards', async () => {
    const app = await startMonitoring();
    const endFailure = failStoreWrites(app.device);
    await app.emitIncident();

    endFailure();
    await app.emitQuiet(3000);

    expect(await app.getOnsetErrorMs(app.listIncidents()[0])).toBeLessThan(100);
  });

  test('a stopped session waits until the app returns to the foreground', async () => {
    const app = await startMonitoring();
    const endFailure = failStoreWrites(app.device);
    await app.emitNoise(2000);
    await app.controller.stop();

    endFailure();
    app.device.appLifecycle.setForeground(false);
    app.device.appLifecycle.setForeground(true);
    await app.emitQuiet(100);

    expect(app.listSessions()).toMatchObject([{stopReason: 'user'}]);
    expect(app.listIncidents()).toMatchObject([{audioUri: expect.any(String)}]);
  });
});
