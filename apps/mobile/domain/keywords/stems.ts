import { normalizeText } from '../text';

const MIN_INFLECTED_LENGTH = 4;
const INFLECTED_FINAL_LETTERS = 'sei';

/**
 * The comparison key of a word: equal for its singular, plural and possessive, in any case and with
 * or without accents. It need not be a word itself: "cookie" and "cookies" both give "cooky".
 */
export function getStem(word: string): string {
  const normalizedWord = normalizeText(word).replace(/['’]/g, '');
  const canBeInflected =
    normalizedWord.length >= MIN_INFLECTED_LENGTH &&
    INFLECTED_FINAL_LETTERS.includes(normalizedWord.slice(-1));
  if (!canBeInflected) return normalizedWord;
  const singular = normalizedWord
    .replace(/(lea|loa|hal)ves$/, '$1f')
    .replace(/(pus|rus)es$/, '$1')
    .replace(/([^s])s$/, '$1');
  if (singular.length < MIN_INFLECTED_LENGTH) return singular;
  return singular.replace(/(ch|sh|ss|x|o)e$/, '$1').replace(/([^aeiou])ie?$/, '$1y');
}
