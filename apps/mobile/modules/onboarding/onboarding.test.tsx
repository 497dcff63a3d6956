import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { BABY_ID, NOW } from '@/testing/factories';
import { fillPicker, pressByRole, renderApp } from '@/testing/renderApp';

const NEW_ACCOUNT_OPTIONS = { account: { disclaimerAcceptedAt: null }, records: { babies: [] } };

async function submitName(name = 'Zoë') {
  fireEvent.changeText(screen.getByLabelText('Baby’s name'), name);
  await pressByRole('button', 'Continue');
}

async function submitBirthDate() {
  await pressByRole('button', 'Birth date: Choose a date');
  await fillPicker('2026-11-20T12:00:00Z');
  await pressByRole('button', 'Continue');
}

async function openDisclaimerStep(options = {}) {
  const app = await renderApp({ ...NEW_ACCOUNT_OPTIONS, ...options });
  await submitName(' Zoë ');
  await submitBirthDate();
  await pressByRole('radio', 'Pumping');
  await pressByRole('button', 'Continue');
  return app;
}

it('saves the baby and the acceptance while offline, then opens Today', async () => {
  const app = await openDisclaimerStep({ isOffline: true });
  await pressByRole('checkbox', /I understand/);

  await pressByRole('button', 'Start logging');

  expect(app.getDiary().babies).toMatchObject([
    {
      name: 'Zoë',
      birthDate: '2026-11-20',
      feedingModePeriods: [{ startDate: '2026-11-20', mode: 'pumping' }],
    },
  ]);
  expect(app.device.session.account.disclaimerAcceptedAt).toBe(NOW);
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('requires a name', async () => {
  await renderApp(NEW_ACCOUNT_OPTIONS);

  await submitName('  ');

  expect(screen.getByText('Enter a name or a nickname.')).toBeOnTheScreen();
});

it('has no default birth date', async () => {
  await renderApp(NEW_ACCOUNT_OPTIONS);
  await submitName();

  await pressByRole('button', 'Continue');

  expect(screen.getByText('Choose the birth date.')).toBeOnTheScreen();
});

it('has no default feeding mode', async () => {
  await renderApp(NEW_ACCOUNT_OPTIONS);
  await submitName();
  await submitBirthDate();

  await pressByRole('button', 'Continue');

  expect(screen.getByText('Choose the one that fits best.')).toBeOnTheScreen();
});

it('saves nothing until the disclaimer is accepted', async () => {
  const app = await openDisclaimerStep();

  await pressByRole('button', 'Start logging');

  expect(screen.getByText('Check the box to continue.')).toBeOnTheScreen();
  expect(app.getDiary().babies).toEqual([]);
});

it('stays on the last step when the storage write fails', async () => {
  const app = await openDisclaimerStep();
  await pressByRole('checkbox', /I understand/);
  jest.spyOn(app.device.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));

  await pressByRole('button', 'Start logging');

  expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toBeChecked();
});

it('returns to the previous answer on the Android back button', async () => {
  await renderApp(NEW_ACCOUNT_OPTIONS);
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await submitName();
  const [, handleBackPress] = addListener.mock.lastCall;

  act(() => void handleBackPress());

  expect(screen.getByLabelText('Baby’s name')).toHaveDisplayValue('Zoë');
});

it('skips the disclaimer after the last baby was deleted', async () => {
  const app = await renderApp();
  app.api.diary.deleteRecord('babies', BABY_ID);
  await app.goOnline();
  await submitName();
  await submitBirthDate();
  await pressByRole('radio', 'Nursing');

  await pressByRole('button', 'Start logging');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('asks only for the disclaimer when the account has a baby', async () => {
  const app = await renderApp({ account: { disclaimerAcceptedAt: null } });
  await pressByRole('checkbox', /I understand/);

  await pressByRole('button', 'Start logging');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(app.getDiary().babies).toHaveLength(1);
});

it('opens account deletion without a baby', async () => {
  await renderApp({ records: { babies: [] } });

  await pressByRole('button', 'Delete account');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeOnTheScreen();
});
