import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';

import { FREE_CUSTOM_TRIGGERS_MAX_COUNT } from '@/domain/customTriggers';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';

import { UsableTriggersSheet } from './UsableTriggersSheet';

export function LockedNotice(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Notice
      tone="amber"
      glyph={Lock}
      title={`The free plan has room for ${FREE_CUSTOM_TRIGGERS_MAX_COUNT} of your own`}
      message="A locked trigger keeps its tags and still counts in Insights, but can’t be edited or added to new foods."
    >
      <Button
        label={`Choose my ${FREE_CUSTOM_TRIGGERS_MAX_COUNT}`}
        variant="secondary"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      <Button
        label="See Pro"
        variant="secondary"
        size="small"
        onPress={() => router.navigate('/subscription')}
      />
      {isSheetOpen && <UsableTriggersSheet onClose={() => setIsSheetOpen(false)} />}
    </Notice>
  );
}
