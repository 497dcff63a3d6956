import type { ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import type { Glyph } from '@/shared/icons/types';

interface PickerButtonProps {
  label: string;
  glyph: Glyph;
  text: string;
  isPlaceholder?: boolean;
  onPress: () => void;
}

/** Looks like a text input, and opens a picker. */
export function PickerButton({
  label,
  glyph,
  text,
  isPlaceholder,
  onPress,
}: PickerButtonProps): ReactNode {
  const handlePress = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={handlePress}
      className="min-h-[52px] grow flex-row items-center gap-2.5 rounded-field bg-muted px-4 py-2 active:opacity-60"
    >
      <Icon glyph={glyph} color="textMuted" size={18} />
      <AppText color={isPlaceholder ? 'textMuted' : 'text'} className="shrink">
        {text}
      </AppText>
    </Pressable>
  );
}
