import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useCollection } from '@/data';
import { FREE_CUSTOM_TRIGGERS_MAX_COUNT, getLockedTriggers } from '@/domain/customTriggers';
import { BUILT_IN_TRIGGERS } from '@/domain/triggers';
import { usePlan } from '@/modules/subscription';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { Section } from '@/shared/components/Section';
import { StackPage } from '@/shared/components/StackPage';
import { SHORT_DISCLAIMER_TEXT } from '@/shared/diary/labels';

import { useTriggerCreation } from '../hooks/useTriggerCreation';
import { useTriggerUsage } from '../hooks/useTriggerUsage';
import { useUsableTriggers } from '../hooks/useUsableTriggers';
import { LockedNotice } from './LockedNotice';
import { TriggerRows } from './TriggerRows';

export function TriggerListScreen(): ReactNode {
  const customTriggers = useCollection('triggers');
  const plan = usePlan();
  const usableTriggers = useUsableTriggers();
  const usage = useTriggerUsage();
  const creation = useTriggerCreation();
  const lockedTriggers = getLockedTriggers(customTriggers, plan);
  const archivedTriggers = customTriggers.filter(({ isArchived }) => isArchived);
  const quotaText = `${usableTriggers.length} of ${FREE_CUSTOM_TRIGGERS_MAX_COUNT} on the free plan`;

  return (
    <StackPage
      title="Triggers"
      footer={<Button label="New trigger" glyph={Plus} onPress={creation.start} />}
    >
      {usage.babyName && <AppText variant="secondary">Signals are for {usage.babyName}.</AppText>}
      {usableTriggers.length === 0 ? (
        <Card variant="filled" className="px-0">
          <EmptyState
            size="small"
            pose="search"
            title="Wondering about a food?"
            message="Name it, and we’ll look for it in what you’ve already logged."
          />
        </Card>
      ) : (
        <Section title="Yours" annotation={plan === 'free' ? quotaText : undefined}>
          <TriggerRows triggers={usableTriggers} usage={usage} />
        </Section>
      )}
      {lockedTriggers.length > 0 && (
        <Section title="Locked">
          <LockedNotice />
          <TriggerRows triggers={lockedTriggers} usage={usage} isLocked />
        </Section>
      )}
      {archivedTriggers.length > 0 && (
        <Section title="Archived" description="Not offered for new foods. Their history is kept.">
          <TriggerRows triggers={archivedTriggers} usage={usage} />
        </Section>
      )}
      <Section title="Built in">
        <TriggerRows triggers={BUILT_IN_TRIGGERS} usage={usage} />
      </Section>
      <AppText variant="secondary" className="text-center">
        {SHORT_DISCLAIMER_TEXT}
      </AppText>
      {creation.sheet}
    </StackPage>
  );
}
