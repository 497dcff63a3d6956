// Usage: npm run -s eval:signals -- DIARIES.jsonl
// Prints one JSON line of trigger statistics for each diary. docs/signals.md has both formats.
import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { type Diary, EMPTY_DIARY } from '../../apps/mobile/domain/diary';
import type { Baby } from '../../apps/mobile/domain/records';
import { computeInsights } from '../../apps/mobile/domain/signals';
import { BUILT_IN_TRIGGERS } from '../../apps/mobile/domain/triggers';

const NURSED_BABY: Baby = {
  id: 'baby',
  name: 'Baby',
  birthDate: '1970-01-01',
  feedingModePeriods: [{ startDate: '1970-01-01', mode: 'nursing' }],
};

const triggerIdByCode = new Map(BUILT_IN_TRIGGERS.map(({ code, id }) => [code, id]));
const triggerCodeById = new Map(BUILT_IN_TRIGGERS.map(({ code, id }) => [id, code]));

const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

const rowSchema = z.object({
  id: z.union([z.string(), z.number()]),
  now: timestampSchema,
  meals: z.array(
    z.object({ eatenAt: timestampSchema, triggers: z.array(z.enum([...triggerIdByCode.keys()])) }),
  ),
  symptoms: z.array(
    z.object({ startedAt: timestampSchema, type: z.string(), severity: z.int().min(1).max(5) }),
  ),
});

type Row = z.infer<typeof rowSchema>;

function buildDiary(row: Row): Diary {
  const meals = row.meals.map(({ eatenAt, triggers }, index) => {
    const triggerIds = triggers.flatMap((code) => triggerIdByCode.get(code) ?? []);
    const foods = [{ name: 'Food', brand: '', triggerIds }];
    return { id: `meal-${index}`, name: 'Meal', eatenAt, favoriteId: null, foods };
  });
  const symptoms = row.symptoms.map((symptom, index) => ({
    ...symptom,
    id: `symptom-${index}`,
    babyId: NURSED_BABY.id,
    durationMin: null,
    note: '',
    photoIds: [],
  }));
  meals.sort((left, right) => Date.parse(left.eatenAt) - Date.parse(right.eatenAt));
  symptoms.sort((left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt));
  return { ...EMPTY_DIARY, babies: [NURSED_BABY], meals, symptoms };
}

function evaluateRow(row: Row): string {
  const insights = computeInsights(buildDiary(row), NURSED_BABY, new Date(row.now));
  const stats = insights.stats.map(
    ({ trigger, exposureCount, relativeRate, signal, evidence }) => ({
      trigger: triggerCodeById.get(trigger.id),
      exposureCount,
      relativeRate,
      signal,
      evidence,
    }),
  );
  return JSON.stringify({ id: row.id, stats });
}

function evaluateFile(filePath: string): void {
  readFileSync(filePath, 'utf8')
    .split('\n')
    .forEach((line, lineIndex) => {
      if (line.trim() === '') return;
      try {
        console.log(evaluateRow(rowSchema.parse(JSON.parse(line))));
      } catch (error) {
        const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
        throw new Error(`${filePath}:${lineIndex + 1}: ${reason}`, { cause: error });
      }
    });
}

process.env.TZ = 'UTC';

try {
  const filePath = process.argv[2];
  if (filePath === undefined) throw new Error('Usage: npm run -s eval:signals -- DIARIES.jsonl');
  evaluateFile(filePath);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
