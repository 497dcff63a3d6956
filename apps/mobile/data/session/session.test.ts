import { EMPTY_DIARY } from '@/domain/diary';
import { buildDiary, buildId, buildMeal } from '@/testing/factories';
import { createFakeApi, EMAIL, PASSWORD } from '@/testing/fakeApi';
import {
  flushPromises,
  startOtherPhone,
  startSignedOutPhone,
  startSyncedPhone,
} from '@/testing/testPhone';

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
    const phone = await startSignedOutPhone(Object.assign(createApiWithUser(), apiState));

    const signingIn = phone.app.session.signIn({ email: EMAIL, password: 'wrong' });

    await expect(signingIn).rejects.toMatchObject({ name: 'ApiError', code });
  });

  it('stays in restoring, with the error, while the first pull fails', async () => {
    const api = createApiWithUser();
    api.failRequests('GET /sync');

    const phone = await startOtherPhone(api);
    await phone.restart();

    expect(phone.session).toMatchObject({
      status: 'restoring',
      restoreError: { code: 'unreachable' },
    });
  });

  it('ends restoring after a retry', async () => {
    const api = createApiWithUser();
    const stopFailing = api.failRequests('GET /sync');
    const phone = await startOtherPhone(api);
    stopFailing();

    await phone.app.session.retryRestore();

    expect(phone.session).toMatchObject({ status: 'signedIn', restoreError: null });
  });

  it("confirms the address with the user's token when a link launches the app", async () => {
    const { api, phone } = await startSyncedPhone({}, { isEmailConfirmed: false });
    await phone.app.session.requestLink(EMAIL);
    await phone.app.stop();

    await Promise.all([phone.start(), phone.app.session.verifyLink(api.mailedLinks[0].code)]);

    expect(api.getRequests('POST /auth/verify')[0].token).toBeDefined();
    expect(phone.session.account.isEmailConfirmed).toBe(true);
  });
});

describe('launch', () => {
  it('opens the stored account offline', async () => {
    const { phone } = await startSyncedPhone();
    phone.isOffline = true;

    await phone.restart();

    expect(phone.session).toMatchObject({ status: 'signedIn', account: { email: EMAIL } });
  });

  it('ignores a token that outlived a reinstall', async () => {
    const { phone } = await startSyncedPhone();
    phone.storage.values.clear();

    await phone.restart();

    expect(phone.session.status).toBe('signedOut');
  });

  it('reports a storage error and recovers on retry', async () => {
    const { phone } = await startSyncedPhone();
    jest.spyOn(phone.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
    await phone.restart();
    const { restoreError } = phone.session;

    await phone.app.session.retryRestore();

    expect(restoreError.message).toBe("Couldn't open your diary on this phone.");
    expect(phone.session.status).toBe('signedIn');
  });

  it('renews the token on foreground', async () => {
    const { api, phone } = await startSyncedPhone();

    await phone.app.syncNow();

    expect(await phone.tokenStorage.getToken()).toBe([...api.usersByToken.keys()].at(-1));
    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });
});

describe('the end of a session', () => {
  it('by a 401 clears the token and gives the reason', async () => {
    const { api, phone } = await startSyncedPhone();
    api.revokeTokens();

    await phone.reconnect();

    expect(phone.session).toMatchObject({ status: 'signedOut', signOutReason: 'sessionExpired' });
    expect(await phone.tokenStorage.getToken()).toBeNull();
  });

  it('by sign-out revokes the token', async () => {
    const { api, phone } = await startSyncedPhone();
    const token = await phone.tokenStorage.getToken();

    await phone.app.session.signOut();
    await flushPromises();

    expect(api.usersByToken.has(token)).toBe(false);
  });

  it('keeps unsynced entries for the same user', async () => {
    const { api, phone } = await startSyncedPhone();
    const meal = buildMeal();
    phone.isOffline = true;
    await phone.saveRecord('meals', meal);
    await phone.app.session.signOut();
    phone.isOffline = false;

    await phone.signIn();

    expect(api.diary.getRecords('meals')).toEqual([meal]);
  });

  it('neither shows nor sends them for another user', async () => {
    const { api, phone } = await startSyncedPhone();
    const otherUser = api.addUser({ account: { id: buildId(), email: 'bo@example.com' } });
    api.revokeTokens();
    await phone.saveRecord('meals', buildMeal());

    await phone.app.session.signIn({ email: 'bo@example.com', password: PASSWORD });
    await flushPromises();

    expect(phone.diary).toEqual(EMPTY_DIARY);
    expect(otherUser.diary.cursor).toBe(0);
  });

  it("ignores the previous user's response that arrives after another user's sign-in", async () => {
    const { api, phone } = await startSyncedPhone();
    api.addUser({ account: { id: buildId(), email: 'bo@example.com' } });
    const sendResponses = api.delayResponses('POST /meals');
    await phone.saveRecord('meals', buildMeal());
    await phone.app.session.signOut();
    await phone.signIn('bo@example.com');

    sendResponses();
    await flushPromises();

    expect(phone.diary).toEqual(EMPTY_DIARY);
  });

  it('keeps an entry whose write was in progress at sign-out', async () => {
    const { api, phone } = await startSyncedPhone();
    const meal = buildMeal();
    await Promise.all([phone.saveRecord('meals', meal), phone.app.session.signOut()]);

    await phone.signIn();

    expect(api.diary.getRecords('meals')).toEqual([meal]);
  });
});

describe('account deletion', () => {
  function expectWipedPhone(phone) {
    expect(phone.session).toMatchObject({ status: 'signedOut', signOutReason: 'accountDeleted' });
    expect([...phone.storage.values.keys(), ...phone.photoFileIds]).toEqual([]);
    expect(phone.hasExportedDocuments).toBe(false);
  }

  it('wipes records, photos and exported documents', async () => {
    const { phone } = await startSyncedPhone({ meals: [buildMeal()] });
    await phone.app.photos.addPhoto('file:photo.jpg');

    await phone.app.session.deleteAccount();

    expectWipedPhone(phone);
  });

  it('wipes another phone when it next connects', async () => {
    const { api, phone } = await startSyncedPhone({ meals: [buildMeal()] });
    const otherPhone = await startOtherPhone(api);
    await phone.app.session.deleteAccount();

    await otherPhone.reconnect();

    expectWipedPhone(otherPhone);
  });

  it('succeeds on retry after a lost response', async () => {
    const { api, phone } = await startSyncedPhone();
    api.loseNextResponse('DELETE /account');
    await expect(phone.app.session.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

    await phone.app.session.deleteAccount();

    expectWipedPhone(phone);
  });

  it('finishes an interrupted wipe at the next launch', async () => {
    const { phone } = await startSyncedPhone({ meals: [buildMeal()] });
    jest.spyOn(phone.storage, 'multiRemove').mockRejectedValueOnce(new Error('Terminated'));
    await expect(phone.app.session.deleteAccount()).rejects.toThrow('Terminated');

    await phone.restart();

    expectWipedPhone(phone);
  });
});
