import MessageCircle from 'lucide-react-native/icons/message-circle';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';

import { SettingsRow } from './SettingsRow';

interface HelpSectionProps {
  onLockedSupportPress?: () => void;
}

export function HelpSection({ onLockedSupportPress }: HelpSectionProps): ReactNode {
  return (
    <Section title="Help">
      <RowGroup>
        <SettingsRow
          glyph={MessageCircle}
          tone="lilac"
          title="Priority support"
          path="/support"
          onLockedPress={onLockedSupportPress}
        />
        <SettingsRow
          glyph={Stethoscope}
          tone="green"
          title="Medical disclaimer"
          path="/disclaimer"
        />
      </RowGroup>
    </Section>
  );
}
