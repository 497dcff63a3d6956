import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCollection } from '@/data';
import { Chip } from '@/shared/components/Chip';
import { ChipScroller } from '@/shared/components/ChipScroller';
import { Section } from '@/shared/components/Section';

import { useLogFavorite } from '../hooks/useLogFavorite';

/** Hidden until there is a favorite. */
export function FavoritesRow(): ReactNode {
  const favorites = useCollection('favorites');
  const logFavorite = useLogFavorite();
  if (favorites.length === 0) return null;
  return (
    <Section title="Favorites">
      <ChipScroller>
        {favorites.map((favorite) => (
          <View key={favorite.id} className="max-w-[240px]">
            <Chip
              label={favorite.name}
              accessibilityLabel={`Log ${favorite.name} now`}
              glyph={Star}
              onPress={() => void logFavorite(favorite)}
            />
          </View>
        ))}
      </ChipScroller>
    </Section>
  );
}
