import { screen } from '@testing-library/react-native';

import { buildSaveChange } from '@/domain/changes';
import { buildMeal, buildSymptom } from '@/testing/factories';
import { pressByRole, renderApp, runAndFlush } from '@/testing/renderApp';

function applyChanges(app, changes) {
  return runAndFlush(() => app.device.app.diary.applyChanges(changes));
}

describe('Settings', () => {
  it('applies the Night theme', async () => {
    const app = await renderApp({ route: '/settings' });

    await pressByRole('radio', 'Night');

    expect(app.services.applyColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('stores the volume unit', async () => {
    const app = await renderApp({ route: '/settings' });

    await pressByRole('radio', 'oz');

    expect(app.device.app.preferences.state.getState().volumeUnit).toBe('oz');
  });

  it('shows no email notice for a confirmed address', async () => {
    await renderApp({ route: '/settings' });

    expect(screen.queryByText('Email not confirmed')).toBeNull();
  });

  it('opens the disclaimer', async () => {
    await renderApp({ route: '/settings' });

    await pressByRole('button', 'Medical disclaimer');

    expect(screen.getByText(/not a diagnostic tool/)).toBeOnTheScreen();
  });

  it.each([/^Export/, /^Priority support/])(
    'opens the upgrade sheet from %s on the free plan',
    async (rowName) => {
      await renderApp({ route: '/settings', plan: 'free' });

      await pressByRole('button', rowName);

      expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
    },
  );

  it('signs out to Welcome', async () => {
    await renderApp({ route: '/settings' });
    await pressByRole('button', 'Sign out');

    await pressByRole('button', 'Yes, sign out');

    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });

  it('counts the unsynced entries before sign-out', async () => {
    const app = await renderApp({ route: '/settings', isOffline: true });
    await applyChanges(app, [
      buildSaveChange('meals', buildMeal()),
      buildSaveChange('meals', buildMeal()),
    ]);

    await pressByRole('button', 'Sign out');

    expect(await screen.findByText(/^2 entries haven’t synced yet/)).toBeOnTheScreen();
  });
});

describe('Sync status', () => {
  const REASON = 'The note is too long.';

  async function renderRefusedSymptom(route = '/sync-status') {
    const app = await renderApp({ route });
    const refusal = { status: 400, fields: { note: [REASON] } };
    const stopFailing = app.api.failRequests('POST /symptoms', refusal);
    await applyChanges(app, [buildSaveChange('symptoms', buildSymptom())]);
    stopFailing();
    return app;
  }

  it('reports an empty queue', async () => {
    await renderApp({ route: '/sync-status' });

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  it('counts the pending entries while offline', async () => {
    const app = await renderApp({ route: '/sync-status', isOffline: true });

    await applyChanges(app, [buildSaveChange('meals', buildMeal())]);

    expect(screen.getByText('1 entry waiting to sync')).toBeOnTheScreen();
  });

  it('opens from the notice on Today and shows the reason', async () => {
    await renderRefusedSymptom('/');

    await pressByRole('button', /1 entry couldn’t sync/);

    expect(screen.getByText(REASON)).toBeOnTheScreen();
  });

  it('sends a failed entry on Retry', async () => {
    const app = await renderRefusedSymptom();

    await pressByRole('button', 'Retry');

    expect(app.api.diary.getRecords('symptoms')).toHaveLength(1);
  });

  it('opens the editor with the reason on Edit', async () => {
    await renderRefusedSymptom();

    await pressByRole('button', 'Edit');

    expect(screen.getByRole('button', { name: 'Save for Nora' })).toBeOnTheScreen();
    expect(screen.getByText(REASON)).toBeOnTheScreen();
  });

  it('removes a failed entry after Discard is confirmed', async () => {
    const app = await renderRefusedSymptom();
    await pressByRole('button', 'Discard');

    await pressByRole('button', 'Discard change');

    expect(app.getDiary().symptoms).toEqual([]);
  });

  it('saves the edit of a deleted entry as a new entry', async () => {
    const meal = buildMeal();
    const app = await renderApp({ route: '/sync-status', records: { meals: [meal] } });
    await app.goOffline();
    await applyChanges(app, [buildSaveChange('meals', { ...meal, name: 'Lasagna' })]);
    app.api.diary.deleteRecord('meals', meal.id);
    await app.goOnline();

    await pressByRole('button', 'Save as new');

    expect(app.api.diary.getRecords('meals')).toMatchObject([{ name: 'Lasagna' }]);
  });
});
