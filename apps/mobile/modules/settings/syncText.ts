import { hasErrorCode, type SyncSummary } from '@/data';
import type { MascotPose } from '@/shared/components/Mascot';
import { formatEntryCount } from '@/shared/diary/entryText';
import { formatActionError } from '@/shared/format/errors';

interface SyncDescription {
  pose: MascotPose;
  title: string;
  message: string;
}

function getErrorMessage(error: Error): string {
  return hasErrorCode(error, 'unreachable')
    ? 'Milktrail can’t be reached right now. Keep logging: everything is saved on this phone and syncs by itself.'
    : formatActionError(error);
}

export function describeSync({ failedChanges, pendingCount, error }: SyncSummary): SyncDescription {
  if (failedChanges.length > 0) {
    const pendingText =
      pendingCount > 0 ? ` ${pendingCount} more will sync as soon as possible.` : '';
    return {
      pose: 'worried',
      title: `${formatEntryCount(failedChanges.length)} couldn’t sync`,
      message: `Nothing is lost. Choose what to do below.${pendingText}`,
    };
  }
  if (pendingCount > 0) {
    return {
      pose: error ? 'offline' : 'search',
      title: `${formatEntryCount(pendingCount)} waiting to sync`,
      message: error ? getErrorMessage(error) : 'Saved on this phone, and on the way.',
    };
  }
  if (error)
    return { pose: 'offline', title: 'Can’t sync right now', message: getErrorMessage(error) };
  return {
    pose: 'celebrating',
    title: 'Everything is synced',
    message: 'Sign in on another phone and your diary will be there.',
  };
}
