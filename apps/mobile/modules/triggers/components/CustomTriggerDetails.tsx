import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import type { CustomTrigger } from '@/domain/records';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { StackPage } from '@/shared/components/StackPage';

import { useTriggerUsage } from '../hooks/useTriggerUsage';
import { useUsableTriggers } from '../hooks/useUsableTriggers';
import { KeywordList } from './KeywordList';
import { LockedNotice } from './LockedNotice';
import { TriggerActionList } from './TriggerActionList';
import { TriggerSummary } from './TriggerSummary';

interface CustomTriggerDetailsProps {
  trigger: CustomTrigger;
}

export function CustomTriggerDetails({ trigger }: CustomTriggerDetailsProps): ReactNode {
  const usage = useTriggerUsage();
  const isUsable = useUsableTriggers().some(({ id }) => id === trigger.id);
  const editButton = isUsable && (
    <Button
      label="Edit trigger"
      glyph={Pencil}
      onPress={() => router.navigate({ pathname: '/trigger', params: { id: trigger.id } })}
    />
  );
  return (
    <StackPage title="Your trigger" footer={editButton}>
      <TriggerSummary trigger={trigger} usage={usage} />
      {trigger.isArchived && (
        <Notice
          tone="slate"
          glyph={Archive}
          title="Archived"
          message="It isn’t offered for new foods. Its tags still count in Insights."
        />
      )}
      {!trigger.isArchived && !isUsable && <LockedNotice />}
      <KeywordList
        title="Keywords"
        description="The name counts as one too."
        keywords={[...new Set([trigger.name.toLowerCase(), ...trigger.keywords])]}
      />
      <TriggerActionList trigger={trigger} useCount={usage.useCounts.get(trigger.id) ?? 0} />
    </StackPage>
  );
}
