import {screen} from '@testing-library/react-native';
import {addIncidentWithClip} from '../../../test/addIncidentWithClip';
import {failOperations} from '../../../test/failOperations';
import {openSettings} from '../../../test/openScreens';
import {pressButton, runInAct} from '../../../test/renderApp';

/** Stores clips that are 68, 31 and 30 days old. */
async function openWithClips() {
  const clipPaths = [];
  const app = await openSettings({
    async arrange(services) {
      for (const date of ['2026-01-01', '2026-02-07', '2026-02-08']) {
        const {audioUri} = await addIncidentWithClip(services, {
          startedAt: `${date}T02:00Z`,
          sizeBytes: 200_000,
        });
        clipPaths.push(services.audioFiles.getClipPath(audioUri));
      }
    },
  });
  return {...app, clipPaths};
}

async function openDialog() {
  await pressButton('Delete old clips');
  await pressButton('Delete clips');
}

async function deleteOldClips() {
  await openDialog();
  await pressButton('Delete');
}

describe('usage', () => {
  test('shows the space that clips use', async () => {
    await openWithClips();

    expect(screen.getByLabelText('Space used, 600 kB')).toBeVisible();
  });

  test('is measured again after a deletion', async () => {
    await openWithClips();

    await deleteOldClips();

    expect(screen.getByLabelText('Space used, 200 kB')).toBeVisible();
  });

  test('is not measured while another tab is open', async () => {
    const app = await openWithClips();
    await pressButton('Timeline');
    const listClips = jest.spyOn(app.audioFiles, 'listClips');

    await runInAct(() => addIncidentWithClip(app));

    expect(listClips).not.toHaveBeenCalled();
  });

  test('can be measured again after a failure', async () => {
    let endFailure;
    await openSettings({
      async arrange(app) {
        await addIncidentWithClip(app);
        endFailure = failOperations(
          app.device,
          ({method}) => method === 'listFiles',
        );
      },
    });
    endFailure();

    await pressButton('Try again');

    expect(screen.getByLabelText('Clips, 1')).toBeVisible();
  });
});

describe('deleting old clips', () => {
  test('is disabled when no clip is old enough', async () => {
    await openSettings({arrange: addIncidentWithClip});

    await pressButton('Delete old clips');

    expect(screen.getByText('No clips are that old')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Delete clips'})).toBeDisabled();
  });

  test('updates the count and size when the age changes', async () => {
    await openWithClips();
    await pressButton('Delete old clips');

    await pressButton(/^Decrease/);

    expect(screen.getByText('3 clips · 600 kB')).toBeVisible();
  });

  test('asks for confirmation with the count, size and date', async () => {
    await openWithClips();

    await openDialog();

    expect(screen.getByText('Delete 2 clips?')).toBeVisible();
    expect(screen.getByText(/frees 400 kB.*before 8 Feb 2026/)).toBeVisible();
  });

  test('deletes nothing when cancelled', async () => {
    const app = await openWithClips();
    await openDialog();

    await pressButton('Cancel');

    expect(app.listClipFiles()).toHaveLength(3);
  });

  test('deletes only the clips that are old enough', async () => {
    const app = await openWithClips();

    await deleteOldClips();

    expect(app.listClipFiles()).toEqual([app.clipPaths[2]]);
  });

  test('shows the result', async () => {
    await openWithClips();

    await deleteOldClips();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Deleted 2 clips and freed 400 kB.',
    );
  });

  test('does not offer the deleted clips again', async () => {
    await openWithClips();
    await deleteOldClips();

    await pressButton('Delete old clips');

    expect(screen.getByText('No clips are that old')).toBeVisible();
  });

  test('shows how many files could not be deleted', async () => {
    const {device, clipPaths} = await openWithClips();
    failOperations(device, ({target}) => target === clipPaths[0]);

    await deleteOldClips();

    expect(screen.getByRole('alert')).toHaveTextContent(
      '1 clip couldn’t be deleted and is still there. Freed 200 kB.',
    );
  });

  test('shows a failed record write', async () => {
    const {device} = await openWithClips();
    failOperations(device, ({method}) => method === 'set');

    await deleteOldClips();

    expect(screen.getByRole('alert')).toHaveTextContent(/Deleting stopped/);
  });
});
