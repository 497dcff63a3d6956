import { useState, type ReactNode } from 'react';

import type { CustomTrigger } from '@/domain/records';
import { BUILT_IN_TRIGGERS, type BuiltInTrigger, type Trigger } from '@/domain/triggers';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Chip, ChipGroup } from '@/shared/components/Chip';
import { Sheet } from '@/shared/components/Sheet';
import { TRIGGER_GLYPHS } from '@/shared/diary/triggerGlyphs';
import { formatCount } from '@/shared/format/quantities';

import { useUsableTriggers } from '../hooks/useUsableTriggers';

type MergeTarget = BuiltInTrigger | CustomTrigger;

interface MergeSheetProps {
  source: CustomTrigger;
  useCount: number;
  onMerge: (target: Trigger) => void;
  onClose: () => void;
}

function describeMerge(source: Trigger, target: MergeTarget, useCount: number): string {
  const keywordText =
    'code' in target ? 'Its keywords won’t be kept.' : `Its keywords move to ${target.name}.`;
  if (useCount === 0) return `${source.name} will be removed. ${keywordText}`;
  return `${formatCount(useCount, 'food')} will be tagged ${target.name} instead, and ${source.name} will be removed. ${keywordText}`;
}

export function MergeSheet({ source, useCount, onMerge, onClose }: MergeSheetProps): ReactNode {
  const usableTriggers = useUsableTriggers();
  const [targetId, setTargetId] = useState<string | null>(null);
  const candidates = [...usableTriggers, ...BUILT_IN_TRIGGERS].filter(({ id }) => id !== source.id);
  const target = candidates.find(({ id }) => id === targetId);

  return (
    <Sheet title={`Merge ${source.name} into…`} onClose={onClose}>
      <ChipGroup>
        {candidates.map(({ id, name, icon }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            glyph={TRIGGER_GLYPHS[icon]}
            isSelected={id === targetId}
            onPress={() => setTargetId(id)}
          />
        ))}
      </ChipGroup>
      <Card variant="filled" aria-live="polite" className="min-h-[88px] justify-center">
        <AppText variant="secondary" color={target ? 'text' : 'textMuted'} className="text-center">
          {target ? describeMerge(source, target, useCount) : 'Choose the trigger to keep.'}
        </AppText>
      </Card>
      <Button
        label={target ? `Merge into ${target.name}` : 'Merge'}
        isDisabled={!target}
        onPress={() => target && onMerge(target)}
      />
    </Sheet>
  );
}
