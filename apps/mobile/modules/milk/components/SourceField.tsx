import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import type { BatchBalance } from '@/domain/milk';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { IconTile } from '@/shared/components/IconTile';
import { Section } from '@/shared/components/Section';
import { FieldError } from '@/shared/forms/FieldError';

import { UNKNOWN_SOURCE } from '../bottleSchema';
import type { BottleControl } from '../hooks/useBottleEditor';
import { TRANSFER_WINDOW_TEXT } from '../milkText';
import { BatchPicker } from './BatchPicker';
import { BatchSummary } from './BatchSummary';
import { SourceOption } from './SourceOption';

const INLINE_BATCH_COUNT = 3;

function UnknownSourceSummary(): ReactNode {
  return (
    <View className="flex-1 flex-row gap-3">
      <IconTile glyph={CircleQuestionMark} tone="slate" />
      <View className="flex-1 gap-0.5">
        <AppText variant="label">Unknown source</AppText>
        <AppText variant="secondary">
          Left out of Insights. Formula counts when you log it under Solids.
        </AppText>
      </View>
    </View>
  );
}

interface SourceFieldProps {
  control: BottleControl;
  balances: BatchBalance[];
}

export function SourceField({ control, balances }: SourceFieldProps): ReactNode {
  // The volume and the time are validated against the source.
  const { field, fieldState } = useController({
    control,
    name: 'source',
    rules: { deps: ['volume', 'fedAt'] },
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedIndex = balances.findIndex(({ batch }) => batch.id === field.value);
  const inlineBalances =
    selectedIndex < INLINE_BATCH_COUNT
      ? balances.slice(0, INLINE_BATCH_COUNT)
      : balances.slice(selectedIndex, selectedIndex + 1);

  const openPicker = (): void => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };
  const selectSource = (source: string): void => {
    setIsPickerOpen(false);
    field.onChange(source);
  };

  return (
    <Section
      title="Which bag?"
      description={
        balances.length > 0
          ? `Tags show what you logged eating ${TRANSFER_WINDOW_TEXT}.`
          : 'Your stash is empty. Log the milk under Pump first to trace it to your meals.'
      }
    >
      <FieldError message={fieldState.error?.message} />
      {inlineBalances.map((balance) => (
        <SourceOption
          key={balance.batch.id}
          isSelected={balance.batch.id === field.value}
          onPress={() => selectSource(balance.batch.id)}
        >
          <BatchSummary balance={balance} />
        </SourceOption>
      ))}
      {balances.length > INLINE_BATCH_COUNT && (
        <Button
          label={`See all ${balances.length} bags`}
          variant="secondary"
          size="small"
          onPress={openPicker}
        />
      )}
      <SourceOption
        isSelected={field.value === UNKNOWN_SOURCE}
        onPress={() => selectSource(UNKNOWN_SOURCE)}
      >
        <UnknownSourceSummary />
      </SourceOption>
      {isPickerOpen && (
        <BatchPicker
          balances={balances}
          selectedId={field.value}
          onSelect={selectSource}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
