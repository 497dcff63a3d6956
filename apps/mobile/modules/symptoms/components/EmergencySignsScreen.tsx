import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';
import { PageHeading } from '@/shared/components/PageHeading';
import { StackPage } from '@/shared/components/StackPage';

import { EmergencySignList } from './EmergencySignList';

export function EmergencySignsScreen(): ReactNode {
  return (
    <StackPage title="Emergency care">
      <PageHeading
        title="Get help right away"
        message="For any of these, call your local emergency number or go to the emergency room."
      />
      <EmergencySignList />
      <AppText variant="secondary" className="grow text-center">
        This list isn’t complete. If something feels very wrong, trust that and get help.
      </AppText>
    </StackPage>
  );
}
