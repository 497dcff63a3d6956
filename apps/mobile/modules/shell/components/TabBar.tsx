import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { QuickAddSheet } from '@/modules/today';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { ScrollFade } from '@/shared/components/ScrollFade';
import { useTabBarLayout } from '@/shared/hooks/useTabBarLayout';
import type { Glyph } from '@/shared/icons/types';

interface Tab {
  routeName: string;
  label: string;
  glyph: Glyph;
}

const LEADING_TABS: Tab[] = [
  { routeName: 'index', label: 'Today', glyph: Sun },
  { routeName: 'insights', label: 'Insights', glyph: ChartNoAxesColumn },
];
const TRAILING_TABS: Tab[] = [
  { routeName: 'history', label: 'History', glyph: History },
  { routeName: 'settings', label: 'Settings', glyph: Settings },
];

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactNode {
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      {/* Android loses the radius of a flattened view that later gets a background. */}
      <View
        collapsable={false}
        className={twMerge(
          'h-8 w-[52px] items-center justify-center rounded-[14px]',
          isSelected ? 'bg-primarySoft' : 'bg-transparent',
        )}
      >
        <Icon glyph={tab.glyph} color={color} size={22} />
      </View>
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.1}>
        {tab.label}
      </AppText>
    </Pressable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { height, bottom, clearance } = useTabBarLayout();
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);

  const renderTab = (tab: Tab): ReactNode => (
    <TabButton
      key={tab.routeName}
      tab={tab}
      isSelected={state.routes[state.index]?.name === tab.routeName}
      onPress={() => navigation.navigate(tab.routeName)}
    />
  );

  return (
    <>
      <ScrollFade height={clearance} bottom={0} />
      <View
        role="tablist"
        className="absolute left-3.5 right-3.5 flex-row rounded-card border border-border bg-background px-1"
        style={{ height, bottom }}
      >
        {LEADING_TABS.map(renderTab)}
        <Pressable
          role="button"
          aria-label="Add an entry"
          onPress={() => setIsQuickAddOpen(true)}
          className="-mt-4 h-[68px] w-[68px] rounded-full bg-background p-1.5 active:opacity-80"
        >
          <View className="flex-1 items-center justify-center rounded-full bg-accent">
            <Icon glyph={Plus} color="onAccent" size={28} />
          </View>
        </Pressable>
        {TRAILING_TABS.map(renderTab)}
      </View>
      {isQuickAddOpen && <QuickAddSheet onClose={() => setIsQuickAddOpen(false)} />}
    </>
  );
}
