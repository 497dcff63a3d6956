import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDiary } from '@/testing/factories';
import { createFakeApi, EMAIL, PASSWORD } from '@/testing/fakeApi';
import { pressByRole, renderApp } from '@/testing/renderApp';

async function openCredentialsForm(buttonName, { email = EMAIL, password = PASSWORD } = {}) {
  const api = createFakeApi();
  api.addUser({ diary: buildDiary() });
  const app = await renderApp({ api, account: null });
  await pressByRole('button', buttonName);
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  return app;
}

describe('Welcome', () => {
  it('replaces a signed-in route when there is no session', async () => {
    await renderApp({ account: null, route: '/settings' });

    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });

  it('explains a sign-out that a 401 caused', async () => {
    const app = await renderApp();
    app.api.revokeTokens();

    await app.goOnline();

    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  it('opens onboarding', async () => {
    await openCredentialsForm('Create account', { email: 'bea@example.com' });

    await pressByRole('button', 'Start my free trial');

    expect(screen.getByText('What’s your baby’s name?')).toBeOnTheScreen();
  });

  it('rejects a short password without a request', async () => {
    const app = await openCredentialsForm('Create account', { password: 'short' });

    await pressByRole('button', 'Start my free trial');

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(app.api.requests).toEqual([]);
  });

  it('shows the refusal of an email that is taken', async () => {
    await openCredentialsForm('Create account');

    await pressByRole('button', 'Start my free trial');

    expect(screen.getByText('An account with this email already exists.')).toBeOnTheScreen();
  });

  it('passes the typed email to sign-in', async () => {
    await openCredentialsForm('Create account');

    await pressByRole('button', 'I already have an account');

    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('sign-in', () => {
  it('opens Today for an email typed with capitals and spaces', async () => {
    await openCredentialsForm('Sign in', { email: ' Ana@Example.com ' });

    await pressByRole('button', 'Sign in');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('shows the refusal of a wrong password', async () => {
    await openCredentialsForm('Sign in', { password: 'wrong password' });

    await pressByRole('button', 'Sign in');

    expect(screen.getByText('Wrong email or password.')).toBeOnTheScreen();
  });

  it('reveals the password on request', async () => {
    await openCredentialsForm('Sign in');

    await pressByRole('button', 'Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('retries with the typed credentials after the API was unreachable', async () => {
    const app = await openCredentialsForm('Sign in');
    await app.goOffline();
    await pressByRole('button', 'Sign in');
    await app.goOnline();

    await pressByRole('button', 'Try again');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('sends one request when the form is submitted twice', async () => {
    const app = await openCredentialsForm('Sign in');
    app.api.delayResponses('POST /auth/login');
    await pressByRole('button', 'Sign in');

    await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

    expect(app.api.getRequests('POST /auth/login')).toHaveLength(1);
  });
});

describe('restoring', () => {
  it('lasts until the first pull ends', async () => {
    const app = await openCredentialsForm('Sign in');
    app.api.delayResponses('GET /sync');

    await pressByRole('button', 'Sign in');

    expect(screen.getByText('Getting your diary ready…')).toBeOnTheScreen();
  });

  it('opens Today when the retry of a failed pull succeeds', async () => {
    const app = await openCredentialsForm('Sign in');
    const stopFailing = app.api.failRequests('GET /sync');
    await pressByRole('button', 'Sign in');
    stopFailing();

    await pressByRole('button', 'Try again');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('allows sign-out after a failed pull', async () => {
    const app = await openCredentialsForm('Sign in');
    app.api.failRequests('GET /sync');
    await pressByRole('button', 'Sign in');
    await pressByRole('button', 'Sign out');

    await pressByRole('button', 'Yes, sign out');

    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });
});
