import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useCollection } from '@/data';
import { findTriggerByName } from '@/domain/customTriggers';
import { normalizeText } from '@/domain/text';
import { TRIGGER_PRESETS, type TriggerPreset } from '@/domain/triggerPresets';
import { Chip, ChipGroup } from '@/shared/components/Chip';
import { Section } from '@/shared/components/Section';
import { TRIGGER_GLYPHS } from '@/shared/diary/triggerGlyphs';

import type { TriggerForm } from '../triggerSchema';

interface PresetPickerProps {
  form: TriggerForm;
}

/** The presets that fit the typed name. Hidden once there are keywords, which one would replace. */
export function PresetPicker({ form }: PresetPickerProps): ReactNode {
  const customTriggers = useCollection('triggers');
  const [name, keywords] = useWatch({ control: form.control, name: ['name', 'keywords'] });
  if (keywords.length > 0) return null;

  const query = normalizeText(name);
  const presets = TRIGGER_PRESETS.filter(
    (preset) =>
      normalizeText(preset.name).includes(query) && !findTriggerByName(preset.name, customTriggers),
  );
  if (presets.length === 0) return null;

  const applyPreset = (preset: TriggerPreset): void => {
    Keyboard.dismiss();
    for (const fieldName of ['name', 'icon', 'tone', 'keywords'] as const) {
      form.setValue(fieldName, preset[fieldName], { shouldDirty: true, shouldValidate: true });
    }
  };

  return (
    <Section title="Common ones" description="Each comes with keywords that you can edit.">
      <ChipGroup>
        {presets.map((preset) => (
          <Chip
            key={preset.name}
            label={preset.name}
            glyph={TRIGGER_GLYPHS[preset.icon]}
            onPress={() => applyPreset(preset)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
