import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { BadgeCelebration } from '@/modules/badges';
import { ENTRY_TYPES } from '@/shared/diary/entryTypes';

const EDITOR_PATHS = [
  ...Object.values(ENTRY_TYPES).map(({ editorPath }) => editorPath),
  '/trigger',
  '/favorite',
  '/baby',
];

// Editors are cards that slide up, not native modals: iOS draws a modal above the toast.
export function AppNavigator(): ReactNode {
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: EDITOR_PATHS.includes(`/${route.name}`) ? 'slide_from_bottom' : 'default',
          animationDuration: 250,
        })}
      />
      <BadgeCelebration />
    </>
  );
}
