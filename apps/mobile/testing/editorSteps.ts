import { pressByRole } from './renderApp';

/** Chooses a type and a severity in the open symptom editor. */
export async function fillSymptom(typeLabel = 'Gas', severityLabel = '2, Mild') {
  await pressByRole('radio', typeLabel);
  await pressByRole('radio', severityLabel);
}

/** Saves the open meal editor, and returns the diary's latest meal. */
export async function saveMeal(app) {
  await pressByRole('button', 'Save meal');
  return app.getDiary().meals.at(-1);
}
