import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useCollection, usePreferences } from '@/data';
import { getEntryBabyId, type Entry } from '@/domain/entries';
import { findExcludingFactor } from '@/domain/otherFactors';
import { AppText } from '@/shared/components/AppText';
import { IconTile } from '@/shared/components/IconTile';
import { Tag } from '@/shared/components/Tag';
import { ENTRY_TYPES } from '@/shared/diary/entryTypes';
import { formatTime } from '@/shared/format/dates';

import { getEntryTitle } from '../entryTitle';
import { openEditor } from '../openEditor';
import { EntryDetails } from './EntryDetails';
import { SyncTag } from './SyncTag';

interface EntryRowProps {
  entry: Entry;
}

function EntryRowContent({ entry }: EntryRowProps): ReactNode {
  const { volumeUnit } = usePreferences();
  const babies = useCollection('babies');
  const otherFactors = useCollection('otherFactors');
  const { glyph, tone } = ENTRY_TYPES[entry.collection];
  const isExcluded =
    entry.collection === 'symptoms' &&
    findExcludingFactor({ otherFactors }, entry.record) !== undefined;
  const baby = babies.length > 1 && babies.find(({ id }) => id === getEntryBabyId(entry));

  return (
    <Pressable
      role="button"
      onPress={() => openEditor(entry.collection, entry.record.id)}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <IconTile glyph={glyph} tone={isExcluded ? 'slate' : tone} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-baseline gap-2">
          <AppText
            variant="label"
            color={isExcluded ? 'textMuted' : 'text'}
            numberOfLines={2}
            className="flex-1"
          >
            {getEntryTitle(entry, volumeUnit)}
          </AppText>
          <AppText variant="secondary">
            {entry.collection === 'otherFactors' ? 'All day' : formatTime(entry.occurredAt)}
          </AppText>
        </View>
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          {baby && <Tag tone="lilac" label={baby.name} />}
          <EntryDetails entry={entry} isExcluded={isExcluded} />
          <SyncTag recordId={entry.record.id} />
        </View>
      </View>
    </Pressable>
  );
}

// Entries are rebuilt on every change of the diary, but an unchanged record keeps its identity.
export const EntryRow = memo(
  EntryRowContent,
  (previous, next) => previous.entry.record === next.entry.record,
);
