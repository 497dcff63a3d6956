import SunMedium from 'lucide-react-native/icons/sun-medium';
import type { ReactNode } from 'react';

import { Notice } from '@/shared/components/Notice';
import { PermissionNotice } from '@/shared/images/PermissionNotice';

import type { LabelReading } from '../hooks/useLabelReading';

export function ReadingProblem({ problem }: Pick<LabelReading, 'problem'>): ReactNode {
  if (problem === null) return null;
  if (problem === 'libraryDenied') return <PermissionNotice source="library" />;
  return (
    <Notice
      tone="amber"
      glyph={SunMedium}
      role="alert"
      title="Couldn’t read the label; try better light"
    />
  );
}
