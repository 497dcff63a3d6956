import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';

import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

import { getDevApiUrl } from './devApiUrl';
import { createFakeBilling } from './fakeBilling';

/** Imports the recognizer on first use, because the import throws in Expo Go. */
async function recognize(uri: string): Promise<string[]> {
  if (isRunningInExpoGo()) {
    throw new Error('Expo Go lacks the ExpoMlkitOcr native module; use a native build');
  }
  const { textRecognition } = await import('@/services/textRecognition');
  return textRecognition.recognize(uri);
}

export function createPhoneServices(): Services {
  return {
    ...deviceServices,
    apiUrl: getDevApiUrl(
      new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname,
    ),
    billing: createFakeBilling(),
    textRecognition: { recognize },
  };
}
