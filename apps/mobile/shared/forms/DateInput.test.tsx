import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { IosDatePicker } from '@/services/IosDatePicker';
import { ServicesContext } from '@/services/ServicesContext';
import { NOW } from '@/testing/factories';

import { DateInput } from './DateInput';

const SERVICES = { clock: { getNow: () => new Date(NOW) }, DatePicker: IosDatePicker };

function openPicker(minimumDate) {
  render(
    <ServicesContext value={SERVICES}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <DateInput label="End date" value={null} minimumDate={minimumDate} onChange={jest.fn()} />
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: /End date/ }));
  return screen.UNSAFE_getByType(DateTimePicker);
}

it('offers no date before minimumDate', () => {
  const picker = openPicker('2027-01-12');

  expect(picker.props.minimumDate).toEqual(new Date('2027-01-12T00:00:00Z'));
});

it('ignores a minimumDate that is after today', () => {
  const picker = openPicker('2027-01-13');

  expect(picker.props.minimumDate).toBeUndefined();
});
