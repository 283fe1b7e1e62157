const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Runs a test file in a zone with daylight saving. Inside the sandbox, setting TZ has no effect. */
module.exports = class EasternTimeEnvironment extends ReactNativeEnvironment {
  async setup() {
    this.previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = 'America/New_York';
    await super.setup();
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
