import type { Diary } from '@/domain/diary';
import type { Baby } from '@/domain/records';
import type { Insights, TriggerStat } from '@/domain/signals';

/** One baby's insights, with the inputs from which they were computed. */
export interface Analysis {
  diary: Diary;
  baby: Baby;
  /** Null for all symptoms. */
  symptomType: string | null;
  insights: Insights;
}

export interface TriggerReport extends Analysis {
  stat: TriggerStat;
}
