import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinFoodNames } from '@/domain/foodDrafts';
import type { Favorite } from '@/domain/records';
import { FoodDetails, SyncTag } from '@/modules/timeline';
import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';

interface FavoriteListRowProps {
  favorite: Favorite;
}

export function FavoriteListRow({
  favorite: { id, name, foods },
}: FavoriteListRowProps): ReactNode {
  const foodNames = joinFoodNames(foods);
  return (
    <ListRow
      title={name}
      subtitle={foodNames === name ? undefined : foodNames}
      leading={<IconTile glyph={Star} tone="green" />}
      onPress={() => router.navigate({ pathname: '/favorite', params: { id } })}
    >
      <View className="flex-row flex-wrap items-center gap-1.5 pt-0.5">
        <FoodDetails foods={foods} />
        <SyncTag recordId={id} />
      </View>
    </ListRow>
  );
}
