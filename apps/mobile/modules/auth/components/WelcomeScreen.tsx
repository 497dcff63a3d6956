import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSession, type SignOutReason } from '@/data';
import { TRIAL_LENGTH_DAYS } from '@/domain/plan';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { useColors, useThemeName } from '@/shared/theme/ThemeScope';

import { WelcomeHero } from './WelcomeHero';

const SIGN_OUT_NOTICES: Record<SignOutReason, { title: string; message: string }> = {
  sessionExpired: {
    title: 'Please sign in again',
    message: 'Your entries are still on this phone, and will sync once you do.',
  },
  accountDeleted: {
    title: 'Your account was deleted',
    message: 'Its diary and photos are gone from this phone.',
  },
};

const SIGN_UP_ACTION = { label: 'Create account', onPress: () => router.navigate('/sign-up') };
const SIGN_IN_ACTION = { label: 'Sign in', onPress: () => router.navigate('/sign-in') };

export function WelcomeScreen(): ReactNode {
  const { signOutReason } = useSession();
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const colors = useColors();
  // The night palette's primary is a light green, too bright for half a screen.
  const backgroundColor = useThemeName() === 'dark' ? colors.primarySoft : colors.primary;
  const [primaryAction, secondaryAction] =
    signOutReason === 'sessionExpired'
      ? [SIGN_IN_ACTION, SIGN_UP_ACTION]
      : [SIGN_UP_ACTION, SIGN_IN_ACTION];
  return (
    <ScrollView
      bounces={false}
      showsVerticalScrollIndicator={false}
      style={{ backgroundColor }}
      contentContainerStyle={{ flexGrow: 1, paddingTop: top, overflow: 'hidden' }}
    >
      {isFocused && <StatusBar style="light" />}
      <WelcomeHero />
      <View
        className="gap-4 rounded-t-panel bg-surface px-5 pt-6"
        style={{ paddingBottom: Math.max(bottom, 20) }}
      >
        <View className="gap-1.5">
          <AppText variant="label" color="primary">
            Milktrail
          </AppText>
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={1.2}
            style={{ letterSpacing: -0.6 }}
          >
            See how your meals and your baby’s days connect
          </AppText>
          {!signOutReason && (
            <AppText color="textMuted">
              Everything free for {TRIAL_LENGTH_DAYS} days. No card needed.
            </AppText>
          )}
        </View>
        {signOutReason && (
          <Notice role="alert" tone="blue" glyph={Info} {...SIGN_OUT_NOTICES[signOutReason]} />
        )}
        <View className="gap-2.5">
          <Button {...primaryAction} />
          <Button {...secondaryAction} variant="secondary" />
        </View>
      </View>
    </ScrollView>
  );
}
