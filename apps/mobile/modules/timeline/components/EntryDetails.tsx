import Image from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';

import { useCollection, useRecord } from '@/data';
import type { Entry } from '@/domain/entries';
import type { BottleFeed, FoodItem, OtherFactor, Symptom } from '@/domain/records';
import { buildTriggerIndex, collectTriggerIds } from '@/domain/triggers';
import { AppText } from '@/shared/components/AppText';
import { Tag } from '@/shared/components/Tag';
import { formatNursingSummary } from '@/shared/diary/entryText';
import { getSeverityLabel } from '@/shared/diary/labels';
import { SeverityDots } from '@/shared/diary/SeverityDots';
import { TriggerTag } from '@/shared/diary/TriggerTag';
import { formatInlineDayAndTime, formatShortDate } from '@/shared/format/dates';
import { formatCount, formatDuration } from '@/shared/format/quantities';
import { useNow } from '@/shared/hooks/useNow';

function DetailText({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="secondary" numberOfLines={2} className="shrink">
      {text}
    </AppText>
  );
}

export function FoodDetails({ foods }: { foods: FoodItem[] }): ReactNode {
  const triggerIndex = buildTriggerIndex(useCollection('triggers'));
  const triggers = collectTriggerIds(foods).flatMap((id) => triggerIndex.get(id) ?? []);
  if (triggers.length === 0) return <DetailText text="No triggers tagged" />;
  return triggers.map((trigger) => <TriggerTag key={trigger.id} trigger={trigger} />);
}

function SymptomDetails({
  symptom,
  isExcluded,
}: {
  symptom: Symptom;
  isExcluded: boolean;
}): ReactNode {
  const { severity, durationMin, photoIds } = symptom;
  const durationText = durationMin === null ? '' : ` · ${formatDuration(durationMin)}`;
  return (
    <>
      <SeverityDots severity={severity} color={isExcluded ? 'textMuted' : 'rose'} />
      <DetailText text={getSeverityLabel(severity) + durationText} />
      {photoIds.length > 0 && (
        <Tag tone="slate" glyph={Image} label={formatCount(photoIds.length, 'photo')} />
      )}
      {isExcluded && <Tag tone="slate" label="Possibly other cause" />}
    </>
  );
}

function BottleDetails({ bottle }: { bottle: BottleFeed }): ReactNode {
  const batch = useRecord('milkBatches', bottle.batchId);
  const now = useNow();
  return (
    <DetailText
      text={batch ? `Pumped ${formatInlineDayAndTime(batch.expressedAt, now)}` : 'Unknown source'}
    />
  );
}

function describeFactorDates({ startDate, endDate }: OtherFactor): string {
  if (endDate === null) return `Since ${formatShortDate(startDate)}, still going`;
  if (endDate === startDate) return 'Just that day';
  return `${formatShortDate(startDate)} to ${formatShortDate(endDate)}`;
}

interface EntryDetailsProps {
  entry: Entry;
  /** The entry is a symptom on a day that an other factor covers. */
  isExcluded: boolean;
}

export function EntryDetails({
  entry: { collection, record },
  isExcluded,
}: EntryDetailsProps): ReactNode {
  switch (collection) {
    case 'meals':
      return <FoodDetails foods={record.foods} />;
    case 'symptoms':
      return <SymptomDetails symptom={record} isExcluded={isExcluded} />;
    case 'nursingFeeds':
      return <DetailText text={formatNursingSummary(record)} />;
    case 'milkBatches':
      return <DetailText text={record.discardedAt ? 'Discarded' : 'Added to your stash'} />;
    case 'bottleFeeds':
      return <BottleDetails bottle={record} />;
    case 'solidFeeds':
      return (
        <>
          <DetailText text={record.amount ? `Solids · ${record.amount}` : 'Solids'} />
          {collectTriggerIds(record.foods).length > 0 && <FoodDetails foods={record.foods} />}
        </>
      );
    case 'otherFactors':
      return <DetailText text={describeFactorDates(record)} />;
  }
}
