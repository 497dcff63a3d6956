import { createPhraseTrie, findPhrases, insertPhrase, type PhraseHit } from './phraseTrie';
import { getStems, type Token } from './tokens';
import { CUE_DEFINITIONS, type CueType } from './vocabulary/grammar';

/** A phrase that changes the meaning of the keywords near it, such as "free" or "may contain". */
export type Cue = PhraseHit<{ group: 'cue'; type: CueType }>;

const CUE_TRIE = createPhraseTrie<Cue['value']>();
for (const { type, phrases } of CUE_DEFINITIONS) {
  for (const phrase of phrases) insertPhrase(CUE_TRIE, getStems(phrase), { group: 'cue', type });
}

export function findCues(tokens: readonly Token[]): Cue[] {
  return findPhrases(tokens, CUE_TRIE);
}
