import FileText from 'lucide-react-native/icons/file-text';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';

import { useCollection } from '@/data';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { formatList } from '@/shared/format/quantities';

import { RECORD_TYPES } from '../recordTypes';
import { SettingsRow } from './SettingsRow';

interface DiarySectionProps {
  onLockedExportPress?: () => void;
}

export function DiarySection({ onLockedExportPress }: DiarySectionProps): ReactNode {
  const babyNames = useCollection('babies').map((baby) => baby.name);
  const triggerCount = useCollection('triggers').length;
  const favoriteCount = useCollection('favorites').length;
  return (
    <Section title="Your diary">
      <RowGroup>
        <SettingsRow
          {...RECORD_TYPES.babies}
          title="Babies"
          subtitle={formatList(babyNames)}
          path="/babies"
        />
        <SettingsRow
          {...RECORD_TYPES.triggers}
          title="Custom triggers"
          subtitle={triggerCount > 0 ? `${triggerCount} of your own` : 'Track a food you suspect'}
          path="/triggers"
        />
        <SettingsRow
          {...RECORD_TYPES.favorites}
          title="Favorites"
          subtitle={favoriteCount > 0 ? `${favoriteCount} saved` : 'Meals you log in one tap'}
          path="/favorites"
        />
        <SettingsRow
          glyph={Snowflake}
          tone="blue"
          title="Milk stash"
          subtitle="What’s in each bag"
          path="/milk-stash"
        />
        <SettingsRow
          {...RECORD_TYPES.badges}
          title="Badges"
          subtitle="Your milestones"
          path="/badges"
        />
        <SettingsRow
          glyph={FileText}
          tone="green"
          title="Export"
          subtitle="PDF or CSV for your provider"
          path="/export"
          onLockedPress={onLockedExportPress}
        />
      </RowGroup>
    </Section>
  );
}
