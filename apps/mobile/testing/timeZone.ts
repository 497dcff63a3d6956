/**
 * Changes the device's time zone until the current test ends. The test file's docblock must set
 * `@jest-environment ./testing/timeZoneEnvironment.js` and `@time-zone`.
 */
export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}

/** The timestamp of `localTime`, such as `2027-01-12T21:50`, in the device's time zone. */
export function toTimestamp(localTime) {
  return new Date(localTime).toISOString();
}
