import { combinePhrases, splitPhrases } from './phraseLists';

export const PLANT_MILK_SOURCES = `almond, cashew, coconut, flax, hazelnut, hemp, macadamia, nut,
  oat, oatly, pea, pistachio, plant, rice, sesame, soy, soya, walnut`;

const PLANT_DAIRY_SOURCES = 'cashew, coconut, oat, oatly, plant, soy, soya, tofu';

const GLUTEN_FREE_FLOUR_SOURCES = `almond, amaranth, arrowroot, banana, bean, besan, buckwheat,
  carob, cashew, cassava, chestnut, chia, chickpea, coconut, corn, dal, fava, flax, flaxseed,
  garbanzo, gram, guar, hazelnut, hemp, konjac, lentil, linseed, lupin, lupine, maize, manioc, masa,
  millet, mustard, nut, oat, pea, peanut, plantain, potato, quinoa, rice, seed, sesame, sorghum,
  soy, soya, soybean, sunflower, tapioca, teff, tigernut`;

/** Phrases that are a different food from their keyword, for any trigger that has the keyword. */
export const LOOKALIKES_BY_KEYWORD: Record<string, string[]> = {
  milk: [
    ...combinePhrases(PLANT_MILK_SOURCES, 'milk'),
    ...splitPhrases(`breast milk, human milk, mother's milk, pumped milk, expressed milk,
      tiger's milk, milk thistle, milk alternative, milk substitute, milk of magnesia`),
  ],
  butter: [
    ...combinePhrases(
      `almond, apple, cacao, cashew, cocoa, coconut, hazelnut, illipe, kokum, macadamia,
      mango, nut, peanut, pecan, pistachio, plant, pumpkin, sal, seed, sesame, shea, soy, sun,
      sunflower, walnut`,
      'butter',
    ),
    ...combinePhrases('butter', 'bean, lettuce, leaf, nut, alternative, substitute'),
  ],
  cream: [
    ...combinePhrases(PLANT_DAIRY_SOURCES, 'cream'),
    ...combinePhrases('cream of', 'tartar, coconut, rice, wheat'),
    ...splitPhrases('cream soda, cream cracker, cream style corn, salad cream, balsamic cream'),
  ],
  cheese: combinePhrases('almond, cashew, nut, plant, soy, soya, head', 'cheese'),
  yogurt: combinePhrases(`${PLANT_DAIRY_SOURCES}, almond`, 'yogurt, yoghurt'),
  flour: [
    ...combinePhrases(GLUTEN_FREE_FLOUR_SOURCES, 'flour'),
    ...combinePhrases('flour (', 'rice, corn, maize, potato, tapioca, chickpea'),
  ],
  nut: [
    ...combinePhrases('butter, coco, kola, monkey, pea, shea, soy, tiger, corn, grape', 'nut'),
    ...splitPhrases('nut meg, ginger nut, crunchy nut'),
  ],
  bean: combinePhrases(
    'cacao, carob, cocoa, coffee, espresso, jelly, locust, tonka, vanilla',
    'bean',
  ),
  tea: [
    ...combinePhrases(
      `camomile, chamomile, fennel, fenugreek, fruit, ginger, herbal, lactation, mint, nursing,
      peppermint, raspberry leaf, redbush, rich, rooibos`,
      'tea',
    ),
    'tea cake',
  ],
  steak: combinePhrases('cauliflower, ham, pork, salmon, swordfish, tofu, tuna', 'steak'),
  burger: combinePhrases(
    'bean, chicken, fish, lamb, pork, salmon, tofu, turkey, vegan, veggie',
    'burger',
  ),
  meatball: combinePhrases('chicken, lamb, pork, turkey, veggie', 'meatball'),
  beef: ['beef tomato'],
  porridge: combinePhrases('buckwheat, cornmeal, millet, quinoa, rice', 'porridge'),
  rice: combinePhrases('broccoli, cauliflower', 'rice'),
  chicken: ['chicken of the sea', 'chicken of the woods', 'chicken fried steak'],
  orange: combinePhrases('orange', 'pepper, bell pepper, pekoe, roughy'),
  lemon: combinePhrases('lemon', 'balm, grass, sole, verbena'),
};
