import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { AppText } from './AppText';

interface TabPageProps {
  title: string;
  overline: string;
  /** A control beside the title. */
  accessory?: ReactNode;
  /** False when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function TabPage({
  title,
  overline,
  accessory,
  isScrollable = true,
  children,
}: TabPageProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
        <View className="flex-1">
          <AppText variant="secondary" numberOfLines={2}>
            {overline}
          </AppText>
          <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
        </View>
        {accessory}
      </View>
      <View className="flex-1 overflow-hidden rounded-t-panel bg-surface">
        {isScrollable ? (
          <ScrollView
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: clearance }}
          >
            <View className="grow gap-4 px-4 pt-4">{children}</View>
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </View>
  );
}
