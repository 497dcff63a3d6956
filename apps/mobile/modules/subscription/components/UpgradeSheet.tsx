import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconTile } from '@/shared/components/IconTile';
import { Sheet } from '@/shared/components/Sheet';

import { usePlan } from '../hooks/usePlan';
import { PRO_FEATURES, type ProFeature } from '../proFeatures';
import { PurchaseActions } from './PurchaseActions';

/** In a shorter window, the feature list would push the purchase button out of view. */
const FEATURE_LIST_MIN_WINDOW_HEIGHT_PX = 660;

interface UpgradeSheetProps {
  feature: ProFeature;
  onClose: () => void;
}

/** Sells Pro in place, so that a form under the sheet is kept. */
export function UpgradeSheet({ feature, onClose }: UpgradeSheetProps): ReactNode {
  const plan = usePlan();
  const { height, fontScale } = useWindowDimensions();
  return (
    <Sheet onClose={onClose}>
      {plan === 'pro' ? (
        <>
          <EmptyState
            size="small"
            pose="celebrating"
            title="Welcome to Pro"
            message="Everything is unlocked. Thank you!"
          />
          <Button label="Continue" onPress={onClose} />
        </>
      ) : (
        <>
          <EmptyState size="small" {...PRO_FEATURES[feature].upgradePrompt} />
          {height / fontScale >= FEATURE_LIST_MIN_WINDOW_HEIGHT_PX && (
            <Card variant="filled" className="gap-2">
              {Object.values(PRO_FEATURES).map(({ name, glyph, tone }) => (
                <View key={name} className="flex-row items-center gap-3">
                  <IconTile glyph={glyph} tone={tone} size={32} />
                  <AppText variant="control" className="flex-1">
                    {name}
                  </AppText>
                </View>
              ))}
            </Card>
          )}
          <PurchaseActions>
            <Button label="Not now" variant="text" size="small" onPress={onClose} />
          </PurchaseActions>
        </>
      )}
    </Sheet>
  );
}
