import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';

export function NotFoundScreen(): ReactNode {
  return (
    <View className="flex-1 bg-surface px-4">
      <EmptyState pose="search" title="That link doesn’t lead anywhere">
        <Button label="Open Milktrail" onPress={() => router.replace('/')} />
      </EmptyState>
    </View>
  );
}
