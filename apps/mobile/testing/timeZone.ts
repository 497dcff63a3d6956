/**
 * Changes the device's time zone until the current test ends. The test file's docblock must set
 * `@jest-environment ./testing/timeZoneEnvironment.js` and `@time-zone`.
 */
export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}
