import type { BuiltInTriggerCode } from '../../triggers';
import { EGG_VOCABULARY, FISH_VOCABULARY, SHELLFISH_VOCABULARY } from './animalProteins';
import { DAIRY_VOCABULARY } from './dairy';
import { CORN_VOCABULARY, GLUTEN_VOCABULARY } from './grains';
import {
  PEANUT_VOCABULARY,
  SESAME_VOCABULARY,
  SOY_VOCABULARY,
  TREE_NUT_VOCABULARY,
} from './plantProteins';
import type { Vocabulary } from './types';

export const BUILT_IN_VOCABULARIES: Record<BuiltInTriggerCode, Vocabulary> = {
  dairy: DAIRY_VOCABULARY,
  soy: SOY_VOCABULARY,
  egg: EGG_VOCABULARY,
  gluten: GLUTEN_VOCABULARY,
  tree_nuts: TREE_NUT_VOCABULARY,
  peanuts: PEANUT_VOCABULARY,
  corn: CORN_VOCABULARY,
  sesame: SESAME_VOCABULARY,
  fish: FISH_VOCABULARY,
  shellfish: SHELLFISH_VOCABULARY,
};

/** The keywords of a built-in trigger for display, each list in alphabetical order. */
export function getBuiltInKeywords(code: BuiltInTriggerCode): {
  ingredients: string[];
  foods: string[];
} {
  const { names, derivatives, foods, dishes } = BUILT_IN_VOCABULARIES[code];
  return { ingredients: [...names, ...derivatives].sort(), foods: [...foods, ...dishes].sort() };
}
