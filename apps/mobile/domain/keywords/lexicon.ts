import { createPhraseTrie, insertPhrase, type PhraseHit, type PhraseTrie } from './phraseTrie';
import { getKeywordKey, getStems } from './tokens';
import { LOOKALIKES_BY_KEYWORD } from './vocabulary/lookalikes';
import type { Vocabulary } from './vocabulary/types';
import type { WordIndex } from './wordRepair';

export interface LexiconEntry {
  /** The trigger id. */
  group: string;
  phrase: string;
  kind: keyof Vocabulary;
}

export type LexiconHit = PhraseHit<LexiconEntry>;

/** The vocabularies of one or more triggers, indexed for matching. */
export interface Lexicon {
  trie: PhraseTrie<LexiconEntry>;
  wordIndex: WordIndex;
}

// In order of precedence, for a phrase that is in two lists.
const ENTRY_KINDS = [
  'names',
  'derivatives',
  'foods',
  'dishes',
  'crossContacts',
  'claims',
  'exclusions',
] as const;

/**
 * A lookalike that contains a second keyword still matches: "coconut cream" for Coconut. Dishes
 * have no lookalikes, since a veggie burger lacks the beef but keeps the bun.
 */
function collectLookalikes({ names, derivatives, foods }: Vocabulary): string[] {
  const keys = new Set([...names, ...derivatives, ...foods].map(getKeywordKey));
  return Object.entries(LOOKALIKES_BY_KEYWORD)
    .filter(([keyword]) => keys.has(getKeywordKey(keyword)))
    .flatMap(([, phrases]) => phrases)
    .filter((phrase) => getStems(phrase).filter((stem) => keys.has(stem)).length <= 1);
}

export function buildLexicon(vocabularyByTriggerId: Record<string, Vocabulary>): Lexicon {
  const trie = createPhraseTrie<LexiconEntry>();
  const knownStems = new Set<string>();
  for (const [triggerId, ownVocabulary] of Object.entries(vocabularyByTriggerId)) {
    const exclusions = [...ownVocabulary.exclusions, ...collectLookalikes(ownVocabulary)];
    const vocabulary = { ...ownVocabulary, exclusions };
    for (const kind of ENTRY_KINDS) {
      for (const phrase of vocabulary[kind]) {
        const entry = { group: triggerId, phrase, kind };
        const stems = getStems(phrase);
        for (const stem of stems) knownStems.add(stem);
        insertPhrase(trie, stems, entry);
        // A typed keyword also matches without its punctuation: "St. John's wort", "Oats!".
        const key = kind === 'exclusions' ? '' : getKeywordKey(phrase);
        if (key !== '' && key !== stems.join(' ')) insertPhrase(trie, key.split(' '), entry);
      }
    }
  }
  return { trie, wordIndex: { stems: knownStems, partsByStem: new Map() } };
}
