import { fireEvent, screen } from '@testing-library/react-native';

import { buildMeal } from '@/testing/factories';
import { EMAIL } from '@/testing/fakeApi';
import { pressByRole, renderApp } from '@/testing/renderApp';

async function openFromSettings(rowName, options = {}) {
  const app = await renderApp({ route: '/settings', ...options });
  await pressByRole('button', rowName);
  return app;
}

describe('email', () => {
  const openEmailScreen = () =>
    openFromSettings(/Email not confirmed/, { account: { isEmailConfirmed: false } });

  it('mails a link to the corrected address', async () => {
    const app = await openEmailScreen();
    fireEvent.changeText(screen.getByLabelText('Email'), 'Bea@Example.com ');

    await pressByRole('button', 'Send a new link');

    expect(app.api.mailedLinks).toMatchObject([{ email: 'bea@example.com' }]);
    expect(screen.getByText(/We sent a link to bea@example\.com/)).toBeOnTheScreen();
  });

  it('resends the link to an unchanged address', async () => {
    const app = await openEmailScreen();

    await pressByRole('button', 'Send a new link');

    expect(app.api.getRequests('PATCH /account')).toMatchObject([{ body: { email: EMAIL } }]);
  });
});

describe('password', () => {
  it('sets a first password and returns to Settings', async () => {
    const app = await openFromSettings(/Set a password/, { account: { hasPassword: false } });
    fireEvent.changeText(screen.getByLabelText('New password'), 'night owl 3am');

    await pressByRole('button', 'Save password');

    expect(app.api.users[0].password).toBe('night owl 3am');
    expect(screen.getByRole('button', { name: /Set a new password/ })).toBeOnTheScreen();
  });
});

describe('support', () => {
  const MESSAGE = 'Crème, "light" <b>jam</b>\n=1+1 😴';

  async function writeMessage() {
    const app = await openFromSettings(/Priority support/);
    fireEvent.changeText(screen.getByLabelText('Message'), MESSAGE);
    return app;
  }

  it('sends the text intact', async () => {
    const app = await writeMessage();

    await pressByRole('button', 'Send message');

    expect(app.api.supportRequests).toMatchObject([{ message: MESSAGE }]);
    expect(screen.getByText('Message sent')).toBeOnTheScreen();
  });

  it('keeps the text after a failed send', async () => {
    const app = await writeMessage();
    await app.goOffline();

    await pressByRole('button', 'Send message');

    expect(screen.getByText(/reach Milktrail/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  it('creates one request when a lost response is retried', async () => {
    const app = await writeMessage();
    app.api.loseNextResponse('POST /support');
    await pressByRole('button', 'Send message');

    await pressByRole('button', 'Try again');

    expect(app.api.supportRequests).toHaveLength(1);
  });

  it('delivers a message that was edited after a lost response', async () => {
    const app = await writeMessage();
    app.api.loseNextResponse('POST /support');
    await pressByRole('button', 'Send message');
    fireEvent.changeText(screen.getByLabelText('Message'), 'One more thing');

    await pressByRole('button', 'Try again');

    expect(app.api.supportRequests.at(-1).message).toBe('One more thing');
  });

  it('asks before discarding the text', async () => {
    await writeMessage();

    await pressByRole('button', 'Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the text and locks sending when the trial ends', async () => {
    const app = await writeMessage();

    await app.setClock('2027-02-01T00:00:00Z');

    expect(screen.getByRole('button', { name: 'Upgrade to send' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });
});

describe('deletion', () => {
  async function openConfirmation() {
    const app = await openFromSettings('Delete account', { records: { meals: [buildMeal()] } });
    await pressByRole('button', 'Delete my account');
    return app;
  }

  it('sends no request before the confirmation', async () => {
    const app = await openConfirmation();

    expect(app.api.getRequests('DELETE /account')).toEqual([]);
  });

  it('wipes the phone and says so on Welcome', async () => {
    const app = await openConfirmation();

    await pressByRole('button', 'Delete forever');

    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
    expect([...app.device.storage.values.values()].join()).not.toContain('Pasta');
  });

  it('keeps the diary when the API is unreachable', async () => {
    const app = await openConfirmation();
    await app.goOffline();

    await pressByRole('button', 'Delete forever');

    expect(screen.getByText(/reach Milktrail/)).toBeOnTheScreen();
    expect(app.getDiary().meals).toHaveLength(1);
  });

  it('offers no way to keep the account once the request is sent', async () => {
    const app = await renderApp({ route: '/delete-account' });
    app.api.delayResponses('DELETE /account');
    await pressByRole('button', 'Delete my account');

    await pressByRole('button', 'Delete forever');

    expect(screen.queryByRole('button', { name: 'Keep my account' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeBusy();
  });

  it('tells a Pro user to cancel in the store', async () => {
    await openFromSettings('Delete account', { plan: 'pro' });

    expect(screen.getByText('Cancel Pro in your app store')).toBeOnTheScreen();
  });
});
