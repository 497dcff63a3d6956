import { splitPhrases } from './phraseLists';

// Foods whose usual recipe has several triggers. Each list is part of those triggers' vocabularies.

export const DAIRY_GLUTEN_DISHES = splitPhrases(`pizza, calzone, croissant, cheeseburger,
  grilled cheese, mac and cheese, mac n cheese, quesadilla, naan, scone, biscuit, shortbread,
  bechamel, pastry, spanakopita, baklava, pain au chocolat, pierogi,
  tuna melt, patty melt`);

export const DAIRY_EGG_DISHES = splitPhrases(`custard, eggnog, flan, creme brulee, frittata,
  hollandaise, bearnaise, souffle, mousse, ranch, caesar`);

export const DAIRY_EGG_GLUTEN_DISHES = splitPhrases(`pancake, waffle, crepe, french toast, quiche,
  lasagna, lasagne, carbonara, tortellini, cake, cupcake, cheesecake, muffin, brownie, cookie,
  donut, doughnut, brioche, danish, eclair, tiramisu, cinnamon roll, bread pudding,
  yorkshire pudding`);

/** Contain "cake" or "muffin" but have no dairy and no egg. */
export const PLAIN_CAKES = splitPhrases('rice cake, corn cake, oat cake, english muffin');

export const ANIMAL_FREE_CLAIMS = splitPhrases('vegan, plant based');
