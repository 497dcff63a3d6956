import { ANIMAL_FREE_CLAIMS } from './dishes';
import { splitPhrases } from './phraseLists';

const MEAT_FREE_CLAIMS = [
  ...ANIMAL_FREE_CLAIMS,
  ...splitPhrases('vegetarian, meatless, meat free, beyond, impossible, quorn'),
];

/** The claims that rule out a custom trigger, by the `getKeywordKey` of its name. */
export const CLAIMS_BY_TRIGGER_KEY = new Map<string, readonly string[]>([
  ['beef', MEAT_FREE_CLAIMS],
  ['chicken', MEAT_FREE_CLAIMS],
  ['pork', MEAT_FREE_CLAIMS],
  ['caffeine', splitPhrases('decaf, decaff, decaffeinated')],
]);
