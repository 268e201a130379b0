import {createGlobalErrors} from '@nativeModules/adapters/createGlobalErrors';

const error = new Error('test error');

function setUpGlobalErrors() {
  const calls: unknown[][] = [];
  const enablePromiseRejectionTracker = jest.fn();
  global.HermesInternal = {enablePromiseRejectionTracker};
  ErrorUtils.setGlobalHandler((...inputs) =>
    calls.push(['runtime', ...inputs]),
  );
  createGlobalErrors().setListener(value => calls.push(['listener', value]));
  const [trackerOptions] = enablePromiseRejectionTracker.mock.lastCall;
  return {calls, trackerOptions};
}

test("reports an uncaught exception before the runtime's handler", () => {
  const {calls} = setUpGlobalErrors();

  ErrorUtils.reportFatalError(error);

  expect(calls).toEqual([
    ['listener', error],
    ['runtime', error, true],
  ]);
});

test('reports an unhandled rejection as a non-fatal error', () => {
  const {calls, trackerOptions} = setUpGlobalErrors();

  trackerOptions.onUnhandled(0, error);

  expect(calls).toEqual([
    ['listener', error],
    ['runtime', error, false],
  ]);
});

test('tracks rejections of every error type', () => {
  expect(setUpGlobalErrors().trackerOptions.allRejections).toBe(true);
});
