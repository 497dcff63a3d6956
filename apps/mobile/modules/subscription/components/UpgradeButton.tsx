import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';

import { useBillingStatus } from '../hooks/useBillingStatus';
import { PurchaseNotice } from './PurchaseNotice';

interface UpgradeButtonProps {
  variant: 'primary' | 'secondary';
  isLoading: boolean;
  onPress: () => void;
}

/** The purchase button with the store's price and billing period, or the reason why there is none. */
export function UpgradeButton(props: UpgradeButtonProps): ReactNode {
  const { status, reload } = useBillingStatus();
  if (status === 'loading') return <Button {...props} label="Checking the price" isLoading />;
  if (status === 'failed') {
    return (
      <>
        <PurchaseNotice kind="storeFailed" />
        <Button label="Check the price again" variant="secondary" onPress={reload} />
      </>
    );
  }
  if (!status.isAvailable) return <PurchaseNotice kind="unavailable" />;
  return <Button {...props} label={`Get Pro for ${status.priceLabel}`} />;
}
