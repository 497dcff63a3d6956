import type { TextRecognition } from '@/services/types';

/** Returns `lines` for every image. */
export function createFakeTextRecognition(lines: string[]): TextRecognition {
  return { recognize: async () => lines };
}
