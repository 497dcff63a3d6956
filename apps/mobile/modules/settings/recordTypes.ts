import Award from 'lucide-react-native/icons/award';
import Baby from 'lucide-react-native/icons/baby';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';

import type { Collection, Tone } from '@/domain/records';
import { ENTRY_TYPES } from '@/shared/diary/entryTypes';
import type { Glyph } from '@/shared/icons/types';

interface RecordType {
  label: string;
  glyph: Glyph;
  tone: Tone;
  editorPath?: string;
}

export const RECORD_TYPES: Record<Collection, RecordType> = {
  ...ENTRY_TYPES,
  babies: { label: 'Baby', glyph: Baby, tone: 'lilac', editorPath: '/baby' },
  triggers: { label: 'Custom trigger', glyph: Sprout, tone: 'teal', editorPath: '/trigger' },
  favorites: { label: 'Favorite', glyph: Star, tone: 'amber', editorPath: '/favorite' },
  badges: { label: 'Badge', glyph: Award, tone: 'rose' },
};
