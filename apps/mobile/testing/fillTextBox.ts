import { fireEvent, screen } from '@testing-library/react-native';

import { runAndFlush } from './renderApp';

/** Replaces the text of the `index`-th input named `label`, and waits for the form to validate. */
export async function fillTextBox(label, text, index = 0) {
  const inputs = await screen.findAllByLabelText(label);
  await runAndFlush(() => fireEvent.changeText(inputs[index], text));
}
