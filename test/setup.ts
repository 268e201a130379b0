import './failOnConsoleOutput';
import fc from 'fast-check';

fc.configureGlobal({seed: 20270111});

// React captures a stack for each element, which is slow at Jest's limit of 100.
Error.stackTraceLimit = 20;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest resolves the iOS implementation, which never calls a listener.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

// Completes each animation at once, so that no frame renders outside act().
jest.mock('react-native/Libraries/Animated/AnimatedExports', () => {
  const {Platform} = require('react-native');
  Platform.constants.isDisableAnimations = true;
  return jest.requireActual('react-native/Libraries/Animated/AnimatedExports');
});
