import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileHeart from 'lucide-react-native/icons/file-heart';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sprout from 'lucide-react-native/icons/sprout';
import Utensils from 'lucide-react-native/icons/utensils';

import type { BadgeCode, Tone } from '@/domain/records';
import type { Glyph } from '@/shared/icons/types';

interface BadgeType {
  name: string;
  description: string;
  glyph: Glyph;
  tone: Tone;
}

export const BADGE_TYPES: Record<BadgeCode, BadgeType> = {
  first_log: {
    name: 'First log',
    description: 'Log your first entry',
    glyph: Sprout,
    tone: 'green',
  },
  streak_7_days: {
    name: '7-day streak',
    description: 'Log something 7 days in a row',
    glyph: CalendarCheck,
    tone: 'amber',
  },
  streak_30_days: {
    name: '30-day streak',
    description: 'Log something 30 days in a row',
    glyph: MoonStar,
    tone: 'lilac',
  },
  meals_50: { name: '50 meals', description: 'Log 50 meals', glyph: Utensils, tone: 'teal' },
  first_export: {
    name: 'First export',
    description: 'Export a report for your care provider',
    glyph: FileHeart,
    tone: 'blue',
  },
};
