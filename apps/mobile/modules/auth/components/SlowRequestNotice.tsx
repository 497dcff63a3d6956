import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useState, type ReactNode } from 'react';

import { Notice } from '@/shared/components/Notice';

export const SLOW_REQUEST_THRESHOLD_MS = 5000;

/** Mount it while a request is pending. It appears once the request is slow. */
export function SlowRequestNotice(): ReactNode {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsSlow(true), SLOW_REQUEST_THRESHOLD_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isSlow) return null;
  return (
    <Notice
      role="alert"
      tone="amber"
      glyph={Hourglass}
      message="This is taking longer than usual. Still trying…"
    />
  );
}
