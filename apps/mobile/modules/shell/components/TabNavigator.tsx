import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useTimeZoneReload } from '../hooks/useTimeZoneReload';
import { TabBar } from './TabBar';

export function TabNavigator(): ReactNode {
  useTimeZoneReload();
  // freezeOnBlur keeps a save on Today from re-rendering the hidden tabs.
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
