const { testEnvironment } = require('jest-expo/jest-preset');

const { TestEnvironment } = require(testEnvironment);

/** Exposes `setProcessTimeZone`, because a test sees only a copy of `process.env`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
