import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

const LAUNCH_TIME_ZONE = getCalendars()[0].timeZone;

function reloadIfTimeZoneChanged(): void {
  if (getCalendars()[0].timeZone !== LAUNCH_TIME_ZONE) void reloadAppAsync('Time zone changed');
}

/**
 * Hermes caches the time zone until its runtime restarts, so after travel `Date` would keep the old
 * one. The reload happens only while the calling screen is focused, never under an open form.
 */
export function useTimeZoneReload(): void {
  useFocusEffect(
    useCallback(() => {
      reloadIfTimeZoneChanged();
      const subscription = AppState.addEventListener('change', reloadIfTimeZoneChanged);
      return () => subscription.remove();
    }, []),
  );
}
