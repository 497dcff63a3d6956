import { EMPTY_DIARY } from '@/domain/diary';
import { buildDiary, buildId, buildMeal } from '@/testing/factories';
import { createFakeApi, EMAIL, PASSWORD } from '@/testing/fakeApi';
import {
  flushPromises,
  startOtherDevice,
  startSignedOutDevice,
  startSyncedDevice,
} from '@/testing/testDevice';

function createApiWithUser() {
  const api = createFakeApi();
  api.addUser({ diary: buildDiary() });
  return api;
}

describe('sign-in', () => {
  it.each([
    ['invalid_credentials', { isOffline: false }],
    ['unreachable', { isOffline: true }],
  ])('rejects with the code %s', async (code, apiState) => {
    const device = await startSignedOutDevice(Object.assign(createApiWithUser(), apiState));

    const signingIn = device.app.session.signIn({ email: EMAIL, password: 'wrong' });

    await expect(signingIn).rejects.toMatchObject({ name: 'ApiError', code });
  });

  it('stays in restoring, with the error, while the first pull fails', async () => {
    const api = createApiWithUser();
    api.failRequests('GET /sync');

    const device = await startOtherDevice(api);
    await device.restart();

    expect(device.session).toMatchObject({
      status: 'restoring',
      restoreError: { code: 'unreachable' },
    });
  });

  it('ends restoring after a retry', async () => {
    const api = createApiWithUser();
    const stopFailing = api.failRequests('GET /sync');
    const device = await startOtherDevice(api);
    stopFailing();

    await device.app.session.retryRestore();

    expect(device.session).toMatchObject({ status: 'signedIn', restoreError: null });
  });

  it("confirms the address with the user's token when a link launches the app", async () => {
    const { api, device } = await startSyncedDevice({}, { isEmailConfirmed: false });
    await device.app.session.requestLink(EMAIL);
    await device.app.stop();

    await Promise.all([device.start(), device.app.session.verifyLink(api.mailedLinks[0].code)]);

    expect(api.getRequests('POST /auth/verify')[0].token).toBeDefined();
    expect(device.session.account.isEmailConfirmed).toBe(true);
  });
});

describe('launch', () => {
  it('opens the stored account offline', async () => {
    const { device } = await startSyncedDevice();
    device.isOffline = true;

    await device.restart();

    expect(device.session).toMatchObject({ status: 'signedIn', account: { email: EMAIL } });
  });

  it('ignores a token that outlived a reinstall', async () => {
    const { device } = await startSyncedDevice();
    device.storage.values.clear();

    await device.restart();

    expect(device.session.status).toBe('signedOut');
  });

  it('reports a storage error and recovers on retry', async () => {
    const { device } = await startSyncedDevice();
    jest.spyOn(device.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
    await device.restart();
    const { restoreError } = device.session;

    await device.app.session.retryRestore();

    expect(restoreError.message).toBe("Couldn't open your diary on this phone.");
    expect(device.session.status).toBe('signedIn');
  });

  it('renews the token on foreground', async () => {
    const { api, device } = await startSyncedDevice();

    await device.app.syncNow();

    expect(await device.tokenStorage.getToken()).toBe([...api.usersByToken.keys()].at(-1));
    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });
});

describe('the end of a session', () => {
  it('by a 401 clears the token and gives the reason', async () => {
    const { api, device } = await startSyncedDevice();
    api.revokeTokens();

    await device.reconnect();

    expect(device.session).toMatchObject({ status: 'signedOut', signOutReason: 'sessionExpired' });
    expect(await device.tokenStorage.getToken()).toBeNull();
  });

  it('by sign-out revokes the token', async () => {
    const { api, device } = await startSyncedDevice();
    const token = await device.tokenStorage.getToken();

    await device.app.session.signOut();
    await flushPromises();

    expect(api.usersByToken.has(token)).toBe(false);
  });

  it('keeps unsynced entries for the same user', async () => {
    const { api, device } = await startSyncedDevice();
    const meal = buildMeal();
    device.isOffline = true;
    await device.saveRecord('meals', meal);
    await device.app.session.signOut();
    device.isOffline = false;

    await device.signIn();

    expect(api.diary.getRecords('meals')).toEqual([meal]);
  });

  it('neither shows nor sends them for another user', async () => {
    const { api, device } = await startSyncedDevice();
    const otherUser = api.addUser({ account: { id: buildId(), email: 'bo@example.com' } });
    api.revokeTokens();
    await device.saveRecord('meals', buildMeal());

    await device.app.session.signIn({ email: 'bo@example.com', password: PASSWORD });
    await flushPromises();

    expect(device.diary).toEqual(EMPTY_DIARY);
    expect(otherUser.diary.cursor).toBe(0);
  });

  it("ignores the previous user's response that arrives after another user's sign-in", async () => {
    const { api, device } = await startSyncedDevice();
    api.addUser({ account: { id: buildId(), email: 'bo@example.com' } });
    const sendResponses = api.delayResponses('POST /meals');
    await device.saveRecord('meals', buildMeal());
    await device.app.session.signOut();
    await device.signIn('bo@example.com');

    sendResponses();
    await flushPromises();

    expect(device.diary).toEqual(EMPTY_DIARY);
  });

  it('keeps an entry whose write was in progress at sign-out', async () => {
    const { api, device } = await startSyncedDevice();
    const meal = buildMeal();
    await Promise.all([device.saveRecord('meals', meal), device.app.session.signOut()]);

    await device.signIn();

    expect(api.diary.getRecords('meals')).toEqual([meal]);
  });
});

describe('account deletion', () => {
  function expectWipedDevice(device) {
    expect(device.session).toMatchObject({ status: 'signedOut', signOutReason: 'accountDeleted' });
    expect([...device.storage.values.keys(), ...device.photoFileIds]).toEqual([]);
    expect(device.hasExportedDocuments).toBe(false);
  }

  it('wipes records, photos and exported documents', async () => {
    const { device } = await startSyncedDevice({ meals: [buildMeal()] });
    await device.app.photos.addPhoto('file:photo.jpg');

    await device.app.session.deleteAccount();

    expectWipedDevice(device);
  });

  it('wipes another phone when it next connects', async () => {
    const { api, device } = await startSyncedDevice({ meals: [buildMeal()] });
    const otherDevice = await startOtherDevice(api);
    await device.app.session.deleteAccount();

    await otherDevice.reconnect();

    expectWipedDevice(otherDevice);
  });

  it('succeeds on retry after a lost response', async () => {
    const { api, device } = await startSyncedDevice();
    api.loseNextResponse('DELETE /account');
    await expect(device.app.session.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

    await device.app.session.deleteAccount();

    expectWipedDevice(device);
  });

  it('finishes an interrupted wipe at the next launch', async () => {
    const { device } = await startSyncedDevice({ meals: [buildMeal()] });
    jest.spyOn(device.storage, 'multiRemove').mockRejectedValueOnce(new Error('Terminated'));
    await expect(device.app.session.deleteAccount()).rejects.toThrow('Terminated');

    await device.restart();

    expectWipedDevice(device);
  });
});
