import Activity from 'lucide-react-native/icons/activity';
import Carrot from 'lucide-react-native/icons/carrot';
import Droplets from 'lucide-react-native/icons/droplets';
import Heart from 'lucide-react-native/icons/heart';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Utensils from 'lucide-react-native/icons/utensils';

import type { EntryCollection } from '@/domain/entries';
import type { Tone } from '@/domain/records';
import { BabyBottle } from '@/shared/icons/glyphs';
import type { Glyph } from '@/shared/icons/types';

interface EntryType {
  label: string;
  glyph: Glyph;
  tone: Tone;
  /** The editor's route. It edits an existing entry when given an `id` parameter. */
  editorPath: string;
}

export const ENTRY_TYPES: Record<EntryCollection, EntryType> = {
  meals: { label: 'Meal', glyph: Utensils, tone: 'green', editorPath: '/meal' },
  symptoms: { label: 'Symptom', glyph: Activity, tone: 'rose', editorPath: '/symptom' },
  nursingFeeds: { label: 'Nurse', glyph: Heart, tone: 'lilac', editorPath: '/nursing' },
  milkBatches: { label: 'Pump', glyph: Droplets, tone: 'blue', editorPath: '/pump' },
  bottleFeeds: { label: 'Bottle', glyph: BabyBottle, tone: 'teal', editorPath: '/bottle' },
  solidFeeds: { label: 'Solids', glyph: Carrot, tone: 'amber', editorPath: '/solids' },
  otherFactors: { label: 'Other factor', glyph: Thermometer, tone: 'slate', editorPath: '/factor' },
};
