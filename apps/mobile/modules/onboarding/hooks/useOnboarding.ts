import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { BackHandler } from 'react-native';
import { z } from 'zod';

import { createId, useAccount, useAppData } from '@/data';
import type { CalendarDate, FeedingMode } from '@/domain/records';
import { useServices } from '@/services/ServicesContext';
import {
  babyNameSchema,
  buildBirthDateSchema,
  feedingModeSchema,
} from '@/shared/forms/babySchemas';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';

interface OnboardingFormValues {
  name: string;
  birthDate: CalendarDate | null;
  feedingMode: FeedingMode | null;
  isDisclaimerAccepted: boolean;
}

/** Each step edits one field. */
export type Step = keyof OnboardingFormValues;
export type OnboardingControl = Control<OnboardingFormValues>;

const BABY_STEPS: Step[] = ['name', 'birthDate', 'feedingMode'];

const disclaimerSchema = z.boolean().refine(Boolean, 'Check the box to continue.');

interface Onboarding {
  control: OnboardingControl;
  step: Step;
  stepIndex: number;
  stepCount: number;
  saveError: Error | null;
  submitStep: () => void;
  goBack: () => void;
}

/** Asks only for what the account lacks, and stores nothing until the last step. */
export function useOnboarding(hasBaby: boolean): Onboarding {
  const { clock } = useServices();
  const { session, diary } = useAppData();
  const { disclaimerAcceptedAt } = useAccount();
  const [steps] = useState<Step[]>(() => {
    const babySteps = hasBaby ? [] : BABY_STEPS;
    return disclaimerAcceptedAt ? babySteps : [...babySteps, 'isDisclaimerAccepted'];
  });
  const [stepIndex, setStepIndex] = useState(0);
  const [babyId] = useState(createId);
  const step = steps[stepIndex] ?? 'name';

  const babySchema = z.object({
    name: babyNameSchema,
    birthDate: buildBirthDateSchema(clock),
    feedingMode: feedingModeSchema,
  });
  const form = useForm<OnboardingFormValues>({
    resolver: zodResolver(
      babySchema.extend({ isDisclaimerAccepted: disclaimerSchema }),
      undefined,
      {
        raw: true,
      },
    ),
    mode: 'onChange',
    defaultValues: { name: '', birthDate: null, feedingMode: null, isDisclaimerAccepted: false },
  });

  const saveFormValues = async (): Promise<void> => {
    if (!disclaimerAcceptedAt) await session.acceptDisclaimer();
    if (hasBaby) return;
    const { name, birthDate, feedingMode } = babySchema.parse(form.getValues());
    const feedingModePeriods = [{ startDate: birthDate, mode: feedingMode }];
    const record = { id: babyId, name, birthDate, feedingModePeriods };
    await diary.applyChanges([{ type: 'save', collection: 'babies', record }]);
  };

  const submission = useAsyncAction(async () => {
    if (!(await form.trigger(step))) return;
    if (stepIndex < steps.length - 1) setStepIndex(stepIndex + 1);
    else await saveFormValues();
  });

  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  return {
    control: form.control,
    step,
    stepIndex,
    stepCount: steps.length,
    saveError: submission.error,
    submitStep: () => void submission.run(),
    goBack: () => setStepIndex(stepIndex - 1),
  };
}
