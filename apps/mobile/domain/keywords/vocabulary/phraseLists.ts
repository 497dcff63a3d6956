/** Lists are comma-separated text, because the formatter would give each array item a line. */
export function splitPhrases(list: string): string[] {
  return list.split(',').map((phrase) => phrase.trim());
}

/** Every phrase of `heads` followed by every phrase of `tails`. */
export function combinePhrases(heads: string, tails: string): string[] {
  const tailPhrases = splitPhrases(tails);
  return splitPhrases(heads).flatMap((head) => tailPhrases.map((tail) => `${head} ${tail}`));
}

/** `combinePhrases` with each of `connectors` in between. Unlike a list item, one can be a comma. */
export function joinPhrases(heads: string, connectors: readonly string[], tails: string): string[] {
  const tailPhrases = splitPhrases(tails);
  return splitPhrases(heads).flatMap((head) =>
    connectors.flatMap((connector) => tailPhrases.map((tail) => `${head} ${connector} ${tail}`)),
  );
}
