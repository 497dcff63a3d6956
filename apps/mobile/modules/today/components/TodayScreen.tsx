import type { ReactNode } from 'react';

import { toCalendarDate } from '@/domain/calendar';
import { BabySwitcher } from '@/modules/babies';
import { OngoingFactors } from '@/modules/factors';
import { FavoritesRow } from '@/modules/favorites';
import { TrialBanner } from '@/modules/subscription';
import { SyncNotice } from '@/modules/sync';
import { openEditor } from '@/modules/timeline';
import { TabPage } from '@/shared/components/TabPage';
import { formatLongDate } from '@/shared/format/dates';
import { useNow } from '@/shared/hooks/useNow';

import { QuickAddGrid } from './QuickAddGrid';
import { Timeline } from './Timeline';

export function TodayScreen(): ReactNode {
  const today = toCalendarDate(useNow());
  return (
    <TabPage title="Today" overline={formatLongDate(today)} accessory={<BabySwitcher />}>
      <SyncNotice />
      <TrialBanner />
      <OngoingFactors />
      <QuickAddGrid onSelect={openEditor} />
      <FavoritesRow />
      <Timeline today={today} />
    </TabPage>
  );
}
