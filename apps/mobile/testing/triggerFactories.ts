import { MS_PER_DAY, MS_PER_HOUR } from '@/domain/calendar';

import { buildMeal, buildSymptom, buildTrigger, NOW } from './factories';

/** Custom triggers whose creation order is the order of `names`. */
export function buildTriggers(names) {
  return names.map((name, index) => {
    const createdAt = new Date(Date.parse(NOW) - (names.length - index) * MS_PER_DAY);
    return buildTrigger({ name, createdAt: createdAt.toISOString() });
  });
}

/**
 * 59 days on which untagged "Oat porridge" alternates with toast. A symptom follows each of the 30
 * porridges by 4 hours.
 */
export function buildOatPorridgeRecords() {
  const meals = [];
  const symptoms = [];
  for (let ageDays = 1; ageDays <= 59; ageDays += 1) {
    const eatenAtMs = Date.parse(NOW) - ageDays * MS_PER_DAY - 7 * MS_PER_HOUR;
    const isPorridgeDay = ageDays % 2 === 1;
    const name = isPorridgeDay ? 'Oat porridge' : 'Toast';
    meals.push(buildMeal({ name, eatenAt: new Date(eatenAtMs).toISOString() }));
    if (isPorridgeDay) {
      symptoms.push(
        buildSymptom({ startedAt: new Date(eatenAtMs + 4 * MS_PER_HOUR).toISOString() }),
      );
    }
  }
  return { meals, symptoms };
}
