import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { MascotPose } from './Mascot';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'primary' | 'destructive';
  pose?: MascotPose;
  isLoading?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  confirmVariant = 'destructive',
  pose = 'worried',
  isLoading,
  error,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet onClose={onCancel}>
      <EmptyState size="small" pose={pose} title={title} message={message} />
      {error ? <ErrorNotice message={error} /> : null}
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </View>
    </Sheet>
  );
}
