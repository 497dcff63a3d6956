import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';

import { addDays } from '@/domain/calendar';
import type { CalendarDate } from '@/domain/records';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { MascotCard } from '@/shared/components/MascotCard';
import { Section } from '@/shared/components/Section';

import { DayEntries } from './DayEntries';

interface TimelineProps {
  today: CalendarDate;
}

export function Timeline({ today }: TimelineProps): ReactNode {
  const [isYesterdayVisible, setIsYesterdayVisible] = useState(false);
  return (
    <>
      <Section title="Timeline">
        <DayEntries
          date={today}
          emptyState={
            <MascotCard
              pose="asleep"
              title="Nothing logged yet today"
              message="Start with what you ate last. It takes a few taps."
            />
          }
        />
      </Section>
      {isYesterdayVisible ? (
        <Section title="Yesterday">
          <DayEntries
            date={addDays(today, -1)}
            emptyState={<AppText color="textMuted">No entries from yesterday.</AppText>}
          />
        </Section>
      ) : (
        <Button
          label="Show yesterday"
          variant="text"
          size="small"
          glyph={ChevronDown}
          onPress={() => setIsYesterdayVisible(true)}
        />
      )}
    </>
  );
}
