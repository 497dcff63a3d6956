import type { ReactNode } from 'react';

import { useDiary } from '@/data';
import { getEntries } from '@/domain/entries';
import type { CalendarDate } from '@/domain/records';
import { EntryRow } from '@/modules/timeline';
import { DividedList } from '@/shared/components/DividedList';

interface DayEntriesProps {
  date: CalendarDate;
  emptyState: ReactNode;
}

export function DayEntries({ date, emptyState }: DayEntriesProps): ReactNode {
  const entries = getEntries(useDiary(), { startDate: date, endDate: date });
  if (entries.length === 0) return emptyState;
  return (
    <DividedList>
      {entries.map((entry) => (
        <EntryRow key={entry.record.id} entry={entry} />
      ))}
    </DividedList>
  );
}
