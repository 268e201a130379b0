import {screen} from '@testing-library/react-native';
import * as incidentRowModule from '@modules/incidents/components/IncidentRow';
import {QUIET_DB} from '../../../test/launchServices';
import {openTimeline, ROW_NAME} from '../../../test/openScreens';
import {pressButton} from '../../../test/renderApp';

const PAUSED_NOTICE = 'Listening paused for playback.';

test('plays the clip of a row', async () => {
  const {device, incidents} = await openTimeline({incidents: [{}]});

  await pressButton('Play clip from 02:00:00');

  expect(device.audioPlayer.getPlayback()).toMatchObject({
    path: `/documents/${incidents[0].audioUri}`,
    isPlaying: true,
  });
});

test('shows a pause button only in the row that was played last', async () => {
  await openTimeline({incidents: [{}, {startedAt: '2026-03-10T03:00:00Z'}]});

  await pressButton('Play clip from 02:00:00');
  await pressButton('Play clip from 03:00:00');

  expect(screen.getByRole('button', {name: /^Pause/})).toHaveAccessibleName(
    'Pause clip from 03:00:00',
  );
});

test.each(['Previous day', 'Settings', ROW_NAME])(
  'stops playback on a press of %s',
  async name => {
    const {device} = await openTimeline({incidents: [{}]});
    await pressButton(/^Play/);

    await pressButton(name);

    expect(device.audioPlayer.getPlayback()).toBeNull();
  },
);

test('shows "no audio" for an unreadable file', async () => {
  const {device, incidents} = await openTimeline({incidents: [{}]});
  device.fileSystem.writeBytes(
    `/documents/${incidents[0].audioUri}`,
    new Uint8Array(16),
  );

  await pressButton(/^Play/);

  expect(screen.getByText('clip couldn’t be played')).toBeVisible();
});

test('says that listening is paused while a clip plays during monitoring', async () => {
  const {emitLevel} = await openTimeline({
    incidents: [{}],
    arrange: services => services.monitoringController.start(),
  });
  await emitLevel({levelDb: QUIET_DB, durationMs: 1000});

  await pressButton(/^Play/);

  expect(screen.getByText(PAUSED_NOTICE)).toBeVisible();
});

test('shows no listening notice without monitoring', async () => {
  await openTimeline({incidents: [{}]});

  await pressButton(/^Play/);

  expect(screen.queryByText(PAUSED_NOTICE)).toBeNull();
});

test('renders no row on progress', async () => {
  const renderRow = jest.spyOn(incidentRowModule, 'IncidentRow');
  const {advanceClock} = await openTimeline({
    incidents: [{}, {startedAt: '2026-03-10T03:00:00Z'}],
  });
  await pressButton('Play clip from 02:00:00');
  expect(renderRow).toHaveBeenCalled();
  renderRow.mockClear();

  await advanceClock(2000);

  expect(renderRow).not.toHaveBeenCalled();
});
