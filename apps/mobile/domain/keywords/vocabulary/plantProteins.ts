import { combinePhrases, splitPhrases } from './phraseLists';
import { EMPTY_VOCABULARY, type Vocabulary } from './types';

const OTHER_LECITHIN_SOURCES = 'sunflower, sun flower, rapeseed, canola, egg';

export const SOY_VOCABULARY: Vocabulary = {
  ...EMPTY_VOCABULARY,
  names: ['soy', 'soya'],
  derivatives: splitPhrases(`soybean, soyabean, soja, lecithin, lecithine, e322, tvp,
    textured vegetable protein, soynut, okara, kinako`),
  foods: splitPhrases(`tofu, bean curd, tempeh, edamame, miso, natto, yuba, tamari, shoyu`),
  dishes: splitPhrases(`teriyaki, hoisin, ponzu, gochujang, doenjang, black bean sauce,
    liquid aminos, lo mein, chow mein, fried rice, bulgogi, impossible burger,
    impossible whopper, pad see ew, stir fry, kung pao`),
  crossContacts: ['hydrolyzed vegetable protein', 'hydrolysed vegetable protein'],
  exclusions: [
    ...combinePhrases(OTHER_LECITHIN_SOURCES, 'lecithin, lecithine, seed lecithin, oil lecithin'),
    ...combinePhrases(
      'lecithin (, lecithin (from, lecithin from, lecithin:, e322 (, e322 (from',
      OTHER_LECITHIN_SOURCES,
    ),
    ...combinePhrases('sunflower, rapeseed', 'lecithin e322, lecithin (e322'),
    ...splitPhrases('chickpea miso, chickpea tofu'),
  ],
};

export const TREE_NUT_VOCABULARY: Vocabulary = {
  ...EMPTY_VOCABULARY,
  names: ['tree nut', 'nut'],
  derivatives: splitPhrases(`almond, brazil nut, cashew, chestnut, filbert, hazelnut, cobnut,
    hickory nut, macadamia, pecan, pine nut, pinenut, pignoli, pistachio, walnut, treenut`),
  dishes: splitPhrases(`marzipan, frangipane, praline, gianduja, nougat, nutella, amaretti,
    macaron, baklava, pesto, romesco, dukkah, korma, waldorf, trail mix,
    ferrero rocher, kinder bueno, bakewell`),
  exclusions: splitPhrases(
    `ground nut oil, water chestnut, chestnut mushroom, coconut (tree nut, tree nut (coconut)`,
  ),
};

export const PEANUT_VOCABULARY: Vocabulary = {
  ...EMPTY_VOCABULARY,
  names: ['peanut'],
  derivatives: splitPhrases('groundnut, ground nut oil, monkey nut, pea nut, arachis, goober'),
  foods: ['pb'],
  dishes: splitPhrases(`pbj, satay, pad thai, kung pao, gado gado, bamba, snickers, reese's,
    trail mix, crunchy nut`),
  claims: ['nut free'],
  crossContacts: ['mixed nuts'],
};

export const SESAME_VOCABULARY: Vocabulary = {
  ...EMPTY_VOCABULARY,
  names: ['sesame'],
  derivatives: splitPhrases('tahini, tahina, tehina, benne, gingelly, sesamol, sesamum, gomasio'),
  dishes: splitPhrases(`hummus, houmous, hommus, halva, halvah, baba ganoush, baba ghanoush,
    za'atar, zaatar, dukkah, furikake, everything bagel, simit`),
};
