import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { NOW } from '@/testing/factories';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

function buildPicker(overrides = {}) {
  const props = { initialValue: new Date(NOW), onConfirm: jest.fn(), onCancel: jest.fn() };
  return <AndroidDatePicker mode="time" title="Time" {...props} {...overrides} />;
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it("follows the phone's 24-hour setting", () => {
  render(buildPicker());

  expect(getDialogOptions().is24Hour).toBe(true);
});

it('does not reopen the dialog when its parent renders again', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('passes the selection to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  const selectedValue = new Date('2027-01-12T08:30:00Z');
  render(buildPicker());
  screen.rerender(buildPicker({ onConfirm }));

  getDialogOptions().onValueChange({}, selectedValue);

  expect(onConfirm).toHaveBeenCalledWith(selectedValue);
});

it('cancels when the dialog is dismissed', () => {
  const onCancel = jest.fn();
  render(buildPicker({ onCancel }));

  getDialogOptions().onDismiss();

  expect(onCancel).toHaveBeenCalled();
});

it('closes the dialog when it unmounts', () => {
  render(buildPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
