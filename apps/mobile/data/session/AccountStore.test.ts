import { NOW } from '@/testing/factories';
import { flushPromises, startSyncedDevice } from '@/testing/testDevice';

const RECEIPT = 'fake-pro:1';

describe('the disclaimer', () => {
  it('is accepted offline, and reaches the server after a restart', async () => {
    const { api, device } = await startSyncedDevice({}, { disclaimerAcceptedAt: null });
    device.isOffline = true;
    await device.app.session.acceptDisclaimer();
    await device.restart();
    const offlineAccount = device.session.account;

    await device.reconnect();

    expect(offlineAccount.disclaimerAcceptedAt).toBe(NOW);
    expect(api.users[0].account.disclaimerAcceptedAt).toBe(NOW);
  });
});

describe('a receipt', () => {
  it('sets the plan once it is verified', async () => {
    const { device } = await startSyncedDevice();

    await device.app.session.verifyReceipt(RECEIPT);

    expect(device.session).toMatchObject({
      pendingReceipt: null,
      account: { proExpiresAt: '2027-02-11T15:00:00.000Z' },
    });
  });

  it('is kept across a restart when it is refused, with no sync error', async () => {
    const { device } = await startSyncedDevice();
    await expect(device.app.session.verifyReceipt('forged')).rejects.toMatchObject({
      code: 'receipt_refused',
    });

    await device.restart();

    expect(device.session).toMatchObject({
      pendingReceipt: 'forged',
      account: { proExpiresAt: null },
    });
    expect(device.app.stores.syncActivity.getState().error).toBeNull();
  });

  it('is verified on reconnect when the server was unreachable', async () => {
    const { device } = await startSyncedDevice();
    device.isOffline = true;
    await expect(device.app.session.verifyReceipt(RECEIPT)).rejects.toMatchObject({
      code: 'unreachable',
    });

    await device.reconnect();

    expect(device.session.account.proExpiresAt).not.toBeNull();
  });

  it('is not undone by an older response that arrives later', async () => {
    const { api, device } = await startSyncedDevice();
    const sendResponses = api.delayResponses('POST /auth/refresh');
    const renewing = device.app.syncNow();
    await flushPromises();
    const verifying = device.app.session.verifyReceipt(RECEIPT);
    await flushPromises();

    sendResponses();
    await Promise.all([renewing, verifying]);

    expect(device.session.account.proExpiresAt).not.toBeNull();
  });
});
