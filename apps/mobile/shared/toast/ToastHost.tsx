import { toast, useToaster } from '@backpackapp-io/react-native-toast';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/shared/components/AppText';
import { ThemeScope } from '@/shared/theme/ThemeScope';

import { useTabBarLayout } from '../hooks/useTabBarLayout';

/** Undo can appear under the finger, where the second half of a double tap would press it. */
const DOUBLE_TAP_INTERVAL_MS = 400;

// The library's own view wraps a toast in one button, which hides Undo from screen readers.
export function ToastHost(): ReactNode {
  const visibleToast = useToaster().toasts.find(({ visible }) => visible);
  const { clearance } = useTabBarLayout();
  const [touchableToastId, setTouchableToastId] = useState<string>();
  const toastId = visibleToast?.id;

  useEffect(() => {
    if (!toastId) return;
    const timeout = setTimeout(() => setTouchableToastId(toastId), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [toastId]);

  if (typeof visibleToast?.message !== 'string') return null;

  const handleUndo = (): void => {
    toast.remove(visibleToast.id);
    visibleToast.onPress?.(visibleToast);
  };

  return (
    <KeyboardStickyView
      style={{ position: 'absolute', left: 14, right: 14, bottom: clearance - 8 }}
    >
      <Animated.View key={visibleToast.id} entering={FadeInDown.duration(180)}>
        <ThemeScope themeName="dark">
          <View
            role="status"
            className="min-h-[52px] flex-row items-center rounded-field border border-primary bg-primarySoft pl-4"
          >
            <AppText variant="control" className="flex-1 py-2 pr-4">
              {visibleToast.message}
            </AppText>
            {visibleToast.onPress && (
              <Pressable
                role="button"
                onPress={handleUndo}
                className="justify-center self-stretch px-4 active:opacity-60"
              >
                <AppText variant="control" weight="bold" color="primary">
                  Undo
                </AppText>
              </Pressable>
            )}
          </View>
        </ThemeScope>
        {toastId !== touchableToastId && <View className="absolute inset-0" collapsable={false} />}
      </Animated.View>
    </KeyboardStickyView>
  );
}
