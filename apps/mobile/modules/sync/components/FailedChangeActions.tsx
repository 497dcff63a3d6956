import { useState, type ReactNode } from 'react';

import { useAppData, type FailedChange } from '@/data';
import { Button } from '@/shared/components/Button';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { WRITE_FAILED_MESSAGE } from '@/shared/format/errors';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { showToast } from '@/shared/toast/showToast';

interface FailedChangeActionsProps {
  failedChange: FailedChange;
  isDisabled?: boolean;
  /** Called after the refused version was discarded or moved to a new id. */
  onRemoved?: () => void;
}

/** Buttons for a wrapping row. */
export function FailedChangeActions({
  failedChange: { id, canSaveAsNew },
  isDisabled,
  onRemoved,
}: FailedChangeActionsProps): ReactNode {
  const { diary } = useAppData();
  const [isConfirming, setIsConfirming] = useState(false);

  const { run: resolveFailure } = useAsyncAction((write: () => Promise<void>) =>
    write().catch(() => showToast(WRITE_FAILED_MESSAGE)),
  );
  const retryChange = (): Promise<void> => diary.retryFailedChange(id);
  const saveAsNew = async (): Promise<void> => {
    await diary.saveFailedChangeAsNew(id);
    showToast('Saved as new');
    onRemoved?.();
  };
  const discardChange = async (): Promise<void> => {
    setIsConfirming(false);
    await diary.discardFailedChange(id);
    onRemoved?.();
  };

  return (
    <>
      <Button
        label={canSaveAsNew ? 'Save as new' : 'Retry'}
        variant="secondary"
        size="small"
        className="grow"
        isDisabled={isDisabled}
        onPress={() => void resolveFailure(canSaveAsNew ? saveAsNew : retryChange)}
      />
      <Button
        label="Discard"
        variant="secondary"
        size="small"
        className="grow"
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Discard this change?"
          message="It’s only on this phone, so this can’t be undone. If an earlier version synced, that one comes back."
          confirmLabel="Discard change"
          cancelLabel="Keep it"
          onConfirm={() => void resolveFailure(discardChange)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
