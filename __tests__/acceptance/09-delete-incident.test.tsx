import {screen} from '@testing-library/react-native';
import {openIncidentDetail, ROW_NAME} from '../../test/openScreens';
import {pressButton} from '../../test/renderApp';

test('returns to Timeline without the row after a confirmed deletion', async () => {
  await openIncidentDetail();

  await pressButton('Delete incident');
  await pressButton('Delete');

  expect(screen.getByText('No incidents recorded this day')).toBeVisible();
  expect(screen.queryByRole('button', {name: ROW_NAME})).toBeNull();
});

test('removes the audio file after a confirmed deletion', async () => {
  const {device, audioFiles, incident} = await openIncidentDetail();
  const clipPath = audioFiles.getClipPath(incident.audioUri);
  expect(await device.fileSystem.exists(clipPath)).toBe(true);

  await pressButton('Delete incident');
  await pressButton('Delete');

  expect(await device.fileSystem.exists(clipPath)).toBe(false);
});
