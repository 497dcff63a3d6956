import { useEffect, useEffectEvent, useState } from 'react';

import { useAppData, useSession } from '@/data';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';

interface LinkVerification {
  /** `confirmed`: the link was the signed-in user's own. `switched`: it was another account's. */
  outcome: 'signedIn' | 'confirmed' | 'switched' | null;
  error: Error | null;
  retry: () => void;
}

/** Sends `code` once on mount, because the server accepts a code only once. */
export function useLinkVerification(code: string): LinkVerification {
  const { session } = useAppData();
  const accountId = useSession().account?.id;
  const [initialAccountId] = useState(accountId);
  const [isVerified, setIsVerified] = useState(false);
  const { run, error } = useAsyncAction(async () => {
    await session.verifyLink(code);
    setIsVerified(true);
  });

  const verifyOnMount = useEffectEvent(run);
  useEffect(() => void verifyOnMount(), []);

  const getOutcome = (): LinkVerification['outcome'] => {
    if (!isVerified) return null;
    if (!initialAccountId) return 'signedIn';
    return accountId === initialAccountId ? 'confirmed' : 'switched';
  };
  return { outcome: getOutcome(), error, retry: () => void run() };
}
