/** Lists are comma-separated text, because the formatter would give each array item a line. */
export function splitPhrases(list: string): string[] {
  return list.split(',').map((phrase) => phrase.trim());
}

/** Every phrase of `heads` followed by every phrase of `tails`. */
export function combinePhrases(heads: string, tails: string): string[] {
  const tailPhrases = splitPhrases(tails);
  return splitPhrases(heads).flatMap((head) => tailPhrases.map((tail) => `${head} ${tail}`));
}
