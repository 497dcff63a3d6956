import Calendar from 'lucide-react-native/icons/calendar';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ENTRY_COLLECTIONS } from '@/domain/entries';
import { Chip } from '@/shared/components/Chip';
import { ChipScroller } from '@/shared/components/ChipScroller';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { ENTRY_TYPES } from '@/shared/diary/entryTypes';
import { DateRangeInputs } from '@/shared/forms/DateRangeInputs';
import { TextBox } from '@/shared/forms/TextBox';

import type { HistoryFilter } from '../searchEntries';

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange: (update: Partial<HistoryFilter>) => void;
}

interface EntryTypeChipsProps extends Pick<HistoryFiltersProps, 'onChange'> {
  selectedCollection: HistoryFilter['collection'];
}

/** Memoized, because a keystroke changes none of the chips. */
const EntryTypeChips = memo(function EntryTypeChips({
  selectedCollection,
  onChange,
}: EntryTypeChipsProps): ReactNode {
  return (
    <>
      <Chip
        role="radio"
        label="All"
        isSelected={selectedCollection === null}
        onPress={() => onChange({ collection: null })}
      />
      {ENTRY_COLLECTIONS.map((collection) => (
        <Chip
          key={collection}
          role="radio"
          label={ENTRY_TYPES[collection].label}
          isSelected={selectedCollection === collection}
          onPress={() => onChange({ collection })}
        />
      ))}
    </>
  );
});

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactNode {
  const [areDatesVisible, setAreDatesVisible] = useState(false);

  const toggleDates = (): void => {
    setAreDatesVisible(!areDatesVisible);
    onChange({ startDate: null, endDate: null });
  };
  const clearButton = filter.query !== '' && (
    <View className="-mr-3">
      <IconButton
        glyph={X}
        label="Clear search"
        color="textMuted"
        fill="none"
        onPress={() => onChange({ query: '' })}
      />
    </View>
  );

  return (
    <View className="gap-2.5 px-4 pb-2 pt-4">
      <TextBox
        label="Search"
        placeholder="Food, brand or symptom"
        returnKeyType="search"
        autoCorrect={false}
        value={filter.query}
        onChangeText={(query) => onChange({ query })}
        leading={<Icon glyph={Search} color="textMuted" />}
        trailing={clearButton}
      />
      <ChipScroller>
        <Chip
          role="checkbox"
          label="Dates"
          glyph={Calendar}
          trailingGlyph={areDatesVisible ? X : undefined}
          isSelected={areDatesVisible}
          onPress={toggleDates}
        />
        <EntryTypeChips selectedCollection={filter.collection} onChange={onChange} />
      </ChipScroller>
      {areDatesVisible && (
        <DateRangeInputs
          startDate={filter.startDate}
          endDate={filter.endDate}
          onChange={onChange}
        />
      )}
    </View>
  );
}
