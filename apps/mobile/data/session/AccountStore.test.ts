import { NOW } from '@/testing/factories';
import { flushPromises, startSyncedPhone } from '@/testing/testPhone';

const RECEIPT = 'fake-pro:1';

describe('the disclaimer', () => {
  it('is accepted offline, and reaches the server after a restart', async () => {
    const { api, phone } = await startSyncedPhone({}, { disclaimerAcceptedAt: null });
    phone.isOffline = true;
    await phone.app.session.acceptDisclaimer();
    await phone.restart();
    const offlineAccount = phone.session.account;

    await phone.reconnect();

    expect(offlineAccount.disclaimerAcceptedAt).toBe(NOW);
    expect(api.users[0].account.disclaimerAcceptedAt).toBe(NOW);
  });
});

describe('a receipt', () => {
  it('sets the plan once it is verified', async () => {
    const { phone } = await startSyncedPhone();

    await phone.app.session.verifyReceipt(RECEIPT);

    expect(phone.session).toMatchObject({
      pendingReceipt: null,
      account: { proExpiresAt: '2027-02-11T15:00:00.000Z' },
    });
  });

  it('is kept across a restart when it is refused, with no sync error', async () => {
    const { phone } = await startSyncedPhone();
    await expect(phone.app.session.verifyReceipt('forged')).rejects.toMatchObject({
      code: 'receipt_refused',
    });

    await phone.restart();

    expect(phone.session).toMatchObject({
      pendingReceipt: 'forged',
      account: { proExpiresAt: null },
    });
    expect(phone.app.stores.syncActivity.getState().error).toBeNull();
  });

  it('is verified on reconnect when the server was unreachable', async () => {
    const { phone } = await startSyncedPhone();
    phone.isOffline = true;
    await expect(phone.app.session.verifyReceipt(RECEIPT)).rejects.toMatchObject({
      code: 'unreachable',
    });

    await phone.reconnect();

    expect(phone.session.account.proExpiresAt).not.toBeNull();
  });

  it('is not undone by an older response that arrives later', async () => {
    const { api, phone } = await startSyncedPhone();
    const sendResponses = api.delayResponses('POST /auth/refresh');
    const renewing = phone.app.syncNow();
    await flushPromises();
    const verifying = phone.app.session.verifyReceipt(RECEIPT);
    await flushPromises();

    sendResponses();
    await Promise.all([renewing, verifying]);

    expect(phone.session.account.proExpiresAt).not.toBeNull();
  });
});
