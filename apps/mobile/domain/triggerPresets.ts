import { splitPhrases } from './keywords/vocabulary/phraseLists';
import type { CustomTrigger } from './records';

export type TriggerPreset = Pick<CustomTrigger, 'name' | 'keywords' | 'icon' | 'tone'>;

function definePreset(
  name: string,
  icon: TriggerPreset['icon'],
  tone: TriggerPreset['tone'],
  keywordList: string,
): TriggerPreset {
  return { name, icon, tone, keywords: splitPhrases(keywordList) };
}

/** Common custom triggers. The name counts as a keyword, so no list repeats it. */
export const TRIGGER_PRESETS: readonly TriggerPreset[] = [
  definePreset(
    'Oats',
    'sprout',
    'teal',
    'oatmeal, porridge, granola, muesli, flapjack, oatly, cheerios',
  ),
  definePreset('Rice', 'soup', 'slate', 'risotto, sushi, congee, pilaf, paella, biryani, mochi'),
  definePreset(
    'Beef',
    'beef',
    'rose',
    'steak, veal, brisket, burger, hamburger, cheeseburger, meatball, meatloaf, bolognese, spag bol, pastrami',
  ),
  definePreset(
    'Chicken',
    'drumstick',
    'amber',
    'poultry, hot wings, buffalo wings, pollo, coq au vin',
  ),
  definePreset(
    'Legumes',
    'bean',
    'green',
    'bean, lentil, chickpea, garbanzo, pea, hummus, falafel, dal, dhal, lupin',
  ),
  definePreset(
    'Tomato',
    'cherry',
    'rose',
    'ketchup, marinara, passata, salsa, pico de gallo, bolognese, spag bol, pizza, lasagna, gazpacho',
  ),
  definePreset(
    'Citrus',
    'citrus',
    'amber',
    'orange, lemon, lime, grapefruit, mandarin, clementine, tangerine, satsuma, oj, lemonade, marmalade',
  ),
  definePreset(
    'Chocolate',
    'cookie',
    'lilac',
    'cocoa, cacao, choc, brownie, mocha, fudge, nutella',
  ),
  definePreset(
    'Caffeine',
    'coffee',
    'amber',
    `coffee, espresso, latte, cappuccino, americano, flat white, mocha, cold brew, tea,
    earl grey, matcha, chai, cola, coke, pepsi, energy drink, red bull`,
  ),
  definePreset('Coconut', 'leaf', 'blue', 'copra, mct oil, macaroon, pina colada, laksa'),
  definePreset(
    'Onion and garlic',
    'carrot',
    'lilac',
    'onion, garlic, shallot, leek, scallion, chive, aioli',
  ),
];
