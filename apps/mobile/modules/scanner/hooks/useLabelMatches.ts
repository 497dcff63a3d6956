import { useMemo, useState } from 'react';

import {
  findKeywordMatches,
  groupMatchesByTrigger,
  splitTextByMatches,
  type MatchGroup,
  type TextSegment,
} from '@/domain/keywords';
import { buildTriggerIndex, type Trigger } from '@/domain/triggers';
import { useUsableTriggers } from '@/modules/triggers';
import { toggleItem } from '@/shared/toggleItem';

export interface LabelFinding extends MatchGroup {
  trigger: Trigger;
}

interface LabelMatches {
  segments: TextSegment[];
  findings: LabelFinding[];
  selectedIds: string[];
  toggleTrigger: (triggerId: string) => void;
}

export function useLabelMatches(text: string): LabelMatches {
  const customTriggers = useUsableTriggers();
  const { segments, findings } = useMemo(() => {
    const matches = findKeywordMatches(text, customTriggers);
    const triggerIndex = buildTriggerIndex(customTriggers);
    return {
      segments: splitTextByMatches(text, matches),
      findings: groupMatchesByTrigger(matches).flatMap((group) => {
        const trigger = triggerIndex.get(group.triggerId);
        return trigger ? { ...group, trigger } : [];
      }),
    };
  }, [text, customTriggers]);

  const [selectedIds, setSelectedIds] = useState(() =>
    findings.filter(({ presence }) => presence === 'contains').map(({ triggerId }) => triggerId),
  );
  const toggleTrigger = (triggerId: string): void =>
    setSelectedIds((ids) => toggleItem(ids, triggerId));

  return { segments, findings, selectedIds, toggleTrigger };
}
