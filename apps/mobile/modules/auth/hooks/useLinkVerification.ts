import { useEffect, useEffectEvent, useState } from 'react';

import { useAppData, useSession, type AccountSwitch } from '@/data';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';

interface LinkVerification {
  /** `confirmed`: the link was the signed-in user's own. */
  status: 'signedIn' | 'confirmed' | null;
  /** Set when the link is another account's. */
  accountSwitch: Omit<AccountSwitch, 'release'> | null;
  error: Error | null;
  retry: () => void;
}

/** Sends `code` once on mount, because the server accepts a code only once. */
export function useLinkVerification(code: string): LinkVerification {
  const { session } = useAppData();
  const [wasSignedIn] = useState(useSession().account !== null);
  const [status, setStatus] = useState<LinkVerification['status']>(null);
  const [accountSwitch, setAccountSwitch] = useState<AccountSwitch | null>(null);
  const { run, error } = useAsyncAction(async () => {
    const pendingSwitch = await session.verifyLink(code);
    if (pendingSwitch) setAccountSwitch(pendingSwitch);
    else setStatus(wasSignedIn ? 'confirmed' : 'signedIn');
  });

  const verifyOnMount = useEffectEvent(run);
  useEffect(() => void verifyOnMount(), []);
  useEffect(() => () => accountSwitch?.release(), [accountSwitch]);

  const confirmSwitch = async (): Promise<void> => {
    await accountSwitch?.confirm();
    setStatus('signedIn');
  };
  return {
    status,
    accountSwitch: accountSwitch && { email: accountSwitch.email, confirm: confirmSwitch },
    error,
    retry: () => void run(),
  };
}
