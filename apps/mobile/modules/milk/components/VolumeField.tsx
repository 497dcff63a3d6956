import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { usePreferences } from '@/data';
import { formatVolume, formatVolumeInput, type VolumeUnit } from '@/domain/volume';
import { StepperField } from '@/shared/forms/StepperField';

const SCALES: Record<VolumeUnit, { step: number; presetAmounts: number[] }> = {
  ml: { step: 10, presetAmounts: [30, 60, 90, 120, 150, 180] },
  oz: { step: 0.5, presetAmounts: [1, 2, 3, 4, 5, 6] },
};

interface VolumeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Adds a preset that empties the chosen batch. */
  remainingMl?: number;
}

export function VolumeField<Values extends FieldValues, Output>({
  control,
  name,
  remainingMl,
}: VolumeFieldProps<Values, Output>): ReactNode {
  const { volumeUnit: unit } = usePreferences();
  const { step, presetAmounts } = SCALES[unit];
  const presets = presetAmounts.map((amount) => ({
    label: `${amount} ${unit}`,
    text: String(amount),
  }));
  const remainderPreset = remainingMl && {
    label: `All ${formatVolume(remainingMl, unit)}`,
    text: formatVolumeInput(remainingMl, unit),
  };
  return (
    <StepperField
      control={control}
      name={name}
      label="Amount"
      unit={unit}
      step={step}
      inputMode="decimal"
      presets={
        remainderPreset
          ? [remainderPreset, ...presets.filter(({ text }) => text !== remainderPreset.text)]
          : presets
      }
    />
  );
}
