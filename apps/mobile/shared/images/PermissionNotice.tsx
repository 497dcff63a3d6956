import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';

import type { ImageSource } from './pickImages';

const EXPLANATIONS = {
  camera: {
    title: 'Camera access is off',
    message: 'Allow the camera for Milktrail in Settings, or choose a photo from your library.',
  },
  library: {
    title: 'Photo access is off',
    message: 'Allow photos for Milktrail in Settings. It only uses the ones you choose.',
  },
};

interface PermissionNoticeProps {
  source: ImageSource;
}

export function PermissionNotice({ source }: PermissionNoticeProps): ReactNode {
  return (
    <Notice tone="amber" glyph={Lock} role="alert" {...EXPLANATIONS[source]}>
      <Button
        label="Open Settings"
        variant="secondary"
        size="small"
        onPress={() => void Linking.openSettings()}
      />
    </Notice>
  );
}
