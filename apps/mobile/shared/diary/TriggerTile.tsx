import type { ReactNode } from 'react';

import type { Trigger } from '@/domain/triggers';

import { IconTile } from '../components/IconTile';
import { TRIGGER_GLYPHS } from './triggerGlyphs';

interface TriggerTileProps {
  trigger: Pick<Trigger, 'icon' | 'tone'>;
  size?: number;
}

export function TriggerTile({ trigger, size }: TriggerTileProps): ReactNode {
  return <IconTile glyph={TRIGGER_GLYPHS[trigger.icon]} tone={trigger.tone} size={size} />;
}
