import { toMinuteIndex } from '@/domain/calendar';
import type { Timestamp } from '@/domain/records';
import type { Trigger } from '@/domain/triggers';
import { getSymptomLabel } from '@/shared/diary/labels';
import { formatCount, formatDuration, formatList } from '@/shared/format/quantities';

const MINUTES_PER_DAY = 24 * 60;

/** `name` inside a sentence: "Tree nuts" loses its capital, "MSG" and "Vitamin D" keep theirs. */
export function formatInlineName(name: string): string {
  const suffix = name.slice(1);
  return suffix === suffix.toLowerCase() ? name.toLowerCase() : name;
}

/** "dairy and soy" */
export function formatTriggerNames(triggers: readonly Trigger[]): string {
  return formatList(triggers.map((trigger) => formatInlineName(trigger.name)));
}

/** "symptoms", or the filtered type: "rash". */
export function getSymptomNoun(symptomType: string | null): string {
  return symptomType === null ? 'symptoms' : formatInlineName(getSymptomLabel(symptomType));
}

/** "40 min" under an hour, then whole hours: "9 h". */
export function formatReactionTime(hours: number): string {
  return formatDuration(hours < 1 ? Math.round(hours * 60) : Math.round(hours) * 60);
}

/** "4 h 30 min later", "12 days 3 h later". It counts clock minutes, to match the times shown. */
export function formatTimeBetween(start: Timestamp, end: Timestamp): string {
  const minutes = Math.abs(toMinuteIndex(end) - toMinuteIndex(start));
  if (minutes === 0) return 'Right away';

  // A pump time edited on another phone can follow its bottle.
  const direction = end < start ? 'earlier' : 'later';
  if (minutes <= 3 * MINUTES_PER_DAY) return `${formatDuration(minutes)} ${direction}`;
  const days = formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day');
  const hours = Math.floor((minutes % MINUTES_PER_DAY) / 60);
  return hours === 0 ? `${days} ${direction}` : `${days} ${hours} h ${direction}`;
}
