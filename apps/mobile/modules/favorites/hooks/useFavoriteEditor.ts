import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useCollection } from '@/data';
import type { MealDraft } from '@/domain/foodDrafts';
import { useEditedRecord, useEditor, type Editor } from '@/modules/editor';
import { getMealDraft, type MealContent } from '@/modules/meals';
import { useUsableTriggers } from '@/modules/triggers';

import { buildFavoriteSchema } from '../favoriteSchema';

interface FavoriteEditor {
  editor: Editor;
  form: UseFormReturn<MealDraft, unknown, MealContent>;
}

export function useFavoriteEditor(): FavoriteEditor {
  const favorite = useEditedRecord('favorites');
  const triggers = useUsableTriggers();
  // Read once, so that a second tap on Save does not find the new favorite to be its own duplicate.
  const [otherFavorites] = useState(
    useCollection('favorites').filter(({ id }) => id !== favorite?.id),
  );

  const form = useForm<MealDraft, unknown, MealContent>({
    resolver: zodResolver(buildFavoriteSchema(otherFavorites, triggers)),
    defaultValues: getMealDraft(favorite, triggers),
  });

  const editor = useEditor({
    form,
    collection: 'favorites',
    record: favorite,
    noun: 'Favorite',
    buildChanges: (fields, id) => [
      { type: 'save', collection: 'favorites', record: { id, ...fields } },
    ],
  });

  return { editor, form };
}
