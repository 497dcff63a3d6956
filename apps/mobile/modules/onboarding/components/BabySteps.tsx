import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { MascotDisc, type MascotPose } from '@/shared/components/Mascot';
import { PageHeading } from '@/shared/components/PageHeading';
import { Section } from '@/shared/components/Section';
import { formatDateWithYear } from '@/shared/format/dates';
import { BabyNameField } from '@/shared/forms/BabyNameField';
import { DateInput } from '@/shared/forms/DateInput';
import { FeedingModeCards } from '@/shared/forms/FeedingModeCards';
import { FieldError } from '@/shared/forms/FieldError';

import type { OnboardingControl } from '../hooks/useOnboarding';

/** On a shorter screen, the footer would cut the illustration off. */
const ILLUSTRATION_MIN_WINDOW_HEIGHT_PX = 720;

interface StepProps {
  control: OnboardingControl;
}

interface NameStepProps extends StepProps {
  onSubmit: () => void;
}

interface StepIllustrationProps {
  pose: MascotPose;
}

function StepIllustration({ pose }: StepIllustrationProps): ReactNode {
  const { height } = useWindowDimensions();
  if (height < ILLUSTRATION_MIN_WINDOW_HEIGHT_PX) return null;
  return (
    <View className="grow items-center justify-center">
      <MascotDisc pose={pose} size={168} />
    </View>
  );
}

export function NameStep({ control, onSubmit }: NameStepProps): ReactNode {
  return (
    <>
      <PageHeading
        title="What’s your baby’s name?"
        message="A nickname is fine. Twins? You can add another baby in Settings."
      />
      <BabyNameField
        control={control}
        name="name"
        returnKeyType="next"
        onSubmitEditing={onSubmit}
      />
      <StepIllustration pose="welcome" />
    </>
  );
}

export function BirthDateStep({ control }: StepProps): ReactNode {
  const babyName = useWatch({ control, name: 'name' }).trim();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  return (
    <>
      <PageHeading
        title={`When was ${babyName} born?`}
        message="Reports for your care provider show your baby’s age."
      />
      <Section title="Birth date" error={fieldState.error?.message}>
        <DateInput
          label="Birth date"
          value={field.value}
          onChange={field.onChange}
          formatDate={formatDateWithYear}
        />
      </Section>
      <StepIllustration pose="celebrating" />
    </>
  );
}

export function FeedingModeStep({ control }: StepProps): ReactNode {
  const babyName = useWatch({ control, name: 'name' }).trim();
  const { field, fieldState } = useController({ control, name: 'feedingMode' });
  return (
    <>
      <PageHeading
        title={`How does ${babyName} get your milk?`}
        message="This tells us when your meals reach your baby. You can change it later."
      />
      <FieldError message={fieldState.error?.message} />
      <FeedingModeCards value={field.value} onChange={field.onChange} />
    </>
  );
}
