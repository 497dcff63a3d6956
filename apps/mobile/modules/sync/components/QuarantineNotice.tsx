import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useAppData } from '@/data';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { WRITE_FAILED_MESSAGE } from '@/shared/format/errors';
import { showToast } from '@/shared/toast/showToast';

export function QuarantineNotice(): ReactNode {
  const { diary } = useAppData();
  const dismissNotice = (): void =>
    void diary.dismissQuarantineNotice().catch(() => showToast(WRITE_FAILED_MESSAGE));
  return (
    <Notice
      role="alert"
      tone="amber"
      glyph={TriangleAlert}
      title="Part of your diary couldn’t be read"
      message="Synced entries download again by themselves. Any that hadn’t synced may be missing, so check your latest ones."
    >
      <Button label="Got it" variant="secondary" size="small" onPress={dismissNotice} />
    </Notice>
  );
}
