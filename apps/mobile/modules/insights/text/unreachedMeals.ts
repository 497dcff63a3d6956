import { MILK_TRANSFER_END_HOURS, MILK_TRANSFER_START_HOURS } from '@/domain/milk';
import type { UnreachedMealsReason } from '@/domain/signals';

export const UNREACHED_MEALS_TITLE = 'Your meals aren’t counted yet';

export function explainUnreachedMeals(reason: UnreachedMealsReason, babyName: string): string {
  switch (reason) {
    case 'before_birth':
      return `They are all from before ${babyName} was born.`;
    case 'no_batch_bottles':
      return `${babyName} gets pumped milk, so a meal counts once you log a bottle from your stash, or a nursing feed.`;
    case 'no_meals_before_pumping':
      return `No meal was logged ${MILK_TRANSFER_START_HOURS}–${MILK_TRANSFER_END_HOURS} hours before the milk in ${babyName}’s bottles was pumped.`;
  }
}
