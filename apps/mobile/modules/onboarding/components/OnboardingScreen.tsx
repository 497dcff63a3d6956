import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useCollection } from '@/data';
import { SignOutSheet } from '@/modules/auth';
import { Button } from '@/shared/components/Button';
import { ErrorNotice } from '@/shared/components/Notice';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { StackPage } from '@/shared/components/StackPage';
import { formatActionError } from '@/shared/format/errors';

import { useOnboarding } from '../hooks/useOnboarding';
import { AccountActions } from './AccountActions';
import { BirthDateStep, FeedingModeStep, NameStep } from './BabySteps';
import { DisclaimerCheckbox } from './DisclaimerCheckbox';
import { DisclaimerSummary } from './DisclaimerSummary';

interface OnboardingFlowProps {
  hasBaby: boolean;
}

function OnboardingFlow({ hasBaby }: OnboardingFlowProps): ReactNode {
  const { control, step, stepIndex, stepCount, saveError, submitStep, goBack } =
    useOnboarding(hasBaby);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const isFirstStep = stepIndex === 0;
  const openSignOut = (): void => {
    Keyboard.dismiss();
    setIsSignOutOpen(true);
  };
  const footer = (
    <>
      {step === 'isDisclaimerAccepted' && <DisclaimerCheckbox control={control} />}
      {saveError && <ErrorNotice message={formatActionError(saveError)} />}
      <Button
        label={stepIndex < stepCount - 1 ? 'Continue' : 'Start logging'}
        onPress={submitStep}
      />
    </>
  );
  return (
    <>
      <StackPage
        key={step}
        title={`Step ${stepIndex + 1} of ${stepCount}`}
        exitKind={isFirstStep ? 'close' : 'back'}
        onExit={isFirstStep ? openSignOut : goBack}
        footer={footer}
      >
        <ProgressBar fraction={(stepIndex + 1) / stepCount} />
        {step === 'name' && <NameStep control={control} onSubmit={submitStep} />}
        {step === 'birthDate' && <BirthDateStep control={control} />}
        {step === 'feedingMode' && <FeedingModeStep control={control} />}
        {step === 'isDisclaimerAccepted' && <DisclaimerSummary />}
        {isFirstStep && <AccountActions onSignOut={openSignOut} />}
      </StackPage>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </>
  );
}

export function OnboardingScreen(): ReactNode {
  const hasBaby = useCollection('babies').length > 0;
  // Another phone can add or delete the baby meanwhile, which changes the steps.
  return <OnboardingFlow key={String(hasBaby)} hasBaby={hasBaby} />;
}
