import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCollection } from '@/data';
import { AppText } from '@/shared/components/AppText';
import { MascotDisc } from '@/shared/components/Mascot';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

import { BADGE_TYPES } from '../badgeTypes';
import { useBadgeAwards } from '../hooks/useBadgeAwards';

const CELEBRATION_DURATION_MS = 3500;

/** Awards badges, and shows each new one for a moment. Touches pass through it. */
export function BadgeCelebration(): ReactNode {
  useBadgeAwards();
  const { top } = useSafeAreaInsets();
  const badges = useCollection('badges');
  const [shownCodes, setShownCodes] = useState(() => badges.map(({ code }) => code));
  // The celebration is deferred while the advice to contact a clinician is on screen.
  const isPaused = usePathname() === '/symptom-advice';
  const newCode = isPaused
    ? undefined
    : badges.find(({ code }) => !shownCodes.includes(code))?.code;

  useAnnouncement(newCode && `Badge earned: ${BADGE_TYPES[newCode].name}`);

  useEffect(() => {
    if (!newCode) return;
    const timeout = setTimeout(
      () => setShownCodes((codes) => [...codes, newCode]),
      CELEBRATION_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [newCode]);

  if (!newCode) return null;
  return (
    <Animated.View
      key={newCode}
      entering={FadeInUp}
      pointerEvents="none"
      style={{ position: 'absolute', top: top + 6, left: 14, right: 14 }}
    >
      <View className="flex-row items-center gap-3 rounded-card border border-primary bg-primarySoft p-2 pr-4">
        <MascotDisc pose="celebrating" size={48} />
        <AppText variant="section" color="primary" className="flex-1">
          Badge earned: {BADGE_TYPES[newCode].name}
        </AppText>
      </View>
    </Animated.View>
  );
}
