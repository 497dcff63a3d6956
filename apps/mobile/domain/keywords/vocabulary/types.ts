/** The phrases of one trigger. List the singular only: plurals match too. */
export interface Vocabulary {
  /** Words for the whole trigger. Negating one is a claim: "dairy-free pizza" has no dairy. */
  names: readonly string[];
  /** Ingredients made from the trigger. They match in spite of a claim. */
  derivatives: readonly string[];
  /** Foods that are the trigger, unless a claim says that they imitate it: "vegan cheese". */
  foods: readonly string[];
  /** Foods whose usual recipe has the trigger. A claim or a stated recipe overrides that. */
  dishes: readonly string[];
  /** Foods that often, but not always, carry the trigger. They match as "may contain". */
  crossContacts: readonly string[];
  /** Phrases which say that the food beside them lacks the trigger, such as "vegan". */
  claims: readonly string[];
  /** Phrases that contain a keyword but not the trigger, such as "oat latte". */
  exclusions: readonly string[];
}

export const EMPTY_VOCABULARY: Vocabulary = {
  names: [],
  derivatives: [],
  foods: [],
  dishes: [],
  crossContacts: [],
  claims: [],
  exclusions: [],
};
