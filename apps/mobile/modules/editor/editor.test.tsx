import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillSymptom } from '@/testing/editorSteps';
import { buildSymptom } from '@/testing/factories';
import { pressByRole, renderApp } from '@/testing/renderApp';
import { flushPromises } from '@/testing/testDevice';

async function openFilledEditor() {
  const app = await renderApp();
  await pressByRole('button', 'Symptom');
  await fillSymptom();
  return app;
}

async function openSavedSymptom() {
  const symptom = buildSymptom({ severity: 3 });
  const app = await renderApp({ records: { symptoms: [symptom] } });
  await pressByRole('button', /Fussiness/);
  return { app, symptom };
}

it('saves one entry on a double tap', async () => {
  const app = await openFilledEditor();
  const saveButton = screen.getByRole('button', { name: 'Save for Nora' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushPromises();
  });

  expect(app.api.diary.getRecords('symptoms')).toHaveLength(1);
});

it('keeps the form when the storage write fails', async () => {
  const app = await openFilledEditor();
  jest.spyOn(app.device.storage, 'multiSet').mockRejectedValue(new Error('disk full'));

  await pressByRole('button', 'Save for Nora');

  expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Gas' })).toBeChecked();
});

it('saves on a second attempt after a failed storage write', async () => {
  const app = await openFilledEditor();
  jest.spyOn(app.device.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
  await pressByRole('button', 'Save for Nora');

  await pressByRole('button', 'Save for Nora');

  expect(app.getDiary().symptoms).toHaveLength(1);
});

it('removes a new entry on Undo', async () => {
  const app = await openFilledEditor();
  await pressByRole('button', 'Save for Nora');

  await pressByRole('button', 'Undo');

  expect(app.getDiary().symptoms).toEqual([]);
});

it('removes the previous Undo when the next editor opens', async () => {
  await openFilledEditor();
  await pressByRole('button', 'Save for Nora');

  await pressByRole('button', 'Meal');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('changes only the edited field', async () => {
  const { app, symptom } = await openSavedSymptom();
  await pressByRole('radio', /^5/);

  await pressByRole('button', 'Save for Nora');

  expect(app.getDiary().symptoms).toEqual([{ ...symptom, severity: 5 }]);
});

it('restores the previous version on Undo after an edit', async () => {
  const { app, symptom } = await openSavedSymptom();
  await pressByRole('radio', /^5/);
  await pressByRole('button', 'Save for Nora');

  await pressByRole('button', 'Undo');

  expect(app.api.diary.getRecords('symptoms')).toEqual([symptom]);
});

it('closes after a save without a question', async () => {
  await openFilledEditor();

  await pressByRole('button', 'Save for Nora');

  expect(screen.queryByText(/Discard your changes|Log a symptom/)).toBeNull();
});

it('deletes an entry without a question', async () => {
  const { app } = await openSavedSymptom();

  await pressByRole('button', 'Delete symptom');

  expect(app.getDiary().symptoms).toEqual([]);
});

it('restores a deleted entry on Undo', async () => {
  const { app, symptom } = await openSavedSymptom();
  await pressByRole('button', 'Delete symptom');

  await pressByRole('button', 'Undo');

  expect(app.getDiary().symptoms).toEqual([symptom]);
});

it('asks before it discards a changed form', async () => {
  await openFilledEditor();

  await pressByRole('button', 'Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes after the discard is confirmed', async () => {
  await openFilledEditor();
  await pressByRole('button', 'Close');

  await pressByRole('button', 'Discard');

  expect(screen.queryByText('Log a symptom')).toBeNull();
});

it('closes an unchanged form without a question', async () => {
  await openSavedSymptom();

  await pressByRole('button', 'Close');

  expect(screen.queryByText('Edit symptom')).toBeNull();
});
