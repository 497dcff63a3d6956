import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { pressByRole, renderApp } from '@/testing/renderApp';

const SHEET_TITLE = 'What would you like to log?';

it('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderApp();

  await pressByRole('button', 'Add an entry');

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('closes on the VoiceOver escape gesture', async () => {
  await renderApp();
  await pressByRole('button', 'Add an entry');

  fireEvent(screen.getByText(SHEET_TITLE), 'accessibilityEscape');

  expect(screen.queryByText(SHEET_TITLE)).toBeNull();
});
