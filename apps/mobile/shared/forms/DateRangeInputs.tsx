import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DateRange } from '@/domain/calendar';
import type { CalendarDate } from '@/domain/records';
import { formatDateWithYear } from '@/shared/format/dates';

import { DateInput } from './DateInput';

interface DateRangeInputsProps {
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  onChange: (update: Partial<DateRange>) => void;
}

/** A date picked beyond the other end moves that end too, so the range is never reversed. */
export function DateRangeInputs({ startDate, endDate, onChange }: DateRangeInputsProps): ReactNode {
  const selectStartDate = (date: CalendarDate): void =>
    onChange(endDate && date > endDate ? { startDate: date, endDate: date } : { startDate: date });
  const selectEndDate = (date: CalendarDate): void =>
    onChange(
      startDate && date < startDate ? { startDate: date, endDate: date } : { endDate: date },
    );
  return (
    <View className="flex-row flex-wrap gap-2">
      <DateInput
        label="Start date"
        placeholder="From"
        value={startDate}
        formatDate={formatDateWithYear}
        onChange={selectStartDate}
      />
      <DateInput
        label="End date"
        placeholder="To"
        value={endDate}
        formatDate={formatDateWithYear}
        onChange={selectEndDate}
      />
    </View>
  );
}
