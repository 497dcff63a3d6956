import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './testPhone';

/** Replaces the text of the `index`-th input named `label`, and waits for the form to validate. */
export async function fillTextBox(label, text, index = 0) {
  const inputs = await screen.findAllByLabelText(label);
  await act(async () => {
    fireEvent.changeText(inputs[index], text);
    await flushPromises();
  });
}
