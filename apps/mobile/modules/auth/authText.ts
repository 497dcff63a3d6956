import { LINK_LIFETIME_MINUTES } from '@/domain/limits';
import { formatCount } from '@/shared/format/quantities';

export function getSignOutMessage(unsyncedCount: number): string {
  if (unsyncedCount === 0) return 'Your diary will be here when you sign back in.';
  const subject = formatCount(unsyncedCount, 'entry hasn’t', 'entries haven’t');
  return `${subject} synced yet. What’s unsynced stays on this phone only, until you sign in here again.`;
}

export function formatLinkSentMessage(email: string): string {
  return `We sent a link to ${email}. Open it on this phone within ${LINK_LIFETIME_MINUTES} minutes.`;
}
