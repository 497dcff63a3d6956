import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '@/domain/calendar';
import { useServices } from '@/services/ServicesContext';

const CLOCK_POLL_INTERVAL_MS = 5000;

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/**
 * The time for rendering. It changes once a minute and on foreground, and is the minute's last
 * instant, so an entry just saved is never after it. Stamp records with `clock.getNow()` instead.
 */
export function useNow(): Date {
  const { clock } = useServices();
  const minuteIndex = useSyncExternalStore(subscribeToClock, () =>
    Math.floor(clock.getNow().getTime() / MS_PER_MINUTE),
  );
  return useMemo(() => new Date((minuteIndex + 1) * MS_PER_MINUTE - 1), [minuteIndex]);
}
