import {fireEvent, screen} from '@testing-library/react-native';
import {failOperations} from '../../../test/failOperations';
import {LOUD_DB, QUIET_DB, SETTLE_MS} from '../../../test/launchServices';
import {
  openIncidentDetail,
  openTimeline,
  ROW_NAME,
} from '../../../test/openScreens';
import {
  pressButton,
  pressControl,
  runInAct,
  typeText,
} from '../../../test/renderApp';

test('shows the six figures', async () => {
  await openIncidentDetail({peakDb: 74.2, leqDb: 63.8, durationMs: 42_000});

  for (const label of [
    'Peak, 74.2 dB',
    'Average (Leq), 63.8 dB',
    'Threshold, 55 dB',
    'Start, 02:00:00',
    'End, 02:00:42',
    'Duration, 42 s',
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

test('says that the incident no longer exists', async () => {
  const {incidentRepository, incident} = await openIncidentDetail();

  await runInAct(() => incidentRepository.removeRecord(incident.id));

  expect(screen.getByText('This incident is no longer here')).toBeVisible();
});

describe('player', () => {
  test('offsets the playhead by the pre-roll', async () => {
    const {advanceClock, incident} = await openIncidentDetail();
    await pressButton(/^Play/);

    await advanceClock(incident.preRollMs + incident.durationMs / 2);

    expect(screen.getByTestId('playhead')).toHaveStyle({left: '50%'});
  });

  test('starts from a position that was set before the first play', async () => {
    const {device, incident} = await openIncidentDetail();
    await runInAct(() =>
      fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
        nativeEvent: {actionName: 'increment'},
      }),
    );

    await pressButton(/^Play/);

    expect(device.audioPlayer.getPlayback().positionMs).toBe(
      incident.clipDurationMs / 10,
    );
  });

  test.each(['Back', 'Delete incident', 'Share clip'])(
    'stops on a press of "%s"',
    async name => {
      const {device} = await openIncidentDetail();
      await pressButton(/^Play/);

      await pressButton(name);

      expect(device.audioPlayer.getPlayback()).toBeNull();
    },
  );

  test('offers neither playing nor sharing for a deleted clip', async () => {
    await openIncidentDetail({audioDeleted: true});

    expect(screen.getByText('No audio')).toBeVisible();
    expect(screen.queryByRole('button', {name: /^Play|^Share/})).toBeNull();
  });
});

describe('tags', () => {
  test('are removed by a second press', async () => {
    const {getStoredIncident} = await openIncidentDetail({
      tagIds: ['footsteps'],
    });

    await pressControl('checkbox', 'Footsteps');

    expect(getStoredIncident().tagIds).toEqual([]);
  });

  test('lose no toggle of presses within one render', async () => {
    const {getStoredIncident} = await openIncidentDetail();

    await runInAct(() => {
      for (const name of [
        'Footsteps',
        'Furniture dragging',
        'Children running',
        'Furniture dragging',
      ]) {
        fireEvent.press(screen.getByRole('checkbox', {name}));
      }
    });

    expect(getStoredIncident().tagIds).toEqual([
      'footsteps',
      'childrenRunning',
    ]);
  });

  test('include a new tag, which is applied', async () => {
    await openIncidentDetail();

    await pressButton('New tag');
    await typeText('Tag name', 'Piano');
    await pressButton('Add tag');

    expect(screen.getByRole('checkbox', {name: 'Piano'})).toBeChecked();
  });

  test('report a failed save', async () => {
    const {device} = await openIncidentDetail();
    failOperations(device, ({isWrite}) => isWrite);

    await pressControl('checkbox', 'Footsteps');

    expect(screen.getByText(/The tag couldn’t be saved/)).toBeOnTheScreen();
  });

  test('survive the extraction of a clip that was pending when they were set', async () => {
    const {device, emitLevel, listIncidents} = await openTimeline({
      arrange: ({monitoringController}) => monitoringController.start(),
    });
    const {moveFile} = device.fileSystem;
    let finishExtraction;
    const extractionGate = new Promise(resolve => {
      finishExtraction = resolve;
    });
    jest
      .spyOn(device.fileSystem, 'moveFile')
      .mockImplementation((...paths) =>
        extractionGate.then(() => moveFile(...paths)),
      );
    await emitLevel({levelDb: QUIET_DB, durationMs: 3000});
    await emitLevel({levelDb: LOUD_DB, durationMs: 2000});
    await emitLevel({levelDb: QUIET_DB, durationMs: SETTLE_MS});
    await pressButton(/clip still being saved/);

    await pressControl('checkbox', 'Footsteps');
    await runInAct(finishExtraction);

    expect(await screen.findByRole('button', {name: /^Play/})).toBeVisible();
    expect(listIncidents()).toMatchObject([{tagIds: ['footsteps']}]);
  });
});

describe('sharing', () => {
  test('passes a copy of the clip that is named after its start time', async () => {
    const {device, incident} = await openIncidentDetail();

    await pressButton('Share clip');

    expect(device.shareSheet.shares).toEqual([
      {
        path: '/cache/shared-clip/noise-clip_2026-03-10_02-00-00.m4a',
        mimeType: 'audio/mp4',
        bytes: device.fileSystem.readBytes(`/documents/${incident.audioUri}`),
      },
    ]);
  });

  test('leaves only the latest copy in the cache', async () => {
    const {device} = await openTimeline({
      incidents: [{}, {startedAt: '2026-03-10T03:00:00Z'}],
    });

    for (const rowName of [/^02:00:00/, /^03:00:00/]) {
      await pressButton(rowName);
      await pressButton('Share clip');
      await pressButton('Back');
    }

    expect(device.fileSystem.listPaths('/cache')).toEqual([
      '/cache/shared-clip/noise-clip_2026-03-10_03-00-00.m4a',
    ]);
  });

  test('leaves no copy in the cache once the incident is deleted', async () => {
    const {device} = await openIncidentDetail();
    await pressButton('Share clip');

    await pressButton('Delete incident');
    await pressButton('Delete');

    expect(device.fileSystem.listPaths('/cache')).toEqual([]);
  });

  test('reports a failure', async () => {
    const {device} = await openIncidentDetail();
    device.shareSheet.failNextShare();

    await pressButton('Share clip');

    expect(screen.getByText(/The clip couldn’t be shared/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('keeps the incident when it is cancelled', async () => {
    await openIncidentDetail();

    await pressButton('Delete incident');
    await pressButton('Cancel');
    await pressButton('Back');

    expect(screen.getByRole('button', {name: ROW_NAME})).toBeVisible();
  });

  test('reports a failure and stays on the incident', async () => {
    const {device} = await openIncidentDetail();
    failOperations(device, ({method}) => method === 'remove');

    await pressButton('Delete incident');
    await pressButton('Delete');

    expect(screen.getByText(/couldn’t be deleted/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Start, 02:00:00')).toBeVisible();
  });
});
