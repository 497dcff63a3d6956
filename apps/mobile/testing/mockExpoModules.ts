jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [{ languageTag: 'en-US', regionCode: 'US' }]);
  const getCalendars = jest.fn(() => [{ uses24hourClock: false }]);
  return { getLocales, getCalendars, useLocales: getLocales, useCalendars: getCalendars };
});
