import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';

import { MS_PER_MINUTE, toCalendarDate } from '@/domain/calendar';
import { applyPickedDate, applyPickedTime } from '@/domain/entryTime';
import type { Timestamp } from '@/domain/records';
import { useServices } from '@/services/ServicesContext';
import { Chip, ChipGroup } from '@/shared/components/Chip';
import { Section } from '@/shared/components/Section';
import { formatTime } from '@/shared/format/dates';

import { DateInput } from './DateInput';
import { PickerButton } from './PickerButton';

const PRESETS = [
  { label: 'Now', minutesAgo: 0 },
  { label: '30 min ago', minutesAgo: 30 },
  { label: '1 h ago', minutesAgo: 60 },
];

interface TimeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** A field validated by `buildEntryTimeSchema`. Null means the moment of saving. */
  name: FieldPathByValue<Values, Timestamp | null>;
  label?: string;
}

export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  label = 'When',
}: TimeFieldProps<Values, Output>): ReactNode {
  const { clock, DatePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const value: Timestamp | null = field.value;
  const [presetMinutesAgo, setPresetMinutesAgo] = useState(value === null ? 0 : null);
  const [pickerValue, setPickerValue] = useState<Date | null>(null);

  const selectPreset = (minutesAgo: number): void => {
    const presetTime = new Date(clock.getNow().getTime() - minutesAgo * MS_PER_MINUTE);
    setPresetMinutesAgo(minutesAgo);
    field.onChange(minutesAgo === 0 ? null : presetTime.toISOString());
  };
  const selectTime = (time: Date): void => {
    setPickerValue(null);
    setPresetMinutesAgo(null);
    field.onChange(time.toISOString());
  };
  const openPicker = (): void => setPickerValue(value ? new Date(value) : clock.getNow());

  return (
    <Section title={label} error={fieldState.error?.message}>
      <ChipGroup>
        {PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset.minutesAgo === presetMinutesAgo}
            onPress={() => selectPreset(preset.minutesAgo)}
          />
        ))}
        {value === null && (
          <Chip label="Pick" accessibilityLabel="Pick a time" glyph={Clock} onPress={openPicker} />
        )}
      </ChipGroup>
      {value !== null && (
        <View className="flex-row flex-wrap gap-2">
          <DateInput
            label="Date"
            value={toCalendarDate(value)}
            onChange={(date) => selectTime(applyPickedDate(new Date(value), date))}
          />
          <PickerButton label="Time" glyph={Clock} text={formatTime(value)} onPress={openPicker} />
        </View>
      )}
      {pickerValue && (
        <DatePicker
          mode="time"
          title="Time"
          initialValue={pickerValue}
          onConfirm={(picked) => selectTime(applyPickedTime(pickerValue, picked, clock.getNow()))}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </Section>
  );
}
