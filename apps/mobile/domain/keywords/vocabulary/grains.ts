import { DAIRY_EGG_GLUTEN_DISHES, DAIRY_GLUTEN_DISHES } from './dishes';
import { combinePhrases, splitPhrases } from './phraseLists';
import { EMPTY_VOCABULARY, type Vocabulary } from './types';

const GLUTEN_FREE_PASTA_SOURCES = `bean, buckwheat, cassava, chickpea, corn, edamame, konjac,
  lentil, pea, quinoa, rice, zucchini`;

export const GLUTEN_VOCABULARY: Vocabulary = {
  ...EMPTY_VOCABULARY,
  names: ['gluten'],
  derivatives: splitPhrases(`wheat, barley, rye, spelt, triticale, triticum, durum, semolina,
    farina, farro, emmer, einkorn, kamut, khorasan, freekeh, bulgur, bulghur, malt, malted, seitan,
    atta, maida, brewer's yeast`),
  foods: splitPhrases(`flour, wholemeal, graham, couscous`),
  dishes: [
    ...splitPhrases(`bread, breaded, breadcrumb, breadstick, panko, crouton, rusk, toast,
      toastie, sandwich, panini, wrap, burrito, tortilla, bagel, baguette, bun, dinner roll,
      ciabatta, focaccia, sourdough, pumpernickel, challah, flatbread, cornbread, gingerbread,
      pita, pitta, roti, chapati, paratha, matzo, crumpet, bruschetta, cracker, saltine,
      pretzel, wafer, biscotti, oreo, churro, pie, tart, strudel, cobbler, dough,
      batter, battered, tempura, schnitzel, chicken nugget, fish finger, fish stick, stuffing,
      burger, hamburger, hot dog, pasta, spaghetti, macaroni, penne, fusilli, rigatoni, rotini,
      farfalle, fettuccine, linguine, tagliatelle, orzo, ravioli, gnocchi, tabbouleh, noodle,
      ramen, udon, soba, lo mein, chow mein, dumpling, gyoza, wonton, egg roll, samosa,
      empanada, phyllo, filo, soy sauce, soya sauce, shoyu, teriyaki, hoisin, beer, ale, lager,
      stout, weetabix, bran flakes, raisin bran, blt, pbj, pb and j, pb and jelly,
      peanut butter and jelly, ham sub, italian sub, tuna sub, turkey sub,
      hoagie, gyro, sloppy joe, butty, sarnie, bap, bacon roll,
      sausage roll, spring roll, swiss roll, spag bol, scotch egg, fish and chips, fried chicken,
      chicken tender, popcorn chicken, corn dog, onion ring, meatball, meatloaf, fajita, fruit loaf,
      digestives, hobnob, rich tea, ginger nut, ritz, triscuit, ryvita, shreddies, special k,
      grape nuts, marmite, vegemite, guinness, whopper, mcnugget`),
    ...DAIRY_GLUTEN_DISHES,
    ...DAIRY_EGG_GLUTEN_DISHES,
  ],
  // Oats have no gluten of their own, but are usually grown and milled beside wheat.
  crossContacts: splitPhrases(`rolled oats, whole oats, wholegrain oats, whole grain oats,
    oat flakes, oat flour, oat bran`),
  claims: splitPhrases('gf, g/f, flourless, grain free, bunless, no bun, banza, schar'),
  exclusions: [
    ...combinePhrases(GLUTEN_FREE_PASTA_SOURCES, 'pasta, noodle, spaghetti, penne, fusilli'),
    ...combinePhrases('corn, maize, cassava, almond flour, cassava flour', 'tortilla, wrap'),
    ...combinePhrases('rice, corn, oat', 'cake, cracker, wafer, malt'),
    ...combinePhrases('almond flour, coconut flour, rice flour', 'bread, cake, cookie, pancake'),
    ...combinePhrases('glass, kelp, shirataki, sweet potato', 'noodle'),
    ...combinePhrases('ginger, root', 'ale, beer'),
    ...splitPhrases(`buck wheat, wheat grass, barley grass, corn gluten, maize gluten,
      corn semolina, maize semolina, rice semolina, tortilla chip, lettuce wrap, spaghetti squash,
      pasta sauce, spaghetti sauce, pizza sauce, burrito bowl, shepherd's pie, cottage pie,
      prawn cracker, tart cherry, tart apple, danish blue, waffle fries, tamari soy sauce,
      pancake syrup, pie spice, spanish tortilla, rice paper wrap, lettuce wrap burger,
      digestive enzyme, digestive tea, fajita seasoning, fajita bowl`),
  ],
};

export const CORN_VOCABULARY: Vocabulary = {
  ...EMPTY_VOCABULARY,
  names: ['corn'],
  derivatives: splitPhrases(`maize, cornstarch, cornflour, cornmeal, corn syrup, hfcs, maltodextrin,
    dextrose, dextrin, masa, hominy, zein`),
  foods: splitPhrases(`sweetcorn, popcorn, cornflakes, polenta, grits`),
  dishes: splitPhrases(`cornbread, tortilla chip, nachos, taco, tostada, taquito, tamale,
    enchilada, arepa, pupusa, pozole, elote, succotash, hush puppy, doritos, fritos, cheetos,
    frosties, frosted flakes, crunchy nut, chips and salsa, chips and guac`),
  exclusions: [
    ...combinePhrases('tapioca, potato, rice, wheat, cassava', 'maltodextrin, dextrose, dextrin'),
    ...combinePhrases(
      'maltodextrin (, maltodextrin (from, dextrose (',
      'tapioca, potato, rice, wheat',
    ),
    ...splitPhrases('pepper corn, corn beef, barley corn, soy grits, taco seasoning, taco sauce'),
  ],
};
