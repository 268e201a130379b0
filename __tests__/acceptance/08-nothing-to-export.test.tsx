import {screen} from '@testing-library/react-native';
import {openExport} from '../../test/openScreens';

test('says that an empty app has nothing to export', async () => {
  await openExport([]);

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
});

test.each(['Export to Excel', 'Export with audio and report'])(
  'disables "%s"',
  async name => {
    await openExport([]);

    expect(screen.getByRole('button', {name})).toBeDisabled();
  },
);
