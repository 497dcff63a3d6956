import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';

import { FoodInputs } from './FoodInputs';
import type { SuggestionSource } from './FoodSuggestions';
import { FoodTags } from './FoodTags';

interface FoodCardProps {
  index: number;
  suggestionSource: SuggestionSource;
  /** Undefined for the only food, which cannot be removed. */
  onRemove?: () => void;
}

export function FoodCard({ index, suggestionSource, onRemove }: FoodCardProps): ReactNode {
  return (
    <Card role="group" aria-label={`Food ${index + 1}`} className="gap-2 overflow-hidden p-3 pb-1">
      <FoodInputs index={index} suggestionSource={suggestionSource} />
      <FoodTags index={index} />
      <View className="flex-row items-center justify-between">
        {onRemove && (
          <IconButton
            glyph={Trash2}
            label={`Remove food ${index + 1}`}
            color="textMuted"
            fill="none"
            onPress={onRemove}
          />
        )}
      </View>
    </Card>
  );
}
