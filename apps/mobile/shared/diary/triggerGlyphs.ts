import Apple from 'lucide-react-native/icons/apple';
import Bean from 'lucide-react-native/icons/bean';
import Beef from 'lucide-react-native/icons/beef';
import Carrot from 'lucide-react-native/icons/carrot';
import Cherry from 'lucide-react-native/icons/cherry';
import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import Cookie from 'lucide-react-native/icons/cookie';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Leaf from 'lucide-react-native/icons/leaf';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import Pill from 'lucide-react-native/icons/pill';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Soup from 'lucide-react-native/icons/soup';
import Sprout from 'lucide-react-native/icons/sprout';
import Wheat from 'lucide-react-native/icons/wheat';

import type { TriggerIcon } from '@/domain/triggers';
import { Peanut, Seeds } from '@/shared/icons/glyphs';
import type { Glyph } from '@/shared/icons/types';

export const TRIGGER_GLYPHS: Record<TriggerIcon, Glyph> = {
  dairy: Milk,
  soy: Bean,
  egg: Egg,
  gluten: Wheat,
  tree_nuts: Nut,
  peanuts: Peanut,
  corn: Popcorn,
  sesame: Seeds,
  fish: Fish,
  shellfish: Shrimp,
  sprout: Sprout,
  coffee: Coffee,
  citrus: Citrus,
  cherry: Cherry,
  beef: Beef,
  drumstick: Drumstick,
  cookie: Cookie,
  leaf: Leaf,
  soup: Soup,
  bean: Bean,
  apple: Apple,
  carrot: Carrot,
  flame: Flame,
  pill: Pill,
};
