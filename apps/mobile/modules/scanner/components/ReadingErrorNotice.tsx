import SunMedium from 'lucide-react-native/icons/sun-medium';
import type { ReactNode } from 'react';

import { Notice } from '@/shared/components/Notice';
import { PermissionNotice } from '@/shared/images/PermissionNotice';

import type { LabelReading } from '../hooks/useLabelReading';

export function ReadingErrorNotice({ errorCode }: Pick<LabelReading, 'errorCode'>): ReactNode {
  if (errorCode === null) return null;
  if (errorCode === 'libraryDenied') return <PermissionNotice source="library" />;
  return (
    <Notice
      tone="amber"
      glyph={SunMedium}
      role="alert"
      title="Couldn’t read the label; try better light"
    />
  );
}
