import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/components/Button';

import { usePlan } from '../hooks/usePlan';
import { usePurchase, type Purchase } from '../hooks/usePurchase';
import { PurchaseNotice, type PurchaseNoticeKind } from './PurchaseNotice';
import { UpgradeButton } from './UpgradeButton';

interface PurchaseActionsProps {
  /** A text button, shown beside "Restore purchases". */
  children?: ReactNode;
}

function getNoticeKind(purchase: Purchase, isPro: boolean): PurchaseNoticeKind | null {
  const { purchaseStatus, hasPendingReceipt, runningAction } = purchase;
  if (purchaseStatus === 'verified') return isPro ? 'active' : 'expired';
  // The sync loop also retries a pending receipt, which makes an earlier failure obsolete.
  if (isPro && !hasPendingReceipt && purchaseStatus === 'unverified') return 'active';
  if (purchaseStatus !== null || !hasPendingReceipt || isPro) return purchaseStatus;
  return runningAction ? 'verifying' : 'unverified';
}

export function PurchaseActions({ children }: PurchaseActionsProps): ReactNode {
  const isPro = usePlan() === 'pro';
  const purchase = usePurchase();
  const { runningAction, purchaseStatus, hasPendingReceipt, runAction } = purchase;
  const noticeKind = getNoticeKind(purchase, isPro);
  const canRetry =
    !isPro && hasPendingReceipt && (runningAction === null || runningAction === 'retry');
  // A second purchase is offered only after the server has refused the pending receipt.
  const canPurchase = !isPro && (!canRetry || purchaseStatus === 'refused');

  return (
    <View className="gap-2">
      {noticeKind && <PurchaseNotice kind={noticeKind} />}
      {canRetry && (
        <Button
          label="Try again"
          isLoading={runningAction === 'retry'}
          onPress={() => runAction('retry')}
        />
      )}
      {canPurchase && (
        <UpgradeButton
          variant={canRetry ? 'secondary' : 'primary'}
          isLoading={runningAction === 'purchase'}
          onPress={() => runAction('purchase')}
        />
      )}
      <View className="flex-row flex-wrap justify-center">
        <Button
          label="Restore purchases"
          variant="text"
          size="small"
          isLoading={runningAction === 'restore'}
          onPress={() => runAction('restore')}
        />
        {children}
      </View>
    </View>
  );
}
