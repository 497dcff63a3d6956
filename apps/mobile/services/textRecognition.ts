import { recognizeText } from 'expo-mlkit-ocr';

import type { TextRecognition } from './types';

/** Apple Vision on iOS and the bundled ML Kit model on Android; neither uses the network. */
export const textRecognition: TextRecognition = {
  async recognize(uri) {
    const { blocks } = await recognizeText(uri);
    return blocks.flatMap((block) => block.lines.map((line) => line.text));
  },
};
