import {
  BABY_ID,
  buildBottleFeed,
  buildDiary,
  buildId,
  buildMeal,
  buildMilkBatch,
  buildNursingFeed,
  buildOtherFactor,
  buildSolidFeed,
  buildSymptom,
} from '@/testing/factories';

import { buildBabyDeletionChanges } from './babyChanges';

describe('buildBabyDeletionChanges', () => {
  it('deletes each kind of entry of the baby, then the baby', () => {
    const diary = buildDiary({
      bottleFeeds: [buildBottleFeed()],
      nursingFeeds: [buildNursingFeed()],
      solidFeeds: [buildSolidFeed()],
      symptoms: [buildSymptom()],
      otherFactors: [buildOtherFactor()],
    });

    const changes = buildBabyDeletionChanges(diary, BABY_ID);

    expect(changes.map(({ collection }) => collection)).toEqual([
      'bottleFeeds',
      'nursingFeeds',
      'solidFeeds',
      'symptoms',
      'otherFactors',
      'babies',
    ]);
  });

  it("keeps the parent's meals and the other baby's entries", () => {
    const diary = buildDiary({
      meals: [buildMeal()],
      symptoms: [buildSymptom({ babyId: buildId() })],
    });

    expect(buildBabyDeletionChanges(diary, BABY_ID)).toEqual([
      { type: 'delete', collection: 'babies', id: BABY_ID },
    ]);
  });

  it('does not return the milk that a deleted twin drank to its batch', () => {
    const batch = buildMilkBatch({ volumeMl: 120 });
    const bottleFeeds = [
      buildBottleFeed({ batchId: batch.id, volumeMl: 60 }),
      buildBottleFeed({ batchId: batch.id, volumeMl: 40, babyId: buildId() }),
    ];

    const [change] = buildBabyDeletionChanges(
      buildDiary({ milkBatches: [batch], bottleFeeds }),
      BABY_ID,
    );

    expect(change.record).toEqual({ ...batch, deletedBabiesVolumeMl: 60 });
  });
});
