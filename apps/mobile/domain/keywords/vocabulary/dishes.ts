import { splitPhrases } from './phraseLists';

// Foods whose usual recipe has several triggers. Each list is part of those triggers' vocabularies.

export const DAIRY_GLUTEN_DISHES = splitPhrases(`pizza, calzone, croissant, cheeseburger,
  grilled cheese, mac and cheese, mac n cheese, quesadilla, naan, scone, biscuit, shortbread,
  bechamel, pastry, spanakopita, baklava, pain au chocolat, pierogi,
  tuna melt, patty melt, reuben, garlic bread, pasty, teacake, hot cross bun, apple crumble,
  rhubarb crumble, fruit crumble, fish pie, pot pie, banoffee pie, cream pie, ice cream cone,
  custard cream, kraft mac, big mac, mcmuffin, cheez it, goldfish, kit kat, kitkat, twix, maltesers,
  mars bar, kinder bueno, ferrero rocher, horlicks, ovaltine`);

export const DAIRY_EGG_DISHES = splitPhrases(`custard, eggnog, flan, creme brulee, frittata,
  hollandaise, bearnaise, souffle, mousse, ranch, caesar, eton mess, cobb salad, creme egg`);

export const DAIRY_EGG_GLUTEN_DISHES = splitPhrases(`pancake, waffle, crepe, french toast, quiche,
  lasagna, lasagne, carbonara, tortellini, cake, cupcake, cheesecake, muffin, brownie, cookie,
  donut, doughnut, brioche, danish, eclair, tiramisu, cinnamon roll, bread pudding,
  yorkshire pudding, sticky toffee pudding, toad in the hole, victoria sponge, trifle, profiterole,
  banana bread, pumpkin pie, pecan pie, key lime pie, moussaka, benedict, eggo`);

/** Contain the name of a dish above but have no dairy and no egg. */
export const DAIRY_EGG_EXCLUSIONS = splitPhrases(`rice cake, corn cake, oat cake, english muffin,
  custard apple, waffle fries, pancake syrup`);

export const ANIMAL_FREE_CLAIMS = splitPhrases('vegan, plant based');
