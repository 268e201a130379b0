import {screen} from '@testing-library/react-native';
import {renderExportScreen} from '../../test/renderExportScreen';

test('says that an empty app has nothing to export', async () => {
  await renderExportScreen([]);

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
});

test.each(['Export to Excel', 'Export with audio and report'])(
  'disables "%s"',
  async name => {
    await renderExportScreen([]);

    expect(screen.getByRole('button', {name})).toBeDisabled();
  },
);
