module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  // The first test of a file also pays for transforming the app's modules.
  testTimeout: 120_000,
  // The default leaves one core idle, which on two cores is half of them.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  // A global is slow to look up in the sandbox, and each sample uses Math.
  sandboxInjectedGlobals: ['Math'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|mediabunny)/)',
  ],
};
