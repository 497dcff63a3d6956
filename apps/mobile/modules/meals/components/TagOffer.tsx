import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { useCollection } from '@/data';
import type { NameMatches } from '@/domain/foodDrafts';
import { buildTriggerIndex } from '@/domain/triggers';
import { Notice } from '@/shared/components/Notice';
import { formatList } from '@/shared/format/quantities';

export function formatMatchedWords({ words }: NameMatches): string {
  return formatList(words.map((word) => `“${word}”`));
}

interface TagOfferProps {
  matches: NameMatches;
  onAccept: () => void;
}

/** Asks about matched triggers that must not switch on by themselves. */
export function TagOffer({ matches, onAccept }: TagOfferProps): ReactNode {
  const triggerIndex = buildTriggerIndex(useCollection('triggers'));
  const triggerNames = matches.triggerIds.flatMap((id) => triggerIndex.get(id)?.name ?? []);
  return (
    <Notice
      tone="amber"
      glyph={Sparkles}
      title={`Add ${formatList(triggerNames)}?`}
      message={`The name mentions ${formatMatchedWords(matches)}.`}
      onPress={onAccept}
    />
  );
}
