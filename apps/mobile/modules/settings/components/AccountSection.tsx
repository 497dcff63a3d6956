import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { useAccount, useSyncSummary } from '@/data';
import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';

import { describeSync } from '../syncText';
import { ROW_ICON_SIZE_PX, SettingsRow } from './SettingsRow';

interface AccountSectionProps {
  onSignOut: () => void;
}

export function AccountSection({ onSignOut }: AccountSectionProps): ReactNode {
  const { hasPassword } = useAccount();
  const syncSummary = useSyncSummary();
  return (
    <Section title="Account">
      <RowGroup>
        <SettingsRow
          glyph={RefreshCw}
          tone={syncSummary.failedChanges.length > 0 ? 'rose' : 'teal'}
          title="Sync status"
          subtitle={describeSync(syncSummary).title}
          path="/sync-status"
        />
        <SettingsRow
          glyph={KeyRound}
          tone="amber"
          title={hasPassword ? 'Set a new password' : 'Set a password'}
          subtitle={hasPassword ? undefined : 'For now, you sign in by email link'}
          path="/password"
        />
        <ListRow
          title="Sign out"
          leading={<IconTile glyph={LogOut} tone="slate" size={ROW_ICON_SIZE_PX} />}
          onPress={onSignOut}
        />
        <ListRow
          title="Delete account"
          titleColor="rose"
          leading={<IconTile glyph={Trash2} tone="rose" size={ROW_ICON_SIZE_PX} />}
          onPress={() => router.navigate('/delete-account')}
        />
      </RowGroup>
    </Section>
  );
}
