const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in the zone that its `@time-zone` docblock pragma names. Tests get a copy of
 * `process.env`, so only an environment can set the `TZ` that `Date` and `Intl` read.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.originalTimeZone = process.env.TZ;
    this.fileTimeZone = context.docblockPragmas['time-zone'];
    if (!this.fileTimeZone) throw new Error(`${context.testPath} has no @time-zone pragma`);
    this.global.setProcessTimeZone = setProcessTimeZone;

    // Screen tests resolve packages as React Native's own environment does.
    if (context.testPath.endsWith('.tsx')) {
      this.customExportConditions = ['require', 'react-native'];
    }
  }

  async setup() {
    await super.setup();
    setProcessTimeZone(this.fileTimeZone);
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setProcessTimeZone(this.fileTimeZone);
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};

function setProcessTimeZone(timeZone) {
  // Intl throws on an unknown zone, which TZ would silently read as UTC.
  process.env.TZ = new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
}
