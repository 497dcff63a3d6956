import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '@/data';
import { toCalendarDate } from '@/domain/calendar';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { StackPage } from '@/shared/components/StackPage';
import { formatDateWithYear } from '@/shared/format/dates';

import { DisclaimerSummary } from './DisclaimerSummary';

export function DisclaimerScreen(): ReactNode {
  const { disclaimerAcceptedAt } = useAccount();
  return (
    <StackPage title="Medical disclaimer">
      <DisclaimerSummary />
      <Button
        label="Signs that need emergency care"
        variant="secondary"
        onPress={() => router.navigate('/emergency-signs')}
      />
      {disclaimerAcceptedAt !== null && (
        <AppText variant="secondary" className="text-center">
          You accepted this on {formatDateWithYear(toCalendarDate(disclaimerAcceptedAt))}.
        </AppText>
      )}
    </StackPage>
  );
}
