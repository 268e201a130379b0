const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_TIME_ZONE = 'UTC';

/**
 * Adds the global `setTimeZone(name)` and resets the zone after each test.
 * A test cannot assign `process.env.TZ` itself, because Jest gives it a copy.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setTimeZone(DEFAULT_TIME_ZONE);
    }
  }
};

function setTimeZone(name) {
  process.env.TZ = name;
}
