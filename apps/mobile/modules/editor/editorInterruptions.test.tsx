import { screen } from '@testing-library/react-native';

import { fillSymptom } from '@/testing/editorSteps';
import { buildSymptom } from '@/testing/factories';
import { pressByRole, renderApp } from '@/testing/renderApp';

async function openFilledEditor() {
  await pressByRole('button', 'Symptom');
  await fillSymptom();
}

async function saveSymptomWithRevokedToken() {
  const app = await renderApp({ isOffline: true });
  await openFilledEditor();
  await pressByRole('button', 'Save for Nora');
  app.api.revokeTokens();
  await app.goOnline();
}

describe('a 401', () => {
  it('reports that a changed form was not saved', async () => {
    const app = await renderApp();
    await openFilledEditor();
    app.api.revokeTokens();

    await app.goOnline();

    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  });

  it('reports no loss for an unchanged form', async () => {
    const app = await renderApp({ route: '/symptom' });
    app.api.revokeTokens();

    await app.goOnline();

    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
    expect(screen.queryByText(/wasn’t saved/)).toBeNull();
  });

  it('reports no loss after the form was saved', async () => {
    await saveSymptomWithRevokedToken();

    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
    expect(screen.getByText('Symptom saved')).toBeOnTheScreen();
  });

  it('does not attribute the failed Undo to full storage', async () => {
    await saveSymptomWithRevokedToken();

    await pressByRole('button', 'Undo');

    expect(screen.getByText(/Couldn’t undo/)).toBeOnTheScreen();
  });
});

describe('an entry that another phone deletes during an edit', () => {
  async function saveRefusedEdit() {
    const symptom = buildSymptom({ severity: 3 });
    const app = await renderApp({ records: { symptoms: [symptom] } });
    await pressByRole('button', /Fussiness/);
    await pressByRole('radio', /^4/);
    app.api.diary.deleteRecord('symptoms', symptom.id);
    await app.goOnline();
    await pressByRole('button', 'Save for Nora');
    return app;
  }

  it('can be saved as new with the edit', async () => {
    const app = await saveRefusedEdit();
    await pressByRole('button', /Fussiness/);

    await pressByRole('button', 'Save as new');

    expect(app.api.diary.getRecords('symptoms')).toMatchObject([{ severity: 4 }]);
  });

  it('cannot be saved as new without the further changes in its form', async () => {
    await saveRefusedEdit();
    await pressByRole('button', /Fussiness/);

    await pressByRole('radio', /^5/);

    expect(screen.getByRole('button', { name: 'Save as new' })).toBeDisabled();
  });
});
