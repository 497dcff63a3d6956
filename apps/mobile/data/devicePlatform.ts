import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { DataPlatform } from './platform';

export function createId(): string {
  return randomUUID();
}

export const DEVICE_PLATFORM: DataPlatform = {
  storage: AsyncStorage,
  createId,
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  openSocket: (url) => new WebSocket(url),
};
