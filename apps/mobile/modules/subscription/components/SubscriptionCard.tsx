import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useSession } from '@/data';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Mascot } from '@/shared/components/Mascot';

import { usePlanSummary } from '../hooks/usePlanSummary';

export function SubscriptionCard(): ReactNode {
  const { plan, title, detail } = usePlanSummary();
  const { pendingReceipt } = useSession();
  const upgradeLabel = pendingReceipt === null ? 'See what Pro includes' : 'Finish your upgrade';
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/subscription')}
      className="flex-row items-center gap-2 rounded-card bg-primarySoft py-3 pl-2 pr-4 active:opacity-70"
    >
      <Mascot pose={plan === 'pro' ? 'celebrating' : 'welcome'} size={72} />
      <View className="flex-1 gap-0.5">
        <AppText variant="section">{title}</AppText>
        <AppText variant="secondary">{detail}</AppText>
        <AppText variant="secondary" weight="bold" color="primary">
          {plan === 'pro' ? 'View subscription' : upgradeLabel}
        </AppText>
      </View>
      <Icon glyph={ChevronRight} color="primary" size={18} />
    </Pressable>
  );
}
