import Constants from 'expo-constants';
import { router } from 'expo-router';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useState, type ReactNode } from 'react';

import { useAccount } from '@/data';
import { SignOutSheet } from '@/modules/auth';
import { SubscriptionCard, UpgradeSheet, usePlan } from '@/modules/subscription';
import { SyncNotice } from '@/modules/sync';
import { AppText } from '@/shared/components/AppText';
import { Notice } from '@/shared/components/Notice';
import { TabPage } from '@/shared/components/TabPage';

import { AccountSection } from './AccountSection';
import { DiarySection } from './DiarySection';
import { HelpSection } from './HelpSection';
import { PreferencesSection } from './PreferencesSection';

export function SettingsScreen(): ReactNode {
  const { email, isEmailConfirmed } = useAccount();
  const isFree = usePlan() === 'free';
  const [sheetName, setSheetName] = useState<'export' | 'support' | 'signOut' | null>(null);
  const closeSheet = (): void => setSheetName(null);
  return (
    <>
      <TabPage title="Settings" overline={email}>
        <SubscriptionCard />
        {!isEmailConfirmed && (
          <Notice
            tone="amber"
            glyph={MailWarning}
            title="Email not confirmed"
            message="Open the link we sent, or tap to fix the address or resend."
            onPress={() => router.navigate('/email')}
          />
        )}
        <SyncNotice />
        <DiarySection onLockedExportPress={isFree ? () => setSheetName('export') : undefined} />
        <PreferencesSection />
        <HelpSection onLockedSupportPress={isFree ? () => setSheetName('support') : undefined} />
        <AccountSection onSignOut={() => setSheetName('signOut')} />
        <AppText variant="secondary" className="text-center">
          Milktrail {Constants.expoConfig?.version}
        </AppText>
      </TabPage>
      {sheetName === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {(sheetName === 'export' || sheetName === 'support') && (
        <UpgradeSheet feature={sheetName} onClose={closeSheet} />
      )}
    </>
  );
}
