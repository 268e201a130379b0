import {fireEvent, screen} from '@testing-library/react-native';
import {SwitchRow} from '@components/SwitchRow';
import {renderComponent} from '../../test/renderComponent';

test('reports the opposite value when the row is pressed', () => {
  const onValueChange = jest.fn();
  renderComponent(
    <SwitchRow title="Reports" value onValueChange={onValueChange} />,
  );

  fireEvent.press(screen.getByRole('switch', {name: 'Reports', checked: true}));

  expect(onValueChange).toHaveBeenCalledWith(false);
});
