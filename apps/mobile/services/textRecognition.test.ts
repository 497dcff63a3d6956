import { recognizeText } from 'expo-mlkit-ocr';

import { textRecognition } from './textRecognition';

jest.mock('expo-mlkit-ocr', () => ({ recognizeText: jest.fn() }));

function buildBlock(...lineTexts) {
  return { lines: lineTexts.map((text) => ({ text })) };
}

it('returns the lines of all blocks in order', async () => {
  recognizeText.mockResolvedValue({ blocks: [buildBlock('Oats,', 'whey'), buildBlock('Soy')] });

  expect(await textRecognition.recognize('file:///label.jpg')).toEqual(['Oats,', 'whey', 'Soy']);
});

it('returns no lines for the one empty block that iOS reports for an image without text', async () => {
  recognizeText.mockResolvedValue({ blocks: [buildBlock()] });

  expect(await textRecognition.recognize('file:///label.jpg')).toEqual([]);
});
