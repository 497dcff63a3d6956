import type { ReactNode } from 'react';

import type { Trigger } from '@/domain/triggers';
import { Tag } from '@/shared/components/Tag';

import { TRIGGER_GLYPHS } from './triggerGlyphs';

interface TriggerTagProps {
  trigger: Trigger;
}

export function TriggerTag({ trigger }: TriggerTagProps): ReactNode {
  return <Tag label={trigger.name} tone={trigger.tone} glyph={TRIGGER_GLYPHS[trigger.icon]} />;
}
