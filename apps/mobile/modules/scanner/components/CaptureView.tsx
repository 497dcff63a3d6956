import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Linking } from 'react-native';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackPage } from '@/shared/components/StackPage';

import type { LabelReading } from '../hooks/useLabelReading';
import { ReadingErrorNotice } from './ReadingErrorNotice';
import { Viewfinder } from './Viewfinder';

const NO_CAMERA_TEXTS = {
  denied: {
    title: 'Camera access is off',
    message: 'Choose a photo of the label, or allow the camera for Milktrail in Settings.',
  },
  failed: {
    title: 'The camera didn’t start',
    message: 'You can still choose a photo of the label.',
  },
};

interface CaptureViewProps {
  reading: LabelReading;
  onClose: () => void;
}

export function CaptureView({ reading, onClose }: CaptureViewProps): ReactNode {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isDenied = permission?.status === PermissionStatus.DENIED;

  // Android keeps the app running while the user allows the camera in Settings.
  useEffect(() => {
    if (!isDenied) return;
    const subscription = AppState.addEventListener('change', () => void refreshPermission());
    return () => subscription.remove();
  }, [isDenied, refreshPermission]);

  if (!isDenied && !hasCameraFailed) {
    return (
      <Viewfinder
        isCameraAllowed={permission?.granted ?? false}
        reading={reading}
        onCameraError={() => setHasCameraFailed(true)}
        onClose={onClose}
      />
    );
  }

  const footer = (
    <>
      <Button
        label="Choose from library"
        isLoading={reading.isReading}
        onPress={reading.readFromLibrary}
      />
      {isDenied && (
        <Button
          label="Open Settings"
          variant="secondary"
          onPress={() => void Linking.openSettings()}
        />
      )}
    </>
  );
  return (
    <StackPage title="Scan label" exitKind="close" onExit={onClose} footer={footer}>
      <ReadingErrorNotice errorCode={reading.errorCode} />
      <EmptyState pose="camera" {...NO_CAMERA_TEXTS[isDenied ? 'denied' : 'failed']} />
    </StackPage>
  );
}
