import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';

import { ThemeScope, useColors, useThemeName } from '@/shared/theme/ThemeScope';

import { AppText } from './AppText';

interface SheetProps {
  title?: string;
  /** Called after a drag, a tap on the backdrop or Android's back button has closed the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const sheetRef = useRef<ActionSheetRef>(null);
  const themeName = useThemeName();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  // The library positions a sheet once, so a resized window (split screen) needs a new one.
  const { height: windowHeight } = useWindowDimensions();

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.show();
  }, [windowHeight]);

  return (
    <ActionSheet
      key={windowHeight}
      ref={sheetRef}
      gestureEnabled
      // No sheet has a text input, and this handler takes a closing iOS keyboard for an open one.
      keyboardHandlerEnabled={false}
      animated={!isMotionReduced}
      defaultOverlayOpacity={0.5}
      onClose={onClose}
      backdropProps={{ role: 'button', 'aria-label': 'Close sheet' }}
      containerStyle={{
        backgroundColor: colors.surface,
        borderTopLeftRadius: 32,
        borderTopRightRadius: 32,
      }}
      indicatorStyle={{ backgroundColor: colors.border, width: 44, marginTop: 10 }}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <ThemeScope themeName={themeName}>
          <View className="gap-4 px-4 pb-4 pt-3" onAccessibilityEscape={onClose}>
            {title ? (
              <AppText role="heading" variant="heading" className="text-center">
                {title}
              </AppText>
            ) : null}
            {children}
          </View>
        </ThemeScope>
      </ScrollView>
    </ActionSheet>
  );
}
