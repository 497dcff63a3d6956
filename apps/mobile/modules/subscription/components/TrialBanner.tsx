import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { useAccount } from '@/data';
import { FREE_CUSTOM_TRIGGERS_MAX_COUNT } from '@/domain/customTriggers';
import { countTrialDaysLeft, getPlan } from '@/domain/plan';
import { Notice } from '@/shared/components/Notice';
import { formatCount } from '@/shared/format/quantities';
import { useNow } from '@/shared/hooks/useNow';

const LOCK_WARNING_DAYS = 3;
const LOCK_WARNING = `Then label scanning, export, priority support and custom triggers beyond ${FREE_CUSTOM_TRIGGERS_MAX_COUNT} will lock. Logging and Insights stay free.`;

export function TrialBanner(): ReactNode {
  const account = useAccount();
  const now = useNow();
  if (getPlan(account, now) !== 'trial') return null;

  const daysLeft = countTrialDaysLeft(account, now);
  return (
    <Notice
      tone="amber"
      glyph={Sparkles}
      title={`${formatCount(daysLeft, 'day')} left in your free trial`}
      message={daysLeft <= LOCK_WARNING_DAYS ? LOCK_WARNING : undefined}
      onPress={() => router.navigate('/subscription')}
    />
  );
}
