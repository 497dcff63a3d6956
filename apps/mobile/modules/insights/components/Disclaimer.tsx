import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';
import { SHORT_DISCLAIMER_TEXT } from '@/shared/diary/labels';

export function Disclaimer(): ReactNode {
  return (
    <AppText variant="secondary" className="px-6 text-center">
      {SHORT_DISCLAIMER_TEXT}
    </AppText>
  );
}
