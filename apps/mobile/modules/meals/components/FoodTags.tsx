import Sparkles from 'lucide-react-native/icons/sparkles';
import Tag from 'lucide-react-native/icons/tag';
import { memo, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { matchName, resolveTags } from '@/domain/foodDrafts';
import { TriggerChips, useUsableTriggers } from '@/modules/triggers';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';

import type { FoodsFormValues } from '../foodsSchema';
import { useChooseTags, type ChooseTags } from '../hooks/useChooseTags';
import { useInheritedName } from '../hooks/useInheritedName';
import { formatMatchedWords, TagOffer } from './TagOffer';

interface TagChipsProps {
  selectedIds: string[];
  onChoose: ChooseTags;
}

/** Most keystrokes change no tag, and the chips are the largest part of the form. */
const TagChips = memo(
  function TagChips({ selectedIds, onChoose }: TagChipsProps): ReactNode {
    return (
      <TriggerChips
        selectedIds={selectedIds}
        onToggle={(triggerId) => onChoose([triggerId], !selectedIds.includes(triggerId))}
      />
    );
  },
  (previous, next) =>
    previous.onChoose === next.onChoose && previous.selectedIds.join() === next.selectedIds.join(),
);

interface FoodTagsProps {
  index: number;
}

export function FoodTags({ index }: FoodTagsProps): ReactNode {
  const { control } = useFormContext<FoodsFormValues>();
  const [name, choices, savedName] = useWatch({
    control,
    name: [`foods.${index}.name`, `foods.${index}.choices`, `foods.${index}.savedName`],
  });
  const inheritedName = useInheritedName(index);
  const chooseTags = useChooseTags(index);
  const matches = matchName(name.trim() || inheritedName, choices, useUsableTriggers());
  const hasMatches = matches.triggerIds.length > 0;
  const isAutoTagged = hasMatches && savedName === null;

  return (
    <>
      <View className="flex-row items-center gap-1.5">
        <Icon glyph={isAutoTagged ? Sparkles : Tag} color="textMuted" size={15} />
        <AppText aria-live="polite" variant="secondary" className="flex-1">
          {isAutoTagged ? `Tagged from ${formatMatchedWords(matches)}` : 'Tap what it contains'}
        </AppText>
      </View>
      <TagChips
        selectedIds={resolveTags({ choices, savedName }, matches.triggerIds)}
        onChoose={chooseTags}
      />
      {hasMatches && !isAutoTagged && (
        <TagOffer matches={matches} onAccept={() => chooseTags(matches.triggerIds, true)} />
      )}
    </>
  );
}
