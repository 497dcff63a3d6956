import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Notice } from '@/shared/components/Notice';
import { StackPage } from '@/shared/components/StackPage';
import { DISCLAIMER_TEXT } from '@/shared/diary/labels';

import { useTriggerReport } from '../../hooks/useTriggerReport';
import { listMethodSteps, type MethodStep } from '../../text/methodSteps';
import { formatInlineName } from '../../text/phrases';
import { HeadlineText } from '../HeadlineText';
import { MissingReportPage } from '../MissingReportPage';

interface StepRowProps {
  step: MethodStep;
  stepNumber: number;
}

function StepRow({ step, stepNumber }: StepRowProps): ReactNode {
  return (
    <View className="flex-row gap-3">
      <View className="h-7 w-7 items-center justify-center rounded-full bg-primarySoft">
        <AppText variant="secondary" weight="bold" color="primary" maxFontSizeMultiplier={1.2}>
          {stepNumber}
        </AppText>
      </View>
      <View className="flex-1 gap-1.5 pt-0.5">
        <AppText role="heading" variant="section">
          {step.title}
        </AppText>
        <AppText variant="control" weight="medium" color="textMuted">
          {step.explanation}
        </AppText>
        <View className="mt-1 rounded-field bg-background px-3.5 py-2.5">
          <AppText variant="control">{step.result}</AppText>
        </View>
      </View>
    </View>
  );
}

export function MethodScreen(): ReactNode {
  const report = useTriggerReport();
  if (!report) return <MissingReportPage />;

  return (
    <StackPage title="How this is calculated">
      <HeadlineText
        text={`We compare days with ${formatInlineName(report.stat.trigger.name)} to days without`}
      />
      {listMethodSteps(report).map((step, index) => (
        <StepRow key={step.title} step={step} stepNumber={index + 1} />
      ))}
      <Notice
        tone="slate"
        glyph={Stethoscope}
        title="What this can’t tell you"
        message={DISCLAIMER_TEXT}
      />
    </StackPage>
  );
}
