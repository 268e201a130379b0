module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  // The first test of a file also pays for transforming the app's modules.
  testTimeout: 120_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|mediabunny)/)',
  ],
};
