import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackPage } from '@/shared/components/StackPage';

import { EmergencySignList } from './EmergencySignList';

export function EmergencySignsScreen(): ReactNode {
  return (
    <StackPage title="Emergency care">
      <EmptyState
        size="small"
        pose="caring"
        title="Get help right away for any of these"
        message="Call your local emergency number or go to the emergency room."
      />
      <EmergencySignList />
      <AppText variant="secondary" className="grow text-center">
        This list isn’t complete. If something feels very wrong, trust that and get help.
      </AppText>
    </StackPage>
  );
}
