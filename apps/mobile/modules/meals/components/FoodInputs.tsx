import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { buildCopiedDraft } from '@/domain/foodDrafts';
import type { SuggestionSource } from '@/domain/foodSuggestions';
import type { FoodItem } from '@/domain/records';
import { useUsableTriggers } from '@/modules/triggers';
import { FieldError } from '@/shared/forms/FieldError';
import { TextBox } from '@/shared/forms/TextBox';

import type { FoodsFormValues } from '../foodsSchema';
import { useInheritedName } from '../hooks/useInheritedName';
import { FoodSuggestions } from './FoodSuggestions';

interface FoodInputsProps {
  index: number;
  suggestionSource: SuggestionSource;
}

/** A food's name and brand, with the foods logged before that match the typed name. */
export function FoodInputs({ index, suggestionSource }: FoodInputsProps): ReactNode {
  const { control, setValue } = useFormContext<FoodsFormValues>();
  const path = `foods.${index}` as const;
  const {
    field: { ref: nameRef, value: name, onChange: setName },
    fieldState: { error: nameError },
  } = useController({ control, name: `${path}.name`, rules: { deps: 'name' } });
  const {
    field: { ref: brandRef, value: brand, onChange: setBrand },
    fieldState: { error: brandError },
  } = useController({ control, name: `${path}.brand` });
  const inheritedName = useInheritedName(index);
  const triggers = useUsableTriggers();
  // Blur does not end this, because the chips would move under a finger that is tapping them.
  const [isSuggesting, setIsSuggesting] = useState(false);

  const typeName = (text: string): void => {
    setName(text);
    setIsSuggesting(true);
  };
  const selectFood = (food: FoodItem): void => {
    setName(food.name);
    setBrand(food.brand);
    setValue(`${path}.choices`, buildCopiedDraft(food, triggers).choices, { shouldDirty: true });
    setValue(`${path}.savedName`, null);
    setIsSuggesting(false);
    Keyboard.dismiss();
  };

  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-[3]">
          <TextBox
            ref={nameRef}
            label="Food name"
            placeholder={inheritedName || 'Food'}
            numberOfLines={1}
            returnKeyType="done"
            value={name}
            onChangeText={typeName}
            isInvalid={nameError !== undefined}
          />
        </View>
        <View className="flex-[2]">
          <TextBox
            ref={brandRef}
            label="Brand"
            placeholder="Brand"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            value={brand}
            onChangeText={setBrand}
            isInvalid={brandError !== undefined}
          />
        </View>
      </View>
      <FieldError message={nameError?.message ?? brandError?.message} />
      {isSuggesting && (
        <FoodSuggestions source={suggestionSource} query={name} onSelect={selectFood} />
      )}
    </>
  );
}
