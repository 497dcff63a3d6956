import type { ReactNode } from 'react';

import type { Presence } from '@/domain/keywords';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { StackPage } from '@/shared/components/StackPage';
import { TriggerTile } from '@/shared/diary/TriggerTile';
import { formatCount } from '@/shared/format/quantities';

import { useLabelMatches, type LabelFinding } from '../hooks/useLabelMatches';
import { HighlightedText } from './HighlightedText';

const PRESENCE_HEADINGS: Record<Presence, { title: string; description?: string }> = {
  contains: { title: 'Found on the label' },
  mayContain: {
    title: 'May contain',
    description: 'Possible traces. Select any you want to track.',
  },
};

interface FindingListProps {
  presence: Presence;
  findings: LabelFinding[];
  selectedIds: string[];
  onToggle: (triggerId: string) => void;
}

function FindingList({ presence, findings, selectedIds, onToggle }: FindingListProps): ReactNode {
  const listedFindings = findings.filter((finding) => finding.presence === presence);
  if (listedFindings.length === 0) return null;
  return (
    <Section {...PRESENCE_HEADINGS[presence]}>
      <RowGroup>
        {listedFindings.map(({ trigger, keywords }) => (
          <ListRow
            key={trigger.id}
            role="checkbox"
            title={trigger.name}
            subtitle={keywords.join(', ')}
            isSelected={selectedIds.includes(trigger.id)}
            leading={<TriggerTile trigger={trigger} />}
            onPress={() => onToggle(trigger.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface ResultViewProps {
  text: string;
  onConfirm: (triggerIds: string[]) => void;
  onRescan: () => void;
  onClose: () => void;
}

export function ResultView({ text, onConfirm, onRescan, onClose }: ResultViewProps): ReactNode {
  const { segments, findings, selectedIds, toggleTrigger } = useLabelMatches(text);
  const listProps = { findings, selectedIds, onToggle: toggleTrigger };
  const confirmLabel =
    selectedIds.length > 0 ? `Add ${formatCount(selectedIds.length, 'tag')}` : 'Done';
  return (
    <StackPage
      title="Scan label"
      exitKind="close"
      onExit={onClose}
      footer={<Button label={confirmLabel} onPress={() => onConfirm(selectedIds)} />}
    >
      {findings.length === 0 && (
        <EmptyState
          size="small"
          pose="search"
          title="No known trigger found"
          message="A scan can miss words, so check the label yourself."
        />
      )}
      <FindingList presence="contains" {...listProps} />
      <FindingList presence="mayContain" {...listProps} />
      <Section title="What we read">
        <Card>
          <HighlightedText segments={segments} findings={findings} />
        </Card>
        {findings.length > 0 && (
          <AppText variant="secondary">A scan can miss words, so check the label too.</AppText>
        )}
      </Section>
      <Button label="Scan again" variant="secondary" onPress={onRescan} />
    </StackPage>
  );
}
