import { buildBottleFeed, buildDiary, buildId, buildMilkBatch } from '@/testing/factories';
import { buildPastMeal, DAIRY_ID, getPastTime, SOY_ID } from '@/testing/signalFactories';

import {
  findBatch,
  findBatchError,
  findBottleError,
  getBatchBalance,
  getBatchDiet,
  getUnfinishedBatches,
  recordDeletedBabyVolumes,
} from './milk';
import { convertToMl } from './volume';

function buildBatchDiary(batchVolumeMl, bottleVolumesMl, batchOverrides = {}) {
  const expressedAt = getPastTime(1, 12);
  const batch = buildMilkBatch({ expressedAt, volumeMl: batchVolumeMl, ...batchOverrides });
  const bottles = bottleVolumesMl.map((volumeMl) =>
    buildBottleFeed({ batchId: batch.id, volumeMl }),
  );
  return { batch, bottles, diary: buildDiary({ milkBatches: [batch], bottleFeeds: bottles }) };
}

describe('getBatchBalance', () => {
  it.each([
    [100, [], 100, 'stored'],
    [2, [], 2, 'stored'],
    [100, [60], 40, 'partly_used'],
    [100, [96], 4, 'partly_used'],
    [120, [60, 60], 0, 'used'],
    [100, [80, 80], 0, 'used'],
  ])('of %i ml after bottles %j leaves %i ml, %s', (volumeMl, bottlesMl, remainingMl, status) => {
    const { diary, batch } = buildBatchDiary(volumeMl, bottlesMl);

    expect(getBatchBalance(diary, batch)).toEqual({ batch, remainingMl, status });
  });

  it.each([
    [4, [1, 1, 1, 1]],
    [3, [1.5, 1.5]],
  ])('is used when %s oz is fed as %j oz', (batchOunces, bottleOunces) => {
    const bottlesMl = bottleOunces.map((ounces) => convertToMl(ounces, 'oz'));
    const { diary, batch } = buildBatchDiary(convertToMl(batchOunces, 'oz'), bottlesMl);

    expect(getBatchBalance(diary, batch)).toMatchObject({ remainingMl: 0, status: 'used' });
  });

  it('follows a bottle that is edited and then deleted', () => {
    const { diary, batch, bottles } = buildBatchDiary(100, [60]);
    const bottleLists = [bottles, [{ ...bottles[0], volumeMl: 40 }], []];

    const balances = bottleLists.map((bottleFeeds) =>
      getBatchBalance({ ...diary, bottleFeeds }, batch),
    );

    expect(balances.map((balance) => balance.remainingMl)).toEqual([40, 60, 100]);
  });

  it('reports a discarded batch', () => {
    const { diary, batch } = buildBatchDiary(100, [60], { discardedAt: getPastTime(0, 8) });

    expect(getBatchBalance(diary, batch).status).toBe('discarded');
  });

  it("does not return a deleted baby's milk to the batch", () => {
    const { diary, bottles } = buildBatchDiary(120, [60, 20]);

    const [batch] = recordDeletedBabyVolumes(diary, [bottles[0]]);

    expect(getBatchBalance({ ...diary, bottleFeeds: [bottles[1]] }, batch).remainingMl).toBe(40);
  });
});

describe('getUnfinishedBatches', () => {
  it('lists batches with milk left, oldest first', () => {
    const [newer, older, used] = [1, 2, 3].map((daysAgo) =>
      buildMilkBatch({ expressedAt: getPastTime(daysAgo, 8) }),
    );
    const diary = buildDiary({
      milkBatches: [newer, older, used, buildMilkBatch({ discardedAt: getPastTime(0, 8) })],
      bottleFeeds: [buildBottleFeed({ batchId: used.id, volumeMl: used.volumeMl })],
    });

    expect(getUnfinishedBatches(diary).map(({ batch }) => batch)).toEqual([older, newer]);
  });

  it("returns the edited bottle's volume to its used batch", () => {
    const { diary, batch, bottles } = buildBatchDiary(100, [60, 40]);

    expect(getUnfinishedBatches(diary, bottles[0])).toMatchObject([{ batch, remainingMl: 60 }]);
  });

  it("lists the edited bottle's discarded batch", () => {
    const { diary, bottles } = buildBatchDiary(100, [60], { discardedAt: getPastTime(0, 8) });

    expect(getUnfinishedBatches(diary, bottles[0])).toHaveLength(1);
  });
});

it('finds no batch for the id of a deleted one', () => {
  expect(findBatch(buildBatchDiary(100, []).diary, buildId())).toBeUndefined();
});

