import type { ReactNode } from 'react';

import { useAppData, usePreferences, type Preferences } from '@/data';
import { VOLUME_UNITS } from '@/domain/volume';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { WRITE_FAILED_MESSAGE } from '@/shared/format/errors';
import { showToast } from '@/shared/toast/showToast';

import { SegmentedControl } from './SegmentedControl';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Night' },
] as const;

const VOLUME_UNIT_OPTIONS = VOLUME_UNITS.map((unit) => ({ value: unit, label: unit }));

export function PreferencesSection(): ReactNode {
  const { preferences } = useAppData();
  const { theme, volumeUnit } = usePreferences();
  const updatePreferences = (update: Partial<Preferences>): void =>
    void preferences.update(update).catch(() => showToast(WRITE_FAILED_MESSAGE));
  return (
    <Section title="On this phone">
      <RowGroup>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(value) => updatePreferences({ theme: value })}
        />
        <SegmentedControl
          label="Milk amounts"
          options={VOLUME_UNIT_OPTIONS}
          value={volumeUnit}
          onChange={(value) => updatePreferences({ volumeUnit: value })}
        />
      </RowGroup>
    </Section>
  );
}
