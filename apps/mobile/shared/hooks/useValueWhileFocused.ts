import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Follows `value` while the screen is focused, and keeps the last one while it is hidden. */
export function useValueWhileFocused<T>(value: T): T {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(value);
  if (isFocused && value !== lastValue) setLastValue(value);
  return isFocused ? value : lastValue;
}
