import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Text} from 'react-native';
import {BottomSheet} from '@components/BottomSheet';
import {pressAndroidBack} from '../../test/pressAndroidBack';
import {renderComponent} from '../../test/renderComponent';

function ScreenWithSheet() {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <>
      <Text>Screen content</Text>
      <BottomSheet
        isVisible={isVisible}
        title="Language"
        onDismiss={() => setIsVisible(false)}>
        <Text>Sheet content</Text>
      </BottomSheet>
    </>
  );
}

test('hides the screen from screen readers while it is open', () => {
  renderComponent(<ScreenWithSheet />);

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  expect(screen.queryByText('Screen content')).toBeNull();
});

test('returns to the screen when Close is pressed', () => {
  renderComponent(<ScreenWithSheet />);

  fireEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});

test("closes on Android's back button", () => {
  renderComponent(<ScreenWithSheet />);

  pressAndroidBack();

  expect(screen.queryByText('Sheet content')).toBeNull();
});
