import type { Token } from './tokens';

export interface PhraseTrie<T> {
  children: Map<string, PhraseTrie<T>>;
  values: T[];
}

export interface PhraseHit<T> {
  value: T;
  /** Half-open range of token indexes. */
  startIndex: number;
  endIndex: number;
}

export function createPhraseTrie<T>(): PhraseTrie<T> {
  return { children: new Map(), values: [] };
}

export function insertPhrase<T>(trie: PhraseTrie<T>, stems: readonly string[], value: T): void {
  let node = trie;
  for (const stem of stems) {
    const child = node.children.get(stem) ?? createPhraseTrie<T>();
    node.children.set(stem, child);
    node = child;
  }
  node.values.push(value);
}

/**
 * The leftmost-longest phrases of `trie` in `tokens`, in text order. Phrases overlap only when
 * their `group` differs. Among equal phrases of one group, the first inserted wins.
 */
export function findPhrases<T extends { group: string }>(
  tokens: readonly Token[],
  trie: PhraseTrie<T>,
): PhraseHit<T>[] {
  const hits: PhraseHit<T>[] = [];
  const lastHitByGroup: Record<string, PhraseHit<T>> = {};
  for (let startIndex = 0; startIndex < tokens.length; startIndex += 1) {
    let endIndex = startIndex + 1;
    let node = trie.children.get(tokens[startIndex]?.stem ?? '');
    while (node !== undefined) {
      for (const value of node.values) {
        const lastHit = lastHitByGroup[value.group];
        if (lastHit === undefined || lastHit.endIndex <= startIndex) {
          const hit = { value, startIndex, endIndex };
          hits.push(hit);
          lastHitByGroup[value.group] = hit;
        } else if (lastHit.startIndex === startIndex && lastHit.endIndex < endIndex) {
          lastHit.value = value;
          lastHit.endIndex = endIndex;
        }
      }
      node = node.children.get(tokens[endIndex]?.stem ?? '');
      endIndex += 1;
    }
  }
  return hits;
}
