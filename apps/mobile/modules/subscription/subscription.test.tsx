import { act, fireEvent, screen } from '@testing-library/react-native';

import { unavailableBilling } from '@/services/billing';
import { pressByRole, renderApp } from '@/testing/renderApp';

import { createFakeBilling } from '../../../../dev/mobile/fakeBilling';

const VERIFY_ROUTE = 'POST /subscription/verify';
const PURCHASE_LABEL = 'Get Pro for $4.99 a month';

function renderSubscription(billing = createFakeBilling()) {
  return renderApp({ route: '/subscription', plan: 'free', services: { billing } });
}

describe('trial banner', () => {
  it('shows the days left without a warning before the last three days', async () => {
    await renderApp({ account: { trialEndsAt: '2027-01-15T16:00:00.000Z' } });

    expect(screen.getByText('4 days left in your free trial')).toBeOnTheScreen();
    expect(screen.queryByText(/will lock/)).toBeNull();
  });

  it('says what will lock in the last three days', async () => {
    await renderApp({ account: { trialEndsAt: '2027-01-15T14:00:00.000Z' } });

    expect(screen.getByText(/label scanning, export.*will lock/)).toBeOnTheScreen();
  });

  it('is hidden on Pro', async () => {
    await renderApp({ account: { proExpiresAt: '2027-02-11T15:00:00.000Z' } });

    expect(screen.queryByText(/free trial/)).toBeNull();
  });
});

describe('plan status', () => {
  it('changes to free on foreground after the trial, while offline', async () => {
    const app = await renderApp({ route: '/subscription', isOffline: true });

    await app.setClock('2027-01-27T15:00:00Z');

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  it('says when Pro ended', async () => {
    const account = { proExpiresAt: '2027-01-10T12:00:00.000Z' };

    await renderApp({ route: '/subscription', plan: 'free', account });

    expect(screen.getByText('Pro ended on Jan 10, 2027')).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('activates Pro after the server verifies the receipt', async () => {
    await renderSubscription();

    await pressByRole('button', PURCHASE_LABEL);

    expect(screen.getByText('Active until Feb 11, 2027')).toBeOnTheScreen();
  });

  it('takes the billing period from the price label', async () => {
    const getStatus = async () => ({ isAvailable: true, priceLabel: '£39 a year' });

    await renderApp({ route: '/subscription', services: { billing: { getStatus } } });

    expect(screen.getByRole('button', { name: 'Get Pro for £39 a year' })).toBeOnTheScreen();
  });

  it('starts one purchase on a double tap', async () => {
    const purchase = jest.fn(async () => null);
    await renderSubscription({ ...createFakeBilling(), purchase });
    const button = screen.getByRole('button', { name: PURCHASE_LABEL });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('shows no message after a cancelled purchase', async () => {
    await renderSubscription(createFakeBilling({ getOutcome: () => 'cancel' }));

    await pressByRole('button', PURCHASE_LABEL);

    expect(screen.queryByText(/confirm|store didn’t/)).toBeNull();
    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
  });

  it('explains that billing is unavailable instead of offering a purchase', async () => {
    await renderSubscription(unavailableBilling);

    expect(screen.getByText('Purchases aren’t available right now')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Get Pro/ })).toBeNull();
  });

  it('reports a store error', async () => {
    const purchase = () => Promise.reject(new Error('Store error'));
    await renderSubscription({ ...createFakeBilling(), purchase });

    await pressByRole('button', PURCHASE_LABEL);

    expect(screen.getByText('The store didn’t answer')).toBeOnTheScreen();
  });

  it('requests the price again after a failed request', async () => {
    const billing = createFakeBilling();
    jest.spyOn(billing, 'getStatus').mockRejectedValueOnce(new Error('Store error'));
    await renderSubscription(billing);

    await pressByRole('button', 'Check the price again');

    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
  });
});

describe('verification', () => {
  it('keeps the plan free while the server has not answered', async () => {
    const { api } = await renderSubscription();
    api.delayResponses(VERIFY_ROUTE);

    await pressByRole('button', PURCHASE_LABEL);

    expect(screen.getByText('Confirming your purchase…')).toBeOnTheScreen();
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  it('offers a retry and no second purchase after a server error', async () => {
    const { api } = await renderSubscription();
    api.failRequests(VERIFY_ROUTE);

    await pressByRole('button', PURCHASE_LABEL);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: PURCHASE_LABEL })).toBeNull();
  });

  it('retries with the stored receipt', async () => {
    const { api } = await renderSubscription();
    const stopFailing = api.failRequests(VERIFY_ROUTE);
    await pressByRole('button', PURCHASE_LABEL);
    stopFailing();

    await pressByRole('button', 'Try again');

    const [firstRequest, secondRequest] = api.getRequests(VERIFY_ROUTE);
    expect(secondRequest.body).toEqual(firstRequest.body);
    expect(screen.getByText('Milktrail Pro')).toBeOnTheScreen();
  });

  it('keeps the plan free and offers a retry or a new purchase after a refusal', async () => {
    await renderSubscription(createFakeBilling({ getOutcome: () => 'refused' }));

    await pressByRole('button', PURCHASE_LABEL);

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
  });
});

describe('restore', () => {
  it('activates Pro from an earlier receipt', async () => {
    await renderSubscription(createFakeBilling({ storedReceipt: 'fake-pro:earlier' }));

    await pressByRole('button', 'Restore purchases');

    expect(screen.getByText('Milktrail Pro')).toBeOnTheScreen();
  });

  it('says when the store has no purchase', async () => {
    await renderSubscription();

    await pressByRole('button', 'Restore purchases');

    expect(screen.getByText('No purchase to restore')).toBeOnTheScreen();
  });
});
