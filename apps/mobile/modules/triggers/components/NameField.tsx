import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useCollection } from '@/data';
import { findTriggerByName } from '@/domain/customTriggers';
import type { CustomTrigger } from '@/domain/records';
import type { BuiltInTrigger, Trigger } from '@/domain/triggers';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { TriggerTile } from '@/shared/diary/TriggerTile';
import { FieldError } from '@/shared/forms/FieldError';
import { TextBox } from '@/shared/forms/TextBox';

import type { DuplicateOffer } from '../hooks/useTriggerEditor';
import type { TriggerForm } from '../triggerSchema';

interface NameFieldProps {
  form: TriggerForm;
  triggerId: string;
  getDuplicateOffer: (existingTrigger: Trigger) => DuplicateOffer;
}

function describeDuplicate(trigger: BuiltInTrigger | CustomTrigger): string {
  if ('code' in trigger) return `${trigger.name} is already built in`;
  return `You already have ${trigger.name}${trigger.isArchived ? ' in your archive' : ''}`;
}

export function NameField({ form, triggerId, getDuplicateOffer }: NameFieldProps): ReactNode {
  const { control } = form;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'name' });
  const [icon, tone] = useWatch({ control, name: ['icon', 'tone'] });
  const existingTrigger = findTriggerByName(value, useCollection('triggers'), triggerId);
  const offer = existingTrigger && getDuplicateOffer(existingTrigger);

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <TriggerTile trigger={{ icon, tone }} size={56} />
        <View className="flex-1">
          <TextBox
            ref={ref}
            label="Trigger name"
            placeholder="Name, like Oats"
            returnKeyType="done"
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            isInvalid={fieldState.invalid}
          />
        </View>
      </View>
      {offer ? (
        <Notice
          role="alert"
          tone={fieldState.invalid ? 'rose' : 'amber'}
          glyph={Info}
          title={describeDuplicate(existingTrigger)}
          message="Use that one, or pick another name."
        >
          <Button label={offer.label} variant="secondary" size="small" onPress={offer.accept} />
        </Notice>
      ) : (
        <FieldError message={fieldState.error?.message} />
      )}
    </View>
  );
}
