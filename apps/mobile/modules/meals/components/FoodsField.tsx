import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { buildEmptyDraft } from '@/domain/foodDrafts';
import { FOODS_MAX_COUNT } from '@/domain/limits';
import { Button } from '@/shared/components/Button';
import { Section } from '@/shared/components/Section';

import { useFoodList, type FoodCollection } from '../hooks/useFoodList';
import { useSuggestionIndex } from '../hooks/useSuggestionIndex';
import { FoodCard } from './FoodCard';
import { MealNameOffer } from './MealNameOffer';

interface FoodsFieldProps {
  collection: FoodCollection;
  recordId: string;
  /** A button to show beside "Add food". */
  action?: ReactNode;
}

/** Edits `foods` of the `FoodsFormValues` in the surrounding `FormProvider`. */
export function FoodsField({ collection, recordId, action }: FoodsFieldProps): ReactNode {
  const { fields, append, remove } = useFoodList(collection, recordId);
  const suggestionSource = collection === 'solidFeeds' ? 'solidFeeds' : 'meals';
  useSuggestionIndex(suggestionSource);
  const isFull = fields.length >= FOODS_MAX_COUNT;
  return (
    <Section title="Foods" annotation={isFull ? `up to ${FOODS_MAX_COUNT}` : undefined}>
      <View className="gap-3">
        {fields.map(({ id }, index) => (
          <FoodCard
            key={id}
            index={index}
            suggestionSource={suggestionSource}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        {!isFull && <MealNameOffer onAdd={(draft) => append(draft, { shouldFocus: false })} />}
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            label="Add food"
            variant="secondary"
            size="small"
            glyph={Plus}
            className="min-h-12 grow"
            isDisabled={isFull}
            onPress={() => append(buildEmptyDraft(), { focusName: `foods.${fields.length}.name` })}
          />
          {action}
        </View>
      </View>
    </Section>
  );
}
