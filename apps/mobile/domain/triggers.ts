import type { CustomTrigger, CustomTriggerIcon, FoodItem, Tone } from './records';

export type BuiltInTriggerCode =
  | 'dairy'
  | 'soy'
  | 'egg'
  | 'gluten'
  | 'tree_nuts'
  | 'peanuts'
  | 'corn'
  | 'sesame'
  | 'fish'
  | 'shellfish';

export type TriggerIcon = CustomTriggerIcon | BuiltInTriggerCode;

/** The fields that built-in and custom triggers have in common. */
export interface Trigger {
  id: string;
  name: string;
  icon: TriggerIcon;
  tone: Tone;
}

export interface BuiltInTrigger extends Trigger {
  code: BuiltInTriggerCode;
}

function defineBuiltInTrigger(
  idSuffix: string,
  code: BuiltInTriggerCode,
  name: string,
  tone: Tone,
): BuiltInTrigger {
  return { id: `00000000-0000-4000-8000-0000000000${idSuffix}`, code, name, icon: code, tone };
}

/** Stored foods and the server reference these ids, so they never change. */
export const BUILT_IN_TRIGGER_BY_CODE: Record<BuiltInTriggerCode, BuiltInTrigger> = {
  dairy: defineBuiltInTrigger('01', 'dairy', 'Dairy', 'blue'),
  soy: defineBuiltInTrigger('02', 'soy', 'Soy', 'green'),
  egg: defineBuiltInTrigger('03', 'egg', 'Egg', 'amber'),
  gluten: defineBuiltInTrigger('04', 'gluten', 'Gluten', 'amber'),
  tree_nuts: defineBuiltInTrigger('05', 'tree_nuts', 'Tree nuts', 'lilac'),
  peanuts: defineBuiltInTrigger('06', 'peanuts', 'Peanuts', 'rose'),
  corn: defineBuiltInTrigger('07', 'corn', 'Corn', 'amber'),
  sesame: defineBuiltInTrigger('08', 'sesame', 'Sesame', 'slate'),
  fish: defineBuiltInTrigger('09', 'fish', 'Fish', 'teal'),
  shellfish: defineBuiltInTrigger('10', 'shellfish', 'Shellfish', 'rose'),
};

export const BUILT_IN_TRIGGERS = Object.values(BUILT_IN_TRIGGER_BY_CODE);

/** Built-in and custom triggers by id, archived ones included. */
export function buildTriggerIndex(customTriggers: readonly CustomTrigger[]): Map<string, Trigger> {
  return new Map([...BUILT_IN_TRIGGERS, ...customTriggers].map((trigger) => [trigger.id, trigger]));
}

/** The distinct trigger ids of `foods`, in order of first appearance. */
export function collectTriggerIds(foods: readonly FoodItem[]): string[] {
  return [...new Set(foods.flatMap((food) => food.triggerIds))];
}
