import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {showToast} from '@components/showToast';
import {ToastHost} from '@components/ToastHost';
import {renderComponent} from '../../test/renderComponent';

const MESSAGE = 'Sharing failed';

beforeEach(() => {
  jest.clearAllMocks();
  renderComponent(<ToastHost />);
  act(() => showToast('error', MESSAGE));
});

test('shows the message', () => {
  expect(screen.getByRole('alert', {name: MESSAGE})).toBeOnTheScreen();
});

test('hides the message when it is dismissed', () => {
  fireEvent.press(screen.getByRole('button', {name: 'Dismiss'}));

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('announces a message again when it is shown again', () => {
  fireEvent.press(screen.getByRole('button', {name: 'Dismiss'}));

  act(() => showToast('error', MESSAGE));

  expect(
    jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls,
  ).toEqual([[MESSAGE], [MESSAGE]]);
});
