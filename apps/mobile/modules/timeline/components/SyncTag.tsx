import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { useSyncState } from '@/data';
import { Tag } from '@/shared/components/Tag';

interface SyncTagProps {
  recordId: string;
}

export function SyncTag({ recordId }: SyncTagProps): ReactNode {
  const { status } = useSyncState(recordId);
  if (status === 'pending') return <Tag tone="slate" glyph={CloudOff} label="Not synced" />;
  if (status === 'failed') return <Tag tone="rose" glyph={CircleAlert} label="Couldn’t sync" />;
  return null;
}
