import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useCollection } from '@/data';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { RowGroup } from '@/shared/components/RowGroup';
import { StackPage } from '@/shared/components/StackPage';

import { FavoriteListRow } from './FavoriteListRow';

export function FavoritesScreen(): ReactNode {
  const favorites = useCollection('favorites');
  const addButton = (
    <Button label="New favorite" glyph={Plus} onPress={() => router.navigate('/favorite')} />
  );

  if (favorites.length === 0) {
    return (
      <StackPage title="Favorites">
        <EmptyState
          pose="welcome"
          title="No favorites yet"
          message="Save a meal you eat often, then log it from Today with one tap."
        >
          {addButton}
        </EmptyState>
      </StackPage>
    );
  }
  return (
    <StackPage title="Favorites" footer={addButton}>
      <AppText color="textMuted">One tap on Today logs a favorite.</AppText>
      <RowGroup>
        {favorites.map((favorite) => (
          <FavoriteListRow key={favorite.id} favorite={favorite} />
        ))}
      </RowGroup>
    </StackPage>
  );
}
