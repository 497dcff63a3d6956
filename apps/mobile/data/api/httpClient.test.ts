import { AxiosError } from 'axios';

import { buildMeal } from '@/testing/factories';
import { startSyncedDevice } from '@/testing/testDevice';

import { getSyncState } from '../store/syncSummary';

const PORTAL_PAGE = '<html>Sign in to this network</html>';

function respondWithErrorPage(api, status) {
  api.interceptRequests('', (handleRequest, config) => {
    const response = { config, status, headers: {}, data: PORTAL_PAGE };
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_REQUEST, config, null, response);
  });
}

function respondWithSuccess(api, route, data) {
  const { adapter } = api;
  api.adapter = async (config) =>
    `${config.method.toUpperCase()} ${config.url}`.startsWith(route)
      ? { config, status: 200, headers: {}, data }
      : adapter(config);
}

describe('a response from a proxy or a captive portal', () => {
  it.each([PORTAL_PAGE, '', '"OK"', '{"login":"required"}'])(
    'with status 200 and body %j keeps a save pending',
    async (body) => {
      const { api, device } = await startSyncedDevice();
      const meal = buildMeal();
      respondWithSuccess(api, 'POST /meals', body);

      await device.saveRecord('meals', meal);

      expect(device.diary.meals).toEqual([meal]);
      expect(getSyncState(device.queue.get(meal.id)).status).toBe('pending');
    },
  );

  it.each(['', '{"login":"required"}'])(
    'with status 200 and body %j keeps a deletion pending',
    async (body) => {
      const meal = buildMeal();
      const { api, device } = await startSyncedDevice({ meals: [meal] });
      respondWithSuccess(api, 'DELETE', body);
      await device.deleteRecord('meals', meal);

      await device.expireUndo();

      expect(getSyncState(device.queue.get(meal.id)).status).toBe('pending');
    },
  );

  it('with status 200 and an empty body keeps the stored account', async () => {
    const { api, device } = await startSyncedDevice();
    respondWithSuccess(api, 'POST /auth/refresh', '');
    await device.reconnect();

    await device.restart();

    expect(device.session.status).toBe('signedIn');
  });

  it.each([400, 403, 404, 407])('with status %i keeps a save pending', async (status) => {
    const { api, device } = await startSyncedDevice();
    const meal = buildMeal();
    respondWithErrorPage(api, status);

    await device.saveRecord('meals', meal);

    expect(getSyncState(device.queue.get(meal.id)).status).toBe('pending');
  });

  it('with status 401 keeps the user signed in', async () => {
    const { api, device } = await startSyncedDevice();
    respondWithErrorPage(api, 401);

    await device.reconnect();

    expect(device.session.status).toBe('signedIn');
  });

  it('with status 413 marks a save failed', async () => {
    const { api, device } = await startSyncedDevice();
    const meal = buildMeal();
    respondWithErrorPage(api, 413);

    await device.saveRecord('meals', meal);

    expect(getSyncState(device.queue.get(meal.id)).status).toBe('failed');
  });
});
