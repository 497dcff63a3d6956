import {
  ANIMAL_FREE_CLAIMS,
  DAIRY_EGG_DISHES,
  DAIRY_EGG_GLUTEN_DISHES,
  DAIRY_GLUTEN_DISHES,
  DAIRY_EGG_EXCLUSIONS,
} from './dishes';
import { PLANT_MILK_SOURCES } from './lookalikes';
import { combinePhrases, joinPhrases, splitPhrases } from './phraseLists';
import { EMPTY_VOCABULARY, type Vocabulary } from './types';

const MILK_DRINKS = 'latte, cappuccino, flat white, macchiato, mocha, cortado, hot chocolate';
// Hazelnut and pistachio are absent: before "latte" they name a syrup, not the milk.
const COFFEE_MILK_SOURCES = 'almond, cashew, coconut, hemp, oat, oatly, rice, soy, soya';
const COFFEE_PLANT_MILKS = 'almond milk, coconut milk, oat milk, soy milk, soya milk';
const PLANT_BRANDS = `alpro, daiya, earth balance, kite hill, miyoko's, oatly, silk, violife`;
/** Dishes whose only dairy is their cheese. */
const CHEESE_DISHES = 'pizza, calzone, nachos, enchilada, greek salad, pesto';

export const DAIRY_VOCABULARY: Vocabulary = {
  ...EMPTY_VOCABULARY,
  names: ['dairy'],
  derivatives: splitPhrases(`whey, casein, caseinate, lactose, lactalbumin, lactoglobulin,
    lactoferrin, lactoserum, milkfat, butterfat, butteroil, ghee, cow's milk, goat's milk,
    sheep's milk, buffalo milk, galactooligosaccharide, recaldent`),
  foods: splitPhrases(`milk, buttermilk, butter, buttered, cream, creamer, sour cream,
    whipped cream, heavy cream, creme fraiche, half and half, ice cream, yogurt, yoghurt,
    yogourt, kefir, skyr, quark, labneh, curd, cheese, cream cheese, cottage cheese, fromage,
    queso, asiago, brie, burrata, camembert, cheddar, chevre, colby, comte, cotija, edam,
    emmental, emmentaler, feta, fontina, gorgonzola, gouda, grana padano, gruyere, halloumi,
    havarti, manchego, mascarpone, monterey jack, mozzarella, muenster, paneer, parm, parmesan,
    parmigiano, pecorino, pepper jack, provolone, raclette, ricotta, romano, roquefort, stilton,
    milk chocolate, hazelnut milk chocolate, nut milk chocolate, actimel, activia, babybel,
    cheestring, chobani, dairylea, kerrygold, laughing cow, lurpak, petits filous, velveeta, yakult,
    yoplait`),
  dishes: [
    ...splitPhrases(`buttercream, butterscotch, creamed, cheesy, gelato, sundae, sherbet, kulfi,
      froyo, lassi, milkshake, frappuccino, cafe au lait, white chocolate, peanut butter cup,
      nutella, fudge, toffee, dulce de leche, ganache, pudding, panna cotta, parfait, alfredo,
      fondue, gratin, risotto, chowder, bisque, stroganoff, pesto, tzatziki, raita, korma,
      tikka masala, nachos, enchilada, caprese, greek salad, mashed potato, ravioli, formula,
      creamy soup, creamy sauce, creamy pasta, creamy chicken, creamy mushroom,
      creamy tomato, coconut cream pie, buttery, cheesey, milky, dauphinoise, chicken tikka,
      shepherd's pie, cottage pie, bangers and mash, sausage and mash, ham and swiss, hot choc,
      hot cocoa, mcflurry, ben and jerry's, haagen dazs, cadbury, hershey's, m and m, m and ms,
      reese's, snickers`),
    ...splitPhrases(MILK_DRINKS),
    ...DAIRY_GLUTEN_DISHES,
    ...DAIRY_EGG_DISHES,
    ...DAIRY_EGG_GLUTEN_DISHES,
  ],
  claims: [...ANIMAL_FREE_CLAIMS, ...splitPhrases('df, d/f, dairy alternative, pareve, parve')],
  exclusions: [
    ...combinePhrases(COFFEE_MILK_SOURCES, `${MILK_DRINKS}, hot choc, hot cocoa, creamer`),
    ...combinePhrases(
      COFFEE_MILK_SOURCES,
      `milk latte, milk cappuccino, milk flat white, milk macchiato, milk mocha, milk cortado,
      milk hot chocolate, milk hot choc, milk hot cocoa, milk creamer, milk yogurt, milk yoghurt,
      milk ice cream, milk kefir, milk cheese, milk pudding`,
    ),
    ...joinPhrases(MILK_DRINKS, ['', ',', '(', 'with', 'w', 'w/'], COFFEE_PLANT_MILKS),
    ...joinPhrases(MILK_DRINKS, ['(', 'with'], 'oat, soy'),
    ...joinPhrases(CHEESE_DISHES, ['', ',', '(', 'with'], 'no cheese'),
    ...joinPhrases(CHEESE_DISHES, ['', ',', '('], 'without cheese, w/o cheese'),
    ...combinePhrases('no cheese, cheese free, cheeseless', CHEESE_DISHES),
    ...combinePhrases(
      PLANT_BRANDS,
      `milk, butter, cream, creamer, cheese, cream cheese, cheddar, mozzarella, yogurt, yoghurt,
      ice cream, custard, latte, buttery spread`,
    ),
    ...combinePhrases(
      'almond, almond milk, coconut milk, oat, oat milk, soy, soy milk',
      `iced latte, decaf latte, chai latte, matcha latte, vanilla latte, caramel latte,
      pumpkin spice latte`,
    ),
    ...combinePhrases(PLANT_MILK_SOURCES, 'milk chocolate'),
    ...combinePhrases('cashew, oat, soy, soya, tofu', 'cream cheese, ice cream, sour cream'),
    ...combinePhrases('bean, soy, soya, soybean, lime, orange', 'curd'),
    ...combinePhrases('creamed', 'coconut, honey, corn'),
    ...splitPhrases(`chia pudding, black pudding, fish cake, crab cake, soy formula, nice cream,
      romano bean, romano pepper, white pudding, cookie butter, pizza sauce, pizza base,
      pizza dough, amino acid formula, ripple milk, angel food cake, jaffa cake`),
    ...DAIRY_EGG_EXCLUSIONS,
  ],
};
