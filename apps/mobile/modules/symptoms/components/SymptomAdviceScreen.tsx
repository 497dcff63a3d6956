import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRecord } from '@/data';
import { Button } from '@/shared/components/Button';
import { MascotCard } from '@/shared/components/MascotCard';
import { Section } from '@/shared/components/Section';
import { StackPage } from '@/shared/components/StackPage';
import { closeScreen } from '@/shared/navigation';

import { EmergencySignList } from './EmergencySignList';

export function SymptomAdviceScreen(): ReactNode {
  const { type, babyId } = useLocalSearchParams<{ type: string; babyId: string }>();
  const babyName = useRecord('babies', babyId)?.name ?? 'your baby';
  const finding = type === 'vomiting' ? 'Strong vomiting' : 'Blood in stool';
  return (
    <StackPage
      title="What to do next"
      exitKind="close"
      footer={<Button label="Got it" onPress={closeScreen} />}
    >
      <MascotCard
        pose="caring"
        title={`Contact ${babyName}’s clinician today`}
        message={`${finding} has many causes, and a clinician should hear about it the same day.`}
      />

      <Section title="Get emergency care right away for">
        <EmergencySignList />
      </Section>
    </StackPage>
  );
}
