import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRecord } from '@/data';
import { getBuiltInKeywords } from '@/domain/keywords';
import { BUILT_IN_TRIGGERS, type BuiltInTrigger } from '@/domain/triggers';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackPage } from '@/shared/components/StackPage';
import { closeScreen } from '@/shared/navigation';

import { useTriggerUsage } from '../hooks/useTriggerUsage';
import { CustomTriggerDetails } from './CustomTriggerDetails';
import { KeywordList } from './KeywordList';
import { TriggerSummary } from './TriggerSummary';

interface BuiltInTriggerDetailsProps {
  trigger: BuiltInTrigger;
}

function BuiltInTriggerDetails({ trigger }: BuiltInTriggerDetailsProps): ReactNode {
  const usage = useTriggerUsage();
  const { ingredients, foods } = getBuiltInKeywords(trigger.code);
  return (
    <StackPage title="Built-in trigger">
      <TriggerSummary trigger={trigger} usage={usage} />
      <KeywordList
        title="Ingredients"
        description="We look for these in your foods and on labels. Built-in keywords can’t be edited."
        keywords={ingredients}
      />
      <KeywordList
        title="Everyday foods"
        description="These usually contain it. Your own tags always win."
        keywords={foods}
      />
    </StackPage>
  );
}

export function TriggerDetailsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const customTrigger = useRecord('triggers', id);
  const builtInTrigger = BUILT_IN_TRIGGERS.find((trigger) => trigger.id === id);

  if (customTrigger) return <CustomTriggerDetails trigger={customTrigger} />;
  if (builtInTrigger) return <BuiltInTriggerDetails trigger={builtInTrigger} />;
  return (
    <StackPage title="Trigger">
      <EmptyState pose="search" title="This trigger is gone" message="It was deleted or merged.">
        <Button label="Go back" onPress={closeScreen} />
      </EmptyState>
    </StackPage>
  );
}
