import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { addKeywords, findTriggerByName } from '@/domain/customTriggers';
import { TRIGGER_NAME_MAX_LENGTH } from '@/domain/limits';
import {
  CUSTOM_TRIGGER_ICONS,
  TONES,
  type CustomTrigger,
  type CustomTriggerIcon,
  type Tone,
} from '@/domain/records';
import { buildTextSchema } from '@/shared/forms/schemas';

export interface TriggerFormValues {
  name: string;
  icon: CustomTriggerIcon;
  tone: Tone;
  keywords: string[];
  /** Text in the keyword field that is not a chip yet. Saving adds it to `keywords`. */
  keywordText: string;
  /** The back-tag groups whose selection the user changed from its default. */
  toggledGroupKeys: string[];
}

export type TriggerFields = Pick<CustomTrigger, 'name' | 'icon' | 'tone' | 'keywords'>;

export type TriggerForm = UseFormReturn<TriggerFormValues, unknown, TriggerFields>;

export function buildTriggerSchema(
  customTriggers: readonly CustomTrigger[],
  editedTriggerId: string | undefined,
): z.ZodType<TriggerFields, TriggerFormValues> {
  return z
    .object({
      name: buildTextSchema(TRIGGER_NAME_MAX_LENGTH, 'Give this trigger a name.').refine(
        (name) => !findTriggerByName(name, customTriggers, editedTriggerId),
        'Another trigger has this name.',
      ),
      icon: z.enum(CUSTOM_TRIGGER_ICONS),
      tone: z.enum(TONES),
      keywords: z.array(z.string()),
      keywordText: z.string(),
      toggledGroupKeys: z.array(z.string()),
    })
    .transform(({ name, icon, tone, keywords, keywordText }, context) => {
      const addition = addKeywords(keywords, keywordText);
      if (addition.error) {
        context.addIssue({
          code: 'custom',
          path: ['keywordText'],
          message: addition.error.message,
        });
      }
      return { name, icon, tone, keywords: addition.keywords };
    });
}

export function getTriggerFormValues(trigger: TriggerFields | undefined): TriggerFormValues {
  return {
    name: trigger?.name ?? '',
    icon: trigger?.icon ?? 'sprout',
    tone: trigger?.tone ?? 'amber',
    keywords: trigger?.keywords ?? [],
    keywordText: '',
    toggledGroupKeys: [],
  };
}
