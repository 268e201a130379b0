import {act, fireEvent, render, screen} from '@testing-library/react-native';
import appConfig from '../app.json';
import {flushPromises} from '../dev/fakes/flushPromises';
import {createMockSound} from './nativeModules/adapters/createMockSound';

const mockSound = createMockSound();
const mockEvaluatedLibraries: string[] = [];

jest.mock('mediabunny', () => mockEvaluatedLibraries.push('mediabunny'));
jest.mock('xlsx', () => mockEvaluatedLibraries.push('xlsx'));
jest.mock('xlsx/dist/xlsx.mini.min.js', () =>
  mockEvaluatedLibraries.push('xlsx'),
);

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  exists: async () => true,
  getFSInfo: async () => ({freeSpace: 10_000_000_000}),
  mkdir: async () => {},
  readDir: async () => [],
  stat: async () => ({size: 0}),
  unlink: async () => {},
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: () => mockSound},
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));

/** Evaluates index.js, and returns the arguments of its registerComponent call. */
function evaluateIndex() {
  const {AppRegistry, AppState} = require('react-native');
  AppState.currentState = 'active';
  const registerComponent = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation();
  require('../index');
  return registerComponent.mock.lastCall;
}

let componentName: string;
let getComponent: () => React.ComponentType;

beforeAll(async () => {
  jest.useFakeTimers();
  global.HermesInternal = {enablePromiseRejectionTracker: jest.fn()};
  [componentName, getComponent] = evaluateIndex();
  await flushPromises();
});

async function renderRoot() {
  const Root = getComponent();
  render(<Root />);
  await act(flushPromises);
}

test('registers the component that the native projects load', () => {
  expect(componentName).toBe(appConfig.name);
});

test('opens on the Monitor tab with the real adapters', async () => {
  await renderRoot();

  expect(screen.getByRole('heading', {name: 'Monitor'})).toBeOnTheScreen();
});

test('evaluates neither SheetJS nor Mediabunny at launch', async () => {
  await renderRoot();

  expect(mockEvaluatedLibraries).toEqual([]);
});

test('starts the native recorder from the Start button', async () => {
  await renderRoot();

  fireEvent.press(screen.getByRole('button', {name: /^Start/}));
  await act(flushPromises);

  expect(mockSound.startRecorder).toHaveBeenCalledWith(
    expect.stringMatching(/^\/documents\/.+\.aac$/),
    expect.any(Object),
    true,
  );
});

test("registers Notifee's headless tasks on Android before the first render", () => {
  let registerHeadlessTask;

  jest.isolateModules(() => {
    const {AppRegistry, NativeModules, Platform} = require('react-native');
    Platform.OS = 'android';
    NativeModules.NotifeeApiModule = {
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    };
    registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    evaluateIndex();
  });

  expect(registerHeadlessTask.mock.calls.map(([taskKey]) => taskKey)).toEqual([
    'app.notifee.foreground-service-headless-task',
    'app.notifee.notification-event',
  ]);
});
