import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { CUSTOM_TRIGGER_ICONS, TONES, type Tone } from '@/domain/records';
import { Icon } from '@/shared/components/Icon';
import { Section } from '@/shared/components/Section';
import { TRIGGER_GLYPHS } from '@/shared/diary/triggerGlyphs';
import { getSoftColorName } from '@/shared/theme/palettes';
import { useColors } from '@/shared/theme/ThemeScope';

import type { TriggerForm } from '../triggerSchema';

interface AppearanceOptionProps {
  label: string;
  /** Undefined for a neutral tile. */
  tone: Tone | undefined;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** One of seven columns. The padding belongs to the target, so that it stays wide enough to tap. */
function AppearanceOption({
  label,
  tone,
  isSelected,
  onPress,
  children,
}: AppearanceOptionProps): ReactNode {
  const colors = useColors();
  const backgroundColor = colors[tone ? getSoftColorName(tone) : 'muted'];
  const borderColor = isSelected && tone ? colors[tone] : backgroundColor;
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="w-[14.28%] min-w-11 p-1 active:opacity-60"
    >
      <View
        className="h-11 items-center justify-center rounded-[14px] border-2"
        style={{ backgroundColor, borderColor }}
      >
        {children}
      </View>
    </Pressable>
  );
}

interface AppearanceFieldProps {
  form: TriggerForm;
}

const OPTION_GRID_CLASS_NAME = '-mx-1 flex-row flex-wrap max-[339px]:-mx-3';

export function AppearanceField({ form: { control } }: AppearanceFieldProps): ReactNode {
  const colors = useColors();
  const { field: iconField } = useController({ control, name: 'icon' });
  const { field: toneField } = useController({ control, name: 'tone' });
  return (
    <Section title="Look">
      <View className="-my-1">
        <View role="radiogroup" aria-label="Icon" className={OPTION_GRID_CLASS_NAME}>
          {CUSTOM_TRIGGER_ICONS.map((icon) => {
            const tone = icon === iconField.value ? toneField.value : undefined;
            return (
              <AppearanceOption
                key={icon}
                label={`${icon} icon`}
                tone={tone}
                isSelected={icon === iconField.value}
                onPress={() => iconField.onChange(icon)}
              >
                <Icon glyph={TRIGGER_GLYPHS[icon]} color={tone ?? 'textMuted'} />
              </AppearanceOption>
            );
          })}
        </View>
        <View role="radiogroup" aria-label="Color" className={OPTION_GRID_CLASS_NAME}>
          {TONES.map((tone) => (
            <AppearanceOption
              key={tone}
              label={`${tone} color`}
              tone={tone}
              isSelected={tone === toneField.value}
              onPress={() => toneField.onChange(tone)}
            >
              <View className="h-4 w-4 rounded-full" style={{ backgroundColor: colors[tone] }} />
            </AppearanceOption>
          ))}
        </View>
      </View>
    </Section>
  );
}
