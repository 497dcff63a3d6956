/** An ISO 8601 instant as `Date.toISOString` writes it, so string order equals time order. */
export type Timestamp = string;

/** A calendar date, `YYYY-MM-DD`, with no time zone. */
export type CalendarDate = string;

export const FEEDING_MODES = ['nursing', 'pumping', 'both'] as const;
export type FeedingMode = (typeof FEEDING_MODES)[number];

export interface FeedingModePeriod {
  startDate: CalendarDate;
  mode: FeedingMode;
}

export interface Baby {
  id: string;
  name: string;
  birthDate: CalendarDate;
  /** Ascending by `startDate`. The first period starts at `birthDate`. */
  feedingModePeriods: FeedingModePeriod[];
}

export const TONES = ['amber', 'rose', 'lilac', 'blue', 'teal', 'green', 'slate'] as const;
export type Tone = (typeof TONES)[number];

export const CUSTOM_TRIGGER_ICONS = [
  'sprout',
  'coffee',
  'citrus',
  'cherry',
  'beef',
  'drumstick',
  'cookie',
  'leaf',
  'soup',
  'bean',
  'apple',
  'carrot',
  'flame',
  'pill',
] as const;
export type CustomTriggerIcon = (typeof CUSTOM_TRIGGER_ICONS)[number];

export interface CustomTrigger {
  id: string;
  name: string;
  keywords: string[];
  icon: CustomTriggerIcon;
  tone: Tone;
  createdAt: Timestamp;
  isArchived: boolean;
  /** The user chose this trigger as one of those that stay usable on the free plan. */
  isPinned: boolean;
}

export interface FoodItem {
  name: string;
  /** Empty when no brand was entered. */
  brand: string;
  triggerIds: string[];
}

export interface Meal {
  id: string;
  name: string;
  eatenAt: Timestamp;
  favoriteId: string | null;
  foods: FoodItem[];
}

export interface Favorite {
  id: string;
  name: string;
  foods: FoodItem[];
}

export const NURSING_SIDES = ['left', 'right', 'both'] as const;
export type NursingSide = (typeof NURSING_SIDES)[number];

export interface NursingFeed {
  id: string;
  babyId: string;
  startedAt: Timestamp;
  side: NursingSide;
  minutes: number;
}

export interface MilkBatch {
  id: string;
  expressedAt: Timestamp;
  volumeMl: number;
  discardedAt: Timestamp | null;
  /** Volume of the bottles that were deleted with their baby; it does not return to the batch. */
  deletedBabiesVolumeMl: number;
}

export interface BottleFeed {
  id: string;
  babyId: string;
  /** Null, or the id of a deleted batch, means "unknown source". */
  batchId: string | null;
  fedAt: Timestamp;
  volumeMl: number;
}

export interface SolidFeed {
  id: string;
  babyId: string;
  fedAt: Timestamp;
  amount: string;
  foods: FoodItem[];
}

export const BUILT_IN_SYMPTOM_TYPES = [
  'fussiness',
  'gas',
  'rash',
  'mucus_in_stool',
  'blood_in_stool',
  'vomiting',
  'congestion',
] as const;
export type BuiltInSymptomType = (typeof BUILT_IN_SYMPTOM_TYPES)[number];

export interface Symptom {
  id: string;
  babyId: string;
  /** A `BuiltInSymptomType`, or the user's own label. */
  type: string;
  /** Integer from 1 to 5. */
  severity: number;
  startedAt: Timestamp;
  durationMin: number | null;
  note: string;
  photoIds: string[];
}

export const OTHER_FACTOR_TYPES = [
  'vaccine',
  'teething',
  'illness',
  'developmental_leap',
  'medication',
  'other',
] as const;
export type OtherFactorType = (typeof OTHER_FACTOR_TYPES)[number];

export interface OtherFactor {
  id: string;
  babyId: string;
  type: OtherFactorType;
  startDate: CalendarDate;
  /** Inclusive. Null while the factor is ongoing. */
  endDate: CalendarDate | null;
  note: string;
}

export const BADGE_CODES = [
  'first_log',
  'streak_7_days',
  'streak_30_days',
  'meals_50',
  'first_export',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export interface Badge {
  id: string;
  code: BadgeCode;
  earnedAt: Timestamp;
}

export interface RecordByCollection {
  babies: Baby;
  triggers: CustomTrigger;
  favorites: Favorite;
  meals: Meal;
  milkBatches: MilkBatch;
  nursingFeeds: NursingFeed;
  bottleFeeds: BottleFeed;
  solidFeeds: SolidFeed;
  symptoms: Symptom;
  otherFactors: OtherFactor;
  badges: Badge;
}

export type Collection = keyof RecordByCollection;
export type DiaryRecord = RecordByCollection[Collection];
