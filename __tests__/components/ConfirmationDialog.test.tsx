import {fireEvent, screen} from '@testing-library/react-native';
import {ConfirmationDialog} from '@components/ConfirmationDialog';
import {pressAndroidBack} from '../../test/pressAndroidBack';
import {renderComponent} from '../../test/renderComponent';

function renderDialog({isPending = false} = {}) {
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
  renderComponent(
    <ConfirmationDialog
      isVisible
      title="Delete this incident?"
      message="Its audio is deleted too."
      confirmLabel="Delete"
      isPending={isPending}
      {...handlers}
    />,
  );
  return handlers;
}

test('confirms when the confirm button is pressed', () => {
  const {onConfirm} = renderDialog();

  fireEvent.press(screen.getByRole('button', {name: 'Delete'}));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test("cancels on Android's back button", () => {
  const {onCancel} = renderDialog();

  pressAndroidBack();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('cannot be cancelled while the action is pending', () => {
  const {onCancel} = renderDialog({isPending: true});

  pressAndroidBack();

  expect(onCancel).not.toHaveBeenCalled();
});
