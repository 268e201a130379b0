import {fireEvent, screen} from '@testing-library/react-native';
import {Button} from '@components/Button';
import {renderComponent} from '../../test/renderComponent';

test('calls onPress without the press event', () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Start" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', {name: 'Start'}), {
    nativeEvent: {},
  });

  expect(onPress.mock.calls).toEqual([[]]);
});

test.each(['isLoading', 'isDisabled'])('is disabled while %s', propName => {
  renderComponent(
    <Button label="Start" onPress={jest.fn()} {...{[propName]: true}} />,
  );

  expect(screen.getByRole('button', {name: 'Start'})).toBeDisabled();
});
