import {
  buildDiary,
  buildFavorite,
  buildFood,
  buildMeal,
  buildSolidFeed,
  buildTrigger,
} from '@/testing/factories';

import { KEYWORDS_MAX_COUNT } from './limits';
import { buildTriggerDeletionChanges, buildTriggerMergeChanges } from './triggerChanges';
import { BUILT_IN_TRIGGER_BY_CODE } from './triggers';

const DAIRY_ID = BUILT_IN_TRIGGER_BY_CODE.dairy.id;
const source = buildTrigger({ name: 'Porridge', keywords: ['OATMEAL', 'muesli'] });

function buildTaggedDiary(triggerIds) {
  return buildDiary({
    triggers: [source],
    meals: [buildMeal({ triggerIds }), buildMeal({ triggerIds: [DAIRY_ID] })],
    favorites: [buildFavorite({ foods: [buildFood({ triggerIds })] })],
    solidFeeds: [buildSolidFeed({ triggerIds })],
  });
}

function listSavedTags(changes) {
  return changes
    .filter(({ record }) => record?.foods)
    .map(({ collection, record }) => [collection, record.foods[0].triggerIds]);
}

describe('buildTriggerMergeChanges', () => {
  it('moves the tag in meals, favorites and solids', () => {
    const changes = buildTriggerMergeChanges(buildTaggedDiary([source.id]), source.id, DAIRY_ID);

    expect(listSavedTags(changes)).toEqual([
      ['meals', [DAIRY_ID]],
      ['favorites', [DAIRY_ID]],
      ['solidFeeds', [DAIRY_ID]],
    ]);
  });

  it('leaves one tag on a food that had both', () => {
    const diary = buildTaggedDiary([DAIRY_ID, source.id]);

    const changes = buildTriggerMergeChanges(diary, source.id, DAIRY_ID);

    expect(listSavedTags(changes)[0]).toEqual(['meals', [DAIRY_ID]]);
  });

  it('deletes the source last and names the target', () => {
    const changes = buildTriggerMergeChanges(buildTaggedDiary([source.id]), source.id, DAIRY_ID);

    expect(changes.at(-1)).toEqual({
      type: 'delete',
      collection: 'triggers',
      id: source.id,
      mergedIntoId: DAIRY_ID,
    });
  });

  it('gives a custom target the name and keywords that it lacks', () => {
    const target = buildTrigger({ name: 'Oats', keywords: ['oatmeal'] });

    const [change] = buildTriggerMergeChanges(
      buildDiary({ triggers: [source, target] }),
      source.id,
      target.id,
    );

    expect(change.record).toEqual({ ...target, keywords: ['oatmeal', 'Porridge', 'muesli'] });
  });

  it('keeps the target within the keyword limit', () => {
    const keywords = Array.from({ length: KEYWORDS_MAX_COUNT - 1 }, (_, index) => `word ${index}`);
    const target = buildTrigger({ keywords });

    const [change] = buildTriggerMergeChanges(
      buildDiary({ triggers: [source, target] }),
      source.id,
      target.id,
    );

    expect(change.record.keywords).toEqual([...keywords, 'Porridge']);
  });
});

describe('buildTriggerDeletionChanges', () => {
  it('removes only that tag from meals, favorites and solids', () => {
    const changes = buildTriggerDeletionChanges(buildTaggedDiary([source.id, DAIRY_ID]), source.id);

    expect(listSavedTags(changes)).toEqual([
      ['meals', [DAIRY_ID]],
      ['favorites', [DAIRY_ID]],
      ['solidFeeds', [DAIRY_ID]],
    ]);
    expect(changes.at(-1)).toEqual({ type: 'delete', collection: 'triggers', id: source.id });
  });
});
