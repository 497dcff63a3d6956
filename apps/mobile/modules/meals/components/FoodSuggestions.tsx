import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useDiary } from '@/data';
import { suggestFoods, type SuggestionSource } from '@/domain/foodSuggestions';
import type { FoodItem } from '@/domain/records';
import { buildTriggerIndex } from '@/domain/triggers';
import { AppText } from '@/shared/components/AppText';
import { ChipScroller } from '@/shared/components/ChipScroller';
import { Icon } from '@/shared/components/Icon';

interface FoodSuggestionsProps {
  source: SuggestionSource;
  query: string;
  onSelect: (food: FoodItem) => void;
}

export function FoodSuggestions({ source, query, onSelect }: FoodSuggestionsProps): ReactNode {
  const diary = useDiary();
  const foods = suggestFoods(diary, source, query);
  if (foods.length === 0) return null;

  const triggerIndex = buildTriggerIndex(diary.triggers);
  const describeFood = ({ brand, triggerIds }: FoodItem): string => {
    const tagNames = triggerIds.flatMap((id) => triggerIndex.get(id)?.name ?? []);
    return [brand, tagNames.join(', ') || 'No triggers'].filter(Boolean).join(' · ');
  };

  return (
    <ChipScroller>
      {foods.map((food) => (
        <Pressable
          key={food.name}
          role="button"
          aria-label={`Logged before: ${food.name}, ${describeFood(food)}`}
          onPress={() => onSelect(food)}
          className="min-h-11 max-w-[240px] flex-row items-center gap-2 rounded-field border border-border px-3 py-2 active:opacity-60"
        >
          <Icon glyph={History} color="textMuted" size={16} />
          <View className="shrink">
            <AppText variant="control" numberOfLines={1}>
              {food.name}
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>
              {describeFood(food)}
            </AppText>
          </View>
        </Pressable>
      ))}
    </ChipScroller>
  );
}
