import ScanText from 'lucide-react-native/icons/scan-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SuggestionSource } from '@/domain/foodSuggestions';
import { useLabelScanner } from '@/modules/scanner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';

import { useChooseTags } from '../hooks/useChooseTags';
import { FoodInputs } from './FoodInputs';
import { FoodTags } from './FoodTags';

interface FoodCardProps {
  index: number;
  suggestionSource: SuggestionSource;
  /** Undefined for the only food, which cannot be removed. */
  onRemove?: () => void;
}

export function FoodCard({ index, suggestionSource, onRemove }: FoodCardProps): ReactNode {
  const chooseTags = useChooseTags(index);
  const scanner = useLabelScanner((triggerIds) => chooseTags(triggerIds, true));
  return (
    <Card role="group" aria-label={`Food ${index + 1}`} className="gap-2 overflow-hidden p-3 pb-1">
      <FoodInputs index={index} suggestionSource={suggestionSource} />
      <FoodTags index={index} />
      <View className="flex-row items-center justify-between">
        <Button
          label="Scan label"
          variant="text"
          size="small"
          glyph={ScanText}
          className="px-1"
          onPress={scanner.start}
        />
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
      {scanner.sheet}
    </Card>
  );
}
