import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ErrorBoundary} from '@components/ErrorBoundary';
import {renderComponent} from '../../test/renderComponent';

const RENDER_ERROR = new Error('Render failed');

function renderFailingChild() {
  const crashSink = {report: jest.fn()};
  const fault = {isActive: true};

  function Child() {
    if (fault.isActive) {
      throw RENDER_ERROR;
    }
    return <Text>Content</Text>;
  }

  renderComponent(
    <ErrorBoundary crashSink={crashSink}>
      <Child />
    </ErrorBoundary>,
  );
  return {crashSink, fault};
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('reports a render error', () => {
  const {crashSink} = renderFailingChild();

  expect(crashSink.report).toHaveBeenCalledWith(RENDER_ERROR);
});

test('renders its children again after Continue', () => {
  const {fault} = renderFailingChild();
  fault.isActive = false;

  fireEvent.press(screen.getByRole('button', {name: 'Continue'}));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
