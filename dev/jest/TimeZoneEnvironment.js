const { TestEnvironment } = require("jest-environment-node");

/**
 * Runs a test file in the time zone `testEnvironmentOptions.timeZone`.
 * A test cannot set `TZ` itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    const originalTimeZone = process.env.TZ;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
    this.originalTimeZone = originalTimeZone;
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
