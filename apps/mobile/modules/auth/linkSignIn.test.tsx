import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildDiary, buildMeal } from '@/testing/factories';
import { createFakeApi, EMAIL } from '@/testing/fakeApi';
import { pressByRole, renderApp } from '@/testing/renderApp';

const LINK_ROUTE = '/auth/verify?code=abc';

function createApiWithLink(linkOverrides = {}) {
  const api = createFakeApi();
  api.mailedLinks.push({ email: EMAIL, code: 'abc', ...linkOverrides });
  return api;
}

function openLinkSignedOut(linkOverrides, options = {}) {
  const api = createApiWithLink(linkOverrides);
  api.addUser({ diary: buildDiary() });
  return renderApp({ api, account: null, route: LINK_ROUTE, ...options });
}

async function requestLink() {
  const app = await renderApp({ account: null, route: '/sign-in-link' });
  fireEvent.changeText(screen.getByLabelText('Email'), ' Ana@Example.com ');
  await pressByRole('button', 'Send link');
  return app;
}

describe('requesting a link', () => {
  it('names the address that it was sent to', async () => {
    await requestLink();

    expect(screen.getByText(/We sent a link to ana@example\.com\./)).toBeOnTheScreen();
  });

  it('sends a second link on request', async () => {
    const app = await requestLink();

    await pressByRole('button', 'Send again');

    expect(app.api.mailedLinks).toHaveLength(2);
    expect(screen.getByText('A new link is on its way.')).toBeOnTheScreen();
  });
});

describe('opening a link while signed out', () => {
  it('opens Today after one request', async () => {
    const app = await openLinkSignedOut();

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(app.api.getRequests('POST /auth/verify')).toHaveLength(1);
  });

  it('leaves no sign-in screen behind when the app is already running', async () => {
    const app = await requestLink();

    await act(async () => router.navigate(`/auth/verify?code=${app.api.mailedLinks[0].code}`));

    expect(await screen.findByText('What’s your baby’s name?')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it('opens onboarding for an unknown address', async () => {
    await openLinkSignedOut({ email: 'bea@example.com' });

    expect(await screen.findByText('What’s your baby’s name?')).toBeOnTheScreen();
  });

  it.each([
    [{ isExpired: true }, 'This link has expired'],
    [{ isUsed: true }, 'This link was already used'],
    [{ code: 'other' }, 'This link doesn’t work'],
  ])('explains the refusal of a link with %j', async (linkOverrides, expectedTitle) => {
    await openLinkSignedOut(linkOverrides);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('offers a new link after a refusal', async () => {
    await openLinkSignedOut({ isExpired: true });

    await pressByRole('button', 'Get a new link');

    expect(screen.getByRole('button', { name: 'Send link' })).toBeOnTheScreen();
  });

  it('retries the same code after the API was unreachable', async () => {
    const app = await openLinkSignedOut({}, { isOffline: true });
    await app.goOnline();

    await pressByRole('button', 'Try again');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('closes to Welcome', async () => {
    await openLinkSignedOut({ isUsed: true });

    await pressByRole('button', 'Close');

    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });
});

describe('opening a link while signed in', () => {
  it('confirms the address', async () => {
    const account = { isEmailConfirmed: false };

    const app = await renderApp({ api: createApiWithLink(), account, route: LINK_ROUTE });

    expect(screen.getByText('Email confirmed')).toBeOnTheScreen();
    expect(app.device.session.account.isEmailConfirmed).toBe(true);
  });

  it('returns to the onboarding step that it interrupted', async () => {
    await renderApp({ api: createApiWithLink(), records: { babies: [] } });
    fireEvent.changeText(screen.getByLabelText('Baby’s name'), 'Zoë');
    await pressByRole('button', 'Continue');
    await act(async () => router.navigate(LINK_ROUTE));
    await screen.findByText('Email confirmed');

    await pressByRole('button', 'Continue');

    expect(screen.getByText('When was Zoë born?')).toBeOnTheScreen();
  });

  it('keeps the session after a refusal', async () => {
    await renderApp({ api: createApiWithLink({ isUsed: true }), route: LINK_ROUTE });

    await pressByRole('button', 'Continue');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('opening the link of another account', () => {
  const openOtherLink = () =>
    renderApp({ api: createApiWithLink({ email: 'bea@example.com' }), route: LINK_ROUTE });
  const listTokenEmails = (api) => [...api.usersByToken.values()].map((user) => user.account.email);

  it('asks before it switches', async () => {
    const app = await openOtherLink();

    expect(screen.getByText(/This link is for bea@example\.com/)).toBeOnTheScreen();
    expect(app.device.session.account.email).toBe(EMAIL);
  });

  it('counts the unsynced entries', async () => {
    const app = await renderApp({ api: createApiWithLink({ email: 'bea@example.com' }) });
    app.api.failRequests('POST /meals');
    app.api.failRequests('PUT /meals');
    await act(() => app.device.saveRecord('meals', buildMeal()));

    await act(async () => router.navigate(LINK_ROUTE));

    expect(await screen.findByText(/1 entry hasn’t synced/)).toBeOnTheScreen();
  });

  it('opens that account after the confirmation', async () => {
    await openOtherLink();

    await pressByRole('button', 'Switch account');

    expect(await screen.findByText('Signed in as bea@example.com')).toBeOnTheScreen();
  });

  it('revokes the token of the account that it leaves', async () => {
    const app = await openOtherLink();
    const previousToken = await app.device.tokenStorage.getToken();

    await pressByRole('button', 'Switch account');

    expect(app.api.getRequests('POST /auth/logout')).toMatchObject([{ token: previousToken }]);
  });

  it('revokes the token of that account when the user stays', async () => {
    const app = await openOtherLink();

    await pressByRole('button', 'Stay signed in');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(listTokenEmails(app.api)).not.toContain('bea@example.com');
  });
});
