// Usage: npm run -s eval:labels -- LABELS.jsonl
// Prints one JSON line of built-in triggers for each label. docs/keywords.md has both formats.
import { readFileSync } from 'node:fs';
import { z } from 'zod';

import {
  findKeywordMatches,
  groupMatchesByTrigger,
  type MatchGroup,
  type Presence,
} from '../../apps/mobile/domain/keywords';
import { BUILT_IN_TRIGGERS } from '../../apps/mobile/domain/triggers';

const labelSchema = z.object({ id: z.string(), text: z.string() });

function getTriggerCodes(groups: readonly MatchGroup[], presence: Presence): string[] {
  return BUILT_IN_TRIGGERS.filter(({ id }) =>
    groups.some((group) => group.triggerId === id && group.presence === presence),
  ).map(({ code }) => code);
}

const [labelsPath] = process.argv.slice(2);
if (labelsPath === undefined) {
  console.error('Usage: npm run -s eval:labels -- LABELS.jsonl');
  process.exit(2);
}

for (const line of readFileSync(labelsPath, 'utf8').split('\n')) {
  if (line.trim() === '') continue;
  const { id, text } = labelSchema.parse(JSON.parse(line));
  const groups = groupMatchesByTrigger(findKeywordMatches(text, []));
  const contains = getTriggerCodes(groups, 'contains');
  console.log(JSON.stringify({ id, contains, mayContain: getTriggerCodes(groups, 'mayContain') }));
}
