import type { Cue } from './cues';
import type { Token } from './tokens';

/**
 * The indexes of the tokens under a "may contain" warning. A warning ends with its sentence, with
 * the bracket that encloses it, or at a statement such as "contains".
 */
export function findWarningIndexes(tokens: readonly Token[], cues: readonly Cue[]): Set<number> {
  const cueTypeByIndex = new Map(cues.map((cue) => [cue.startIndex, cue.value.type]));
  const warningIndexes = new Set<number>();
  let isInWarning = false;
  let bracketDepth = 0;
  tokens.forEach(({ stem }, index) => {
    const cueType = cueTypeByIndex.get(index);
    if (cueType === 'warning' && !isInWarning) {
      isInWarning = true;
      bracketDepth = 0;
    }
    if (stem === '(') bracketDepth += 1;
    if (stem === ')') bracketDepth -= 1;
    if (cueType === 'statement' || stem === '.' || bracketDepth < 0) isInWarning = false;
    if (isInWarning) warningIndexes.add(index);
  });
  return warningIndexes;
}
