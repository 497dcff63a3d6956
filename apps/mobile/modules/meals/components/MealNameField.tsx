import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { joinFoodNames, type MealDraft } from '@/domain/foodDrafts';
import { TextField } from '@/shared/forms/TextField';

import { MealSuggestions } from './MealSuggestions';

interface MealNameFieldProps {
  label: string;
  /** Offers recent meals to copy. */
  isNew: boolean;
}

export function MealNameField({ label, isNew }: MealNameFieldProps): ReactNode {
  const { control } = useFormContext<MealDraft>();
  const foodNames = useWatch({ control, name: 'foods', compute: joinFoodNames });
  return (
    <View className="gap-2">
      <TextField
        control={control}
        name="name"
        label={label}
        placeholder={foodNames || 'What did you eat?'}
        numberOfLines={1}
        returnKeyType="done"
      />
      {isNew && <MealSuggestions foodNames={foodNames} />}
    </View>
  );
}
