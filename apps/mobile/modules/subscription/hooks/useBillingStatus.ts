import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { BillingStatus } from '@/services/types';

interface BillingStatusQuery {
  status: BillingStatus | 'loading' | 'failed';
  reload: () => void;
}

export function useBillingStatus(): BillingStatusQuery {
  const { billing } = useServices();
  const [status, setStatus] = useState<BillingStatusQuery['status']>('loading');

  useEffect(() => {
    if (status === 'loading') billing.getStatus().then(setStatus, () => setStatus('failed'));
  }, [billing, status]);

  return { status, reload: () => setStatus('loading') };
}
