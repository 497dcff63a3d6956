import {
  ANIMAL_FREE_CLAIMS,
  DAIRY_EGG_DISHES,
  DAIRY_EGG_GLUTEN_DISHES,
  DAIRY_EGG_EXCLUSIONS,
} from './dishes';
import { combinePhrases, splitPhrases } from './phraseLists';
import { EMPTY_VOCABULARY, type Vocabulary } from './types';

export const EGG_VOCABULARY: Vocabulary = {
  ...EMPTY_VOCABULARY,
  names: ['egg'],
  derivatives: splitPhrases(`albumen, albumin, ovalbumin, ovomucoid, ovomucin, ovoglobulin,
    ovotransferrin, lysozyme, livetin, vitellin, e1105`),
  foods: splitPhrases(`yolk, omelet, omelette, huevos, eggy`),
  dishes: [
    ...splitPhrases(`shakshuka, mayonnaise, mayo, aioli, salad cream, tartar sauce,
      thousand island, coleslaw, potato salad, tuna salad, meringue, pavlova, macaron, macaroon,
      nougat, lemon curd, challah, fried rice, pad thai, meatloaf, meatball, crab cake,
      spanish tortilla, coronation chicken, swiss roll, pad see ew`),
    ...DAIRY_EGG_DISHES,
    ...DAIRY_EGG_GLUTEN_DISHES,
  ],
  claims: [...ANIMAL_FREE_CLAIMS, 'eggless', 'egg less'],
  exclusions: [
    ...splitPhrases(`egg plant, egg replacer, flax egg, chia egg, chocolate egg, easter egg,
      fish egg, milk albumin, tofu omelet, danish blue, custard cream`),
    ...DAIRY_EGG_EXCLUSIONS,
  ],
};

export const FISH_VOCABULARY: Vocabulary = {
  ...EMPTY_VOCABULARY,
  names: ['fish'],
  derivatives: splitPhrases('isinglass, surimi, garum, katsuobushi, cod liver oil'),
  foods: splitPhrases(`anchovy, barramundi, bass, basa, bonito, branzino, bream, carp, catfish,
    arctic char, cod, codfish, eel, flounder, grouper, haddock, hake, halibut, herring, hoki,
    kipper, lox, gravlax, mackerel, mahi, monkfish, perch, pilchard, plaice, pollock, pollack,
    rockfish, salmon, sardine, seabass, skipjack, snapper, sole, sprat, swordfish, tilapia,
    trout, tuna, turbot, albacore, walleye, whitebait, whitefish, whiting, yellowtail, caviar,
    roe`),
  dishes: splitPhrases(`sushi, sashimi, poke, ceviche, dashi, nam pla, worcestershire,
    worcester sauce, caesar, nicoise, puttanesca, kedgeree, taramasalata, imitation crab,
    crab stick, pad thai, california roll`),
  crossContacts: ['seafood'],
  claims: [...ANIMAL_FREE_CLAIMS, 'vegetarian'],
  exclusions: [
    ...combinePhrases('shell, cray, cuttle, jelly, swedish', 'fish'),
    ...combinePhrases('avocado, cucumber, vegetable', 'sushi'),
    ...combinePhrases('sushi', 'rice, nori, ginger, vinegar'),
  ],
};

export const SHELLFISH_VOCABULARY: Vocabulary = {
  ...EMPTY_VOCABULARY,
  names: ['shellfish', 'shell fish'],
  derivatives: splitPhrases(
    'crustacean, crustacea, mollusk, mollusc, krill, chitosan, glucosamine',
  ),
  foods: splitPhrases(`shrimp, prawn, scampi, crab, lobster, langoustine, crayfish, crawfish,
    crawdad, clam, cockle, mussel, oyster, scallop, abalone, conch, whelk, snail, escargot,
    squid, calamari, cuttlefish, octopus, seafood`),
  dishes: splitPhrases(`paella, gumbo, cioppino, bouillabaisse, tom yum`),
  claims: [...ANIMAL_FREE_CLAIMS, 'vegetarian'],
  exclusions: splitPhrases('oyster mushroom, oyster cracker, lobster mushroom, crab apple'),
};
