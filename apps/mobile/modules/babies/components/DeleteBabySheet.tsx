import type { ReactNode } from 'react';

import { useDiary } from '@/data';
import { buildBabyDeletionChanges, buildBabyEntryDeletions } from '@/domain/babyChanges';
import type { Change } from '@/domain/changes';
import type { Baby } from '@/domain/records';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { formatEntryCount } from '@/shared/diary/entryText';

interface DeleteBabySheetProps {
  baby: Baby;
  onConfirm: (changes: Change[]) => void;
  onCancel: () => void;
}

export function DeleteBabySheet({ baby, onConfirm, onCancel }: DeleteBabySheetProps): ReactNode {
  const diary = useDiary();
  const entryCount = buildBabyEntryDeletions(diary, baby.id).length;
  const sentences = [
    entryCount > 0 &&
      `Their feeds, symptoms and photos (${formatEntryCount(entryCount)}) will be erased from your account and every phone.`,
    'Your meals and milk stash stay.',
    diary.babies.length === 1 && 'You’ll need to add a baby to keep logging.',
  ];
  return (
    <ConfirmSheet
      title={`Delete ${baby.name}’s diary?`}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel="Delete"
      cancelLabel="Keep it"
      onConfirm={() => onConfirm(buildBabyDeletionChanges(diary, baby.id))}
      onCancel={onCancel}
    />
  );
}
