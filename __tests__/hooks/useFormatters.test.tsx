import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {useFormatters} from '@hooks/useFormatters';
import {renderComponent} from '../../test/renderComponent';

function Duration() {
  return <Text>{useFormatters().formatDuration(72_000)}</Text>;
}

test('follows a change of language', async () => {
  const {i18n} = renderComponent(<Duration />);

  await act(() => i18n.changeLanguage('ko'));

  expect(screen.getByText('1분 12초')).toBeOnTheScreen();
});
