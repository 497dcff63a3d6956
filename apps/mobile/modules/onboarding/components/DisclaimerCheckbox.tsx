import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { AppText } from '@/shared/components/AppText';
import { SelectionMark } from '@/shared/components/SelectionMark';
import { FieldError } from '@/shared/forms/FieldError';

import type { OnboardingControl } from '../hooks/useOnboarding';

interface DisclaimerCheckboxProps {
  control: OnboardingControl;
}

export function DisclaimerCheckbox({ control }: DisclaimerCheckboxProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'isDisclaimerAccepted' });
  return (
    <>
      <FieldError message={fieldState.error?.message} />
      <Pressable
        role="checkbox"
        aria-checked={field.value}
        onPress={() => field.onChange(!field.value)}
        className={twMerge(
          'min-h-14 flex-row items-center gap-3 rounded-field border-[1.5px] px-4 py-2.5 active:opacity-70',
          field.value ? 'border-primary bg-primarySoft' : 'border-muted bg-muted',
        )}
      >
        <SelectionMark shape="checkbox" isSelected={field.value} />
        <AppText variant="control" className="flex-1">
          I understand that Milktrail doesn’t diagnose
        </AppText>
      </Pressable>
    </>
  );
}
