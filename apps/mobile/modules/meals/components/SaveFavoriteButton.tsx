import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { createId, useAppData, useCollection } from '@/data';
import { areFoodsEqual, findFavoriteByName } from '@/domain/favorites';
import { useApplyChanges } from '@/modules/editor';
import { useUsableTriggers } from '@/modules/triggers';
import { Button } from '@/shared/components/Button';

import type { MealForm } from '../hooks/useMealEditor';
import { resolveMealContent, type MealContent } from '../mealSchema';

interface SaveFavoriteButtonProps {
  form: MealForm;
}

/** Saves the form as a favorite, or updates the favorite that already has its name. */
export function SaveFavoriteButton({ form }: SaveFavoriteButtonProps): ReactNode {
  const [name, foods] = useWatch({ control: form.control, name: ['name', 'foods'] });
  const content = resolveMealContent({ name, foods }, useUsableTriggers());
  const favorite = findFavoriteByName(useCollection('favorites'), content.name);
  const isSaved = favorite !== undefined && areFoodsEqual(favorite.foods, content.foods);
  const { getDiary } = useAppData();
  const applyChanges = useApplyChanges();
  const isWritingRef = useRef(false);

  const saveFavorite = async (fields: MealContent): Promise<void> => {
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    Keyboard.dismiss();
    // Validation is asynchronous, so a first tap can have stored the favorite since this render.
    const existingId = findFavoriteByName(getDiary().favorites, fields.name)?.id;
    const record = { id: existingId ?? createId(), name: fields.name, foods: fields.foods };
    await applyChanges(
      [{ type: 'save', collection: 'favorites', record }],
      existingId ? 'Favorite updated' : 'Added to favorites',
    );
    isWritingRef.current = false;
  };

  const unsavedLabel = favorite ? 'Update favorite' : 'Save as favorite';
  return (
    <Button
      label={isSaved ? 'In favorites' : unsavedLabel}
      variant="secondary"
      size="small"
      glyph={isSaved ? Check : Star}
      className="min-h-12 grow opacity-100"
      isDisabled={isSaved}
      onPress={() => void form.handleSubmit(saveFavorite)()}
    />
  );
}
