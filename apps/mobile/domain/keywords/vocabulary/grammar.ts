import { combinePhrases, splitPhrases } from './phraseLists';

export type CueType =
  'negatingSuffix' | 'negatingPrefix' | 'negatingList' | 'warning' | 'statement' | 'neutral';

/** The longest phrase wins, so a `neutral` one hides the cue inside it: "free range". */
export const CUE_DEFINITIONS: { type: CueType; phrases: string[] }[] = [
  { type: 'negatingSuffix', phrases: ['free'] },
  {
    type: 'negatingPrefix',
    phrases: splitPhrases(`no, no added, non, without, without added, without any, w/o, minus,
      hold the, instead of`),
  },
  {
    type: 'negatingList',
    phrases: splitPhrases(`free from, free from:, free of, free of:, contains no, not contain,
      not contain:, not contain any, doesn't contain, made without, made without:`),
  },
  {
    type: 'warning',
    phrases: [
      ...combinePhrases('may, might, can, could', 'contain, also contain, include, have'),
      ...combinePhrases(
        'factory, plant, kitchen, bakery, site, line',
        'that, which, where, handling',
      ),
      ...splitPhrases(`maycontain, trace, facility, equipment, premises, a factory, same line,
        shared line, an environment, also handles, also processes, cross contact,
        cross contamination, not suitable for, unsuitable for, cannot guarantee`),
    ],
  },
  { type: 'statement', phrases: splitPhrases('contains, ingredients:') },
  {
    type: 'neutral',
    phrases: splitPhrases(`free range, free run, free roaming, free flow, free flowing,
      trace mineral, trace element, following ingredients:,
      that contains, which contains, also contains`),
  },
];

/** Words that labels list in "free from" statements. */
export const ALLERGEN_WORDS = splitPhrases(`dairy, milk, lactose, gluten, wheat, oat, soy, soya,
  egg, nut, tree, peanut, corn, sesame, fish, shellfish`);

/** Allergen words that are rarely the whole name of a food, unlike "eggs" and "milk". */
export const CATEGORY_WORDS = splitPhrases('dairy, lactose, gluten, wheat, soy, soya');

/** A claim stops at these words: "vegan burger with cheese" has dairy. */
export const FOOD_SEPARATOR_WORDS = splitPhrases(`and, or, with, w, on, in, plus, then, but,
  contains, ingredients`);

/** A claim after one of these describes no food: "not vegan", "unsuitable for vegans". */
export const CLAIM_CANCELING_WORDS = splitPhrases('not, non, for');

/** A bracketed list with one of these is a recipe; "pizza (ham, olives)" lists only toppings. */
export const RECIPE_WORDS = splitPhrases('water, salt, sugar, oil, flour, starch');

/** Words that run together with a keyword, in spelling or in text recognition. */
export const COMPOUND_PARTS = splitPhrases(`flour, meal, starch, powder, protein, solid, oil, fat,
  extract, syrup, sauce, paste, juice, seed, flake, germ, bran, crumb, white, yolk, milk, butter,
  cream, cheese, lecithin, cake, bread, meat, burger, chip, whole, dried, skim, skimmed, organic,
  free, non`);

/** Words that are never split, and that are rejoined when a line break leaves a keyword half. */
export const INDIVISIBLE_WORDS = splitPhrases(`eggplant, buckwheat, nutmeg, butternut, buttercup,
  butterfly, butterhead, coconut, nutrition, nutritional, nutrient, peppercorn, acorn, cornichon,
  corned, maltitol, maltol, wheatgrass, pineapple, grapefruit, licorice, liquorice, breadfruit,
  sweetbread, milkweed, containing`);