describe('getBatchDiet', () => {
  const expressedAt = getPastTime(1, 17);

  it.each([
    [1.99, false],
    [2, true],
    [24, true],
    [24.01, false],
  ])('with a meal %s h before pumping has isLogged %s', (hours, expected) => {
    const diary = buildDiary({ meals: [buildPastMeal(1, 17 - hours)] });

    expect(getBatchDiet(diary, expressedAt).isLogged).toBe(expected);
  });

  it('lists each existing trigger once', () => {
    const meals = [
      buildPastMeal(1, 8, [SOY_ID, buildId()]),
      buildPastMeal(1, 13, [DAIRY_ID, SOY_ID]),
    ];

    const { triggers } = getBatchDiet(buildDiary({ meals }), expressedAt);

    expect(triggers.map((trigger) => trigger.name)).toEqual(['Dairy', 'Soy']);
  });

  it('reports a meal without tags as a logged diet', () => {
    const diary = buildDiary({ meals: [buildPastMeal(1, 8, [])] });

    expect(getBatchDiet(diary, expressedAt)).toEqual({ isLogged: true, triggers: [] });
  });
});

describe('findBottleError', () => {
  it.each([
    ['the fourth 1 oz bottle of a 4 oz batch', 118, [30, 30, 30], 30, null],
    ['3 ml over the remainder', 100, [60], 43, null],
    ['4 ml over the remainder', 100, [60], 44, { code: 'exceeds_remaining', remainingMl: 40 }],
    ['1 ml of a used batch', 100, [100], 1, { code: 'exceeds_remaining', remainingMl: 0 }],
  ])('checks %s', (_, batchVolumeMl, bottlesMl, volumeMl, expectedError) => {
    const { diary, batch } = buildBatchDiary(batchVolumeMl, bottlesMl);

    const error = findBottleError(diary, buildBottleFeed({ batchId: batch.id, volumeMl }));

    expect(error).toEqual(expectedError);
  });

  it('does not count the edited bottle against its own batch', () => {
    const { diary, bottles } = buildBatchDiary(100, [60]);

    expect(findBottleError(diary, { ...bottles[0], volumeMl: 100 }, bottles[0])).toBeNull();
  });

  it('checks the full volume of a bottle that moves to another batch', () => {
    const { diary, batch } = buildBatchDiary(100, [60]);
    const editedBottle = buildBottleFeed({ batchId: buildId(), volumeMl: 60 });

    const error = findBottleError(diary, { ...editedBottle, batchId: batch.id }, editedBottle);

    expect(error).toEqual({ code: 'exceeds_remaining', remainingMl: 40 });
  });

  it('accepts an unchanged volume on an overdrawn batch', () => {
    const { diary, bottles } = buildBatchDiary(100, [80, 80]);

    expect(findBottleError(diary, bottles[0], bottles[0])).toBeNull();
  });

  it.each([
    [11.9, 'before_expressed'],
    [12, undefined],
  ])('for hour %s and milk expressed at 12:00 returns %s', (hour, expectedCode) => {
    const { diary, batch } = buildBatchDiary(100, []);
    const bottle = buildBottleFeed({ batchId: batch.id, fedAt: getPastTime(1, hour) });

    expect(findBottleError(diary, bottle)?.code).toBe(expectedCode);
  });

  it('accepts any volume from an unknown source', () => {
    expect(findBottleError(buildDiary(), buildBottleFeed({ volumeMl: 500 }))).toBeNull();
  });
});

describe('findBatchError', () => {
  it.each([
    [57, null],
    [56, { code: 'below_fed_volume', fedVolumeMl: 60 }],
  ])('checks %i ml against 60 ml fed, within the rounding tolerance', (volumeMl, expectedError) => {
    const { batch, diary } = buildBatchDiary(100, [60]);

    expect(findBatchError(diary, { ...batch, volumeMl }, batch)).toEqual(expectedError);
  });

  it('counts the volume that deleted babies drank', () => {
    const { batch, diary } = buildBatchDiary(100, [], { deletedBabiesVolumeMl: 60 });

    expect(findBatchError(diary, { ...batch, volumeMl: 30 }, batch)?.code).toBe('below_fed_volume');
  });

  it('accepts an overdrawn batch whose volume is unchanged', () => {
    const { batch, diary } = buildBatchDiary(100, [80, 80]);

    expect(findBatchError(diary, batch, batch)).toBeNull();
  });
});

it('accepts a bottle whose picked time is the minute in which its batch was expressed', () => {
  const { batch, diary } = buildBatchDiary(100, [], { expressedAt: '2027-01-12T12:00:40.000Z' });
  const bottle = buildBottleFeed({ batchId: batch.id, fedAt: '2027-01-12T12:00:00.000Z' });

  expect(findBottleError(diary, bottle)).toBeNull();
});
