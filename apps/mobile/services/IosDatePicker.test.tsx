import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { NOW } from '@/testing/factories';

import { IosDatePicker } from './IosDatePicker';

const SELECTED_VALUE = new Date('2027-01-12T08:30:00Z');

function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
      <IosDatePicker mode="time" title="Time" initialValue={new Date(NOW)} {...handlers} />
    </SafeAreaInsetsContext>,
  );
  return handlers;
}

function selectValue(value) {
  fireEvent(screen.getByLabelText('Time'), 'change', {
    nativeEvent: { timestamp: value.getTime() },
  });
}

it('confirms the selected value on Done', () => {
  const { onConfirm } = renderPicker();
  selectValue(SELECTED_VALUE);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
});

it('confirms the initial value when nothing was selected', () => {
  const { onConfirm } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(new Date(NOW));
});

it('discards the selected value on Cancel', () => {
  const { onConfirm, onCancel } = renderPicker();
  selectValue(SELECTED_VALUE);

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
