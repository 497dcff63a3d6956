import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FREE_CUSTOM_TRIGGERS_MAX_COUNT } from '@/domain/customTriggers';
import type { Plan } from '@/domain/plan';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { Mascot } from '@/shared/components/Mascot';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { StackPage } from '@/shared/components/StackPage';

import { usePlanSummary } from '../hooks/usePlanSummary';
import { PRO_FEATURES } from '../proFeatures';
import { PurchaseActions } from './PurchaseActions';

const FOOTNOTES: Record<Plan, string> = {
  trial: 'The trial never turns into a paid plan by itself.',
  free: 'Pro is billed by your app store. Cancel any time.',
  pro: 'Change or cancel Pro in your app store.',
};

export function SubscriptionScreen(): ReactNode {
  const { plan, title, detail } = usePlanSummary();
  const accessIcon =
    plan === 'free' ? (
      <Icon glyph={Lock} color="textMuted" size={18} />
    ) : (
      <Icon glyph={Check} color="primary" />
    );
  return (
    <StackPage title="Subscription" footer={<PurchaseActions />}>
      <View className="flex-row items-center gap-2 rounded-card bg-primarySoft py-3 pl-2 pr-4">
        <Mascot pose={plan === 'pro' ? 'celebrating' : 'welcome'} size={96} />
        <View className="flex-1 gap-0.5">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="secondary">{detail}</AppText>
        </View>
      </View>
      <Section title={plan === 'free' ? 'Pro adds' : 'Included with Pro'}>
        <RowGroup>
          {Object.values(PRO_FEATURES).map(({ name, benefit, glyph, tone }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={benefit}
              leading={<IconTile glyph={glyph} tone={tone} size={40} />}
              trailing={accessIcon}
            />
          ))}
        </RowGroup>
      </Section>
      <Section
        title="Always free"
        description={`Logging, History, Insights, the built-in triggers and ${FREE_CUSTOM_TRIGGERS_MAX_COUNT} of your own. Your diary stays when a plan ends.`}
      >
        <AppText variant="secondary">{FOOTNOTES[plan]}</AppText>
      </Section>
    </StackPage>
  );
}
