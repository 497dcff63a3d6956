import { MS_PER_MINUTE } from '@/domain/calendar';
import type { Timestamp } from '@/domain/records';

/** "1 exposure", "3 exposures" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "dairy", "dairy and soy", "dairy, soy and egg" */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "25 min", "2 h", "1 h 30 min" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "Just now", "20 min ago", "8 h ago", "3 days ago" */
export function formatTimeAgo(timestamp: Timestamp, now: Date): string {
  const minutes = Math.floor((now.getTime() - Date.parse(timestamp)) / MS_PER_MINUTE);
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? `${hours} h ago` : `${formatCount(Math.floor(hours / 24), 'day')} ago`;
}
