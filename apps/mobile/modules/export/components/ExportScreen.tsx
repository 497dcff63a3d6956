import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { ANALYSIS_PERIOD_DAYS } from '@/domain/signals';
import { BabyField } from '@/modules/babies';
import { UpgradeSheet, usePlan } from '@/modules/subscription';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { MascotCard } from '@/shared/components/MascotCard';
import { ErrorNotice } from '@/shared/components/Notice';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { StackPage } from '@/shared/components/StackPage';
import { formatEntryCount } from '@/shared/diary/entryText';

import { useExport } from '../hooks/useExport';
import { RangeField } from './RangeField';

const FORMAT_OPTIONS = [
  {
    value: 'pdf',
    title: 'PDF report',
    subtitle: 'A one-page summary, then the diary',
    glyph: FileText,
    tone: 'blue',
  },
  {
    value: 'csv',
    title: 'CSV spreadsheet',
    subtitle: 'One row for each entry or food',
    glyph: FileSpreadsheet,
    tone: 'teal',
  },
] as const;

export function ExportScreen(): ReactNode {
  const {
    control,
    range,
    setRange,
    format,
    setFormat,
    entryCount,
    rangeError,
    share,
    isSharing,
    hasFailed,
  } = useExport();
  const plan = usePlan();
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false);

  const footer = (
    <>
      {hasFailed && (
        <ErrorNotice message="Couldn’t create the file. Check that your phone has free space, then try again." />
      )}
      <Button
        label={`Share ${format.toUpperCase()}`}
        glyph={Share}
        isLoading={isSharing}
        isDisabled={rangeError !== undefined}
        onPress={plan === 'free' ? () => setIsUpgradeOpen(true) : share}
      />
    </>
  );

  return (
    <StackPage title="Export" footer={footer}>
      <MascotCard
        pose="caring"
        title="For your next appointment"
        message="Share the diary with your baby’s care provider."
      />
      <BabyField control={control} name="babyId" />
      <RangeField range={range} onChange={setRange} error={rangeError} />
      <Section title="Format">
        <RowGroup>
          {FORMAT_OPTIONS.map(({ value, title, subtitle, glyph, tone }) => (
            <ListRow
              key={value}
              role="radio"
              title={title}
              subtitle={subtitle}
              isSelected={value === format}
              leading={<IconTile glyph={glyph} tone={tone} />}
              onPress={() => setFormat(value)}
            />
          ))}
        </RowGroup>
        <AppText variant="secondary">
          {formatEntryCount(entryCount)}. The file is made on your phone and includes your notes,
          but no photos.
          {format === 'pdf' &&
            ` Its signals cover the ${ANALYSIS_PERIOD_DAYS} days up to the end date.`}
        </AppText>
      </Section>
      {isUpgradeOpen && <UpgradeSheet feature="export" onClose={() => setIsUpgradeOpen(false)} />}
    </StackPage>
  );
}
