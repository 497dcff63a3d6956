import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePreferences, useRecord, type FailedChange } from '@/data';
import { ENTRY_COLLECTIONS, toEntry } from '@/domain/entries';
import type { VolumeUnit } from '@/domain/volume';
import { FailedChangeActions } from '@/modules/sync';
import { getEntryTitle } from '@/modules/timeline';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { ErrorNotice } from '@/shared/components/Notice';
import { formatDayAndTime } from '@/shared/format/dates';
import { useNow } from '@/shared/hooks/useNow';

import { RECORD_TYPES } from '../recordTypes';

function describeChange(
  { collection, record }: FailedChange,
  volumeUnit: VolumeUnit,
  now: Date,
): { title: string; subtitle?: string } {
  const { label } = RECORD_TYPES[collection];
  if (!record) return { title: label, subtitle: 'Deleted on this phone' };
  const entryCollection = ENTRY_COLLECTIONS.find((name) => name === collection);
  if (entryCollection && ('babyId' in record || 'eatenAt' in record || 'expressedAt' in record)) {
    const entry = toEntry(entryCollection, record);
    const subtitle =
      collection === 'otherFactors' ? label : formatDayAndTime(entry.occurredAt, now);
    return { title: getEntryTitle(entry, volumeUnit), subtitle };
  }
  return 'name' in record ? { title: record.name, subtitle: label } : { title: label };
}

interface FailedChangeCardProps {
  failedChange: FailedChange;
}

export function FailedChangeCard({ failedChange }: FailedChangeCardProps): ReactNode {
  const { id, collection, message, canSaveAsNew } = failedChange;
  const { glyph, tone, editorPath } = RECORD_TYPES[collection];
  const { volumeUnit } = usePreferences();
  const now = useNow();
  // The server refuses every edit of a deleted record, so that one must be saved as new first.
  const isEditable = useRecord(collection, id) !== undefined && !canSaveAsNew;
  return (
    <Card className="gap-0 pt-1">
      <ListRow
        {...describeChange(failedChange, volumeUnit, now)}
        leading={<IconTile glyph={glyph} tone={tone} />}
      />
      <ErrorNotice message={message} />
      <View className="flex-row flex-wrap gap-2 pt-3">
        {isEditable && editorPath !== undefined && (
          <Button
            label="Edit"
            size="small"
            className="grow"
            onPress={() => router.navigate({ pathname: editorPath, params: { id } })}
          />
        )}
        <FailedChangeActions failedChange={failedChange} />
      </View>
    </Card>
  );
}
