import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { addDays } from '@/domain/calendar';
import type { CalendarDate } from '@/domain/records';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { MascotDisc } from '@/shared/components/Mascot';
import { Section } from '@/shared/components/Section';

import { DayEntries } from './DayEntries';

function EmptyToday(): ReactNode {
  return (
    <Card variant="filled" className="flex-row items-center gap-4">
      <MascotDisc pose="asleep" size={76} />
      <View className="flex-1 gap-0.5">
        <AppText variant="section">Nothing logged yet today</AppText>
        <AppText variant="secondary">Start with what you ate last. It takes a few taps.</AppText>
      </View>
    </Card>
  );
}

interface TimelineProps {
  today: CalendarDate;
}

export function Timeline({ today }: TimelineProps): ReactNode {
  const [isYesterdayVisible, setIsYesterdayVisible] = useState(false);
  return (
    <>
      <Section title="Timeline">
        <DayEntries date={today} emptyState={<EmptyToday />} />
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
