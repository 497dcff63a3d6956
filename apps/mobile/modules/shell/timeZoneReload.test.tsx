import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { NOW } from '@/testing/factories';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const LAUNCH_CALENDARS = getCalendars();

beforeEach(() => {
  reloadAppAsync.mockClear();
  getCalendars.mockReturnValue(LAUNCH_CALENDARS);
});

async function returnInAnotherTimeZone(app) {
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  await app.setClock(NOW);
}

it('reloads when the app returns to the foreground in another time zone', async () => {
  const app = await renderApp();

  await returnInAnotherTimeZone(app);

  expect(reloadAppAsync).toHaveBeenCalled();
});

it('does not reload in the same time zone', async () => {
  const app = await renderApp();

  await app.setClock(NOW);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('does not reload under an open form', async () => {
  const app = await renderApp({ route: '/symptom' });

  await returnInAnotherTimeZone(app);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
