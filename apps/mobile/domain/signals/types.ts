import type { DateRange } from '../calendar';
import type { BottleFeed, CalendarDate, Meal, MilkBatch, SolidFeed, Symptom } from '../records';
import type { Trigger } from '../triggers';

/** One intake of a trigger by the baby, with the records through which it arrived. */
export type Exposure =
  | { source: 'nursing'; exposedAtMs: number; meal: Meal }
  | {
      source: 'bottle';
      exposedAtMs: number;
      /** The last meal with the trigger in the batch's transfer window. */
      meal: Meal;
      batch: MilkBatch;
      bottle: BottleFeed;
    }
  | { source: 'solids'; exposedAtMs: number; solidFeed: SolidFeed };

export type ExposureSource = Exposure['source'];

/** Hours after an exposure or a reference time. The start is always inclusive. */
export interface LagInterval {
  startHours: number;
  endHours: number;
  isEndInclusive: boolean;
}

/** One of the two compared shares: `symptomDayCount` of `dayCount` days. */
export interface DayShare {
  symptomDayCount: number;
  dayCount: number;
}

export type Signal = 'insufficient' | 'low' | 'moderate' | 'high';
export type Evidence = 'no_baseline' | 'strong' | 'suggestive' | 'weak';

export type NoBaselineReason =
  /** The trigger is in nearly every logged day. */
  | 'exposed_most_days'
  /** The diary has too few logged days of either kind. */
  | 'few_logged_days'
  /** Other factors cover the days that could be compared. */
  | 'other_factors'
  /** There are enough non-exposure days, but their lag intervals have not ended yet. */
  | 'pending_days';

export type UnreachedMealsReason =
  | 'before_birth'
  /** The baby is not nursed, and no bottle names a batch. */
  | 'no_batch_bottles'
  /** Bottles name a batch, but no meal was logged in any batch's transfer window. */
  | 'no_meals_before_pumping';

/** A linked symptom and the most recent exposure whose reaction window contains it. */
export interface Episode {
  symptom: Symptom;
  exposure: Exposure;
  reactionHours: number;
}

export interface TriggerStat {
  trigger: Trigger;
  exposureCount: number;
  exposureCountBySource: Record<ExposureSource, number>;
  /** Exposures still needed for a signal level; 0 unless `signal` is insufficient. */
  missingExposureCount: number;
  /** One for each linked symptom, newest first. */
  episodes: Episode[];
  exposureShare: DayShare;
  nonExposureShare: DayShare;
  lagInterval: LagInterval;
  relativeRate: number;
  /** When false, show the two shares and no "×" figure. */
  isRateDisplayable: boolean;
  adjustedPValue: number;
  signal: Signal;
  /** Shown beside every signal except insufficient. */
  evidence: Evidence;
  /** Null unless `evidence` is no_baseline. */
  noBaselineReason: NoBaselineReason | null;
  isFeatured: boolean;
  /** Triggers with a moderate or high signal that share most of this one's exposure days. */
  confoundingTriggers: Trigger[];
}

export interface SymptomTypeCount {
  type: string;
  count: number;
}

export interface Insights {
  period: DateRange;
  /** Every trigger with an exposure in `period`, in display order. */
  stats: TriggerStat[];
  loggedDayCount: number;
  /** Days of `period` that an other factor covers. */
  excludedDayCount: number;
  /** Symptoms on those days, of the filtered type if there is one. */
  excludedSymptomCount: number;
  unknownSourceBottleCount: number;
  /** Set when meals were logged in `period` and none of them reached the baby. */
  unreachedMealsReason: UnreachedMealsReason | null;
  /** The symptom-type filter's options, most frequent first. The filter does not change them. */
  symptomTypeCounts: SymptomTypeCount[];
}

export interface WeeklySeverity {
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** Null for a week without linked symptoms: a gap in the trend. */
  meanSeverity: number | null;
}

export interface EpisodeSummary {
  medianReactionHours: number | null;
  /** Most frequent first. */
  symptomTypeCounts: SymptomTypeCount[];
  /** Oldest first. The first block is shorter, since the period is not a whole number of weeks. */
  weeklySeverities: WeeklySeverity[];
}
