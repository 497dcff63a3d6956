import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { useCollection } from '@/data';
import { BUILT_IN_TRIGGERS } from '@/domain/triggers';
import { Chip, ChipGroup } from '@/shared/components/Chip';
import { TRIGGER_GLYPHS } from '@/shared/diary/triggerGlyphs';
import type { Glyph } from '@/shared/icons/types';

import { useTriggerCreation } from '../hooks/useTriggerCreation';
import { useUsableTriggers } from '../hooks/useUsableTriggers';

const COLLAPSED_BUILT_IN_COUNT = 6;
const COLLAPSED_CUSTOM_COUNT = 4;

interface TriggerChipsProps {
  selectedIds: readonly string[];
  onToggle: (triggerId: string) => void;
}

export function TriggerChips({ selectedIds, onToggle }: TriggerChipsProps): ReactNode {
  const customTriggers = useCollection('triggers');
  const usableTriggers = useUsableTriggers();
  const [isExpanded, setIsExpanded] = useState(false);
  // A chip stays after the user switches it off, so that a mistaken tap can be reversed.
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const creation = useTriggerCreation((triggerId) => {
    if (!selectedIds.includes(triggerId)) onToggle(triggerId);
  });

  const usableIds = [...BUILT_IN_TRIGGERS, ...usableTriggers].map(({ id }) => id);
  const collapsedIds = [
    ...BUILT_IN_TRIGGERS.slice(0, COLLAPSED_BUILT_IN_COUNT),
    ...usableTriggers.slice(-COLLAPSED_CUSTOM_COUNT),
  ].map(({ id }) => id);
  const visibleIds = new Set([
    ...(isExpanded ? usableIds : collapsedIds),
    ...selectedIds,
    ...toggledIds,
  ]);

  const getRestrictionGlyph = (triggerId: string): Glyph | undefined => {
    if (usableIds.includes(triggerId)) return undefined;
    return customTriggers.some(({ id, isArchived }) => id === triggerId && isArchived)
      ? Archive
      : Lock;
  };

  const toggleTrigger = (triggerId: string): void => {
    setToggledIds([...toggledIds, triggerId]);
    onToggle(triggerId);
  };

  return (
    <ChipGroup>
      {[...BUILT_IN_TRIGGERS, ...customTriggers]
        .filter(({ id }) => visibleIds.has(id))
        .map(({ id, name, icon }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            glyph={TRIGGER_GLYPHS[icon]}
            trailingGlyph={getRestrictionGlyph(id)}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleTrigger(id)}
          />
        ))}
      {usableIds.some((id) => !visibleIds.has(id)) && (
        <Chip label="More" accessibilityLabel="More triggers" onPress={() => setIsExpanded(true)} />
      )}
      <Chip
        label="New"
        accessibilityLabel="New trigger"
        variant="dashed"
        glyph={Plus}
        onPress={creation.start}
      />
      {creation.sheet}
    </ChipGroup>
  );
}
