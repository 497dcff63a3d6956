import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';

import { getStartOfDay, toCalendarDate } from '@/domain/calendar';
import type { CalendarDate } from '@/domain/records';
import { useServices } from '@/services/ServicesContext';
import { formatDay } from '@/shared/format/dates';
import { useNow } from '@/shared/hooks/useNow';

import { PickerButton } from './PickerButton';

interface DateInputProps {
  label: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  placeholder?: string;
  minimumDate?: CalendarDate;
  formatDate?: (date: CalendarDate, now: Date) => string;
}

/** Picks a date no later than today. */
export function DateInput({
  label,
  value,
  onChange,
  placeholder = 'Choose a date',
  minimumDate,
  formatDate = formatDay,
}: DateInputProps): ReactNode {
  const { DatePicker } = useServices();
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // After travel to the west `minimumDate` can be tomorrow, and the picker throws on min > max.
  const isMinimumValid = minimumDate !== undefined && minimumDate <= toCalendarDate(now);
  const handleConfirm = (pickedDate: Date): void => {
    setIsPickerOpen(false);
    onChange(toCalendarDate(pickedDate));
  };
  return (
    <>
      <PickerButton
        label={label}
        glyph={Calendar}
        text={value ? formatDate(value, now) : placeholder}
        isPlaceholder={!value}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title={label}
          initialValue={value ? getStartOfDay(value) : now}
          minimumDate={isMinimumValid ? getStartOfDay(minimumDate) : undefined}
          maximumDate={now}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
