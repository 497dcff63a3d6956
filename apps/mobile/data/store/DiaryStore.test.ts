import { buildSaveChange } from '@/domain/changes';
import { BABY_ID, buildDiary, buildMeal, buildNursingFeed } from '@/testing/factories';
import { USER_ID } from '@/testing/fakeApi';
import { startSyncedDevice } from '@/testing/testDevice';

const NAMESPACE = `milktrail/users/${USER_ID}/`;
const MEALS_SHARD_KEY = `${NAMESPACE}records/meals/2027-01-1`;

function listQuarantinedTexts(device) {
  return [...device.storage.values]
    .filter(([key]) => key.includes('/quarantine/'))
    .map(([, text]) => text);
}

describe('saving', () => {
  it('keeps an offline entry across a restart', async () => {
    const { device } = await startSyncedDevice();
    const meal = buildMeal();
    device.isOffline = true;
    await device.saveRecord('meals', meal);

    await device.restart();

    expect(device.diary.meals).toEqual([meal]);
    expect(device.queue.has(meal.id)).toBe(true);
  });

  it('writes one value that holds only the saved record', async () => {
    const { device } = await startSyncedDevice({ meals: [buildMeal(), buildMeal()] });
    const meal = buildMeal();
    const multiSet = jest.spyOn(device.storage, 'multiSet');
    device.isOffline = true;

    await device.saveRecord('meals', meal);

    const text = JSON.stringify({ version: 1, data: { change: buildSaveChange('meals', meal) } });
    expect(multiSet.mock.calls).toEqual([[[[`${NAMESPACE}queue/${meal.id}`, text]]]]);
  });

  it('rejects and shows nothing when the storage write fails', async () => {
    const { device } = await startSyncedDevice();
    jest.spyOn(device.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));

    await expect(device.saveRecord('meals', buildMeal())).rejects.toThrow('Disk full');

    expect(device.diary.meals).toEqual([]);
  });

  it('refuses a value that Android could not read back', async () => {
    const { device } = await startSyncedDevice();

    const saving = device.saveRecord('meals', buildMeal({ name: 'a'.repeat(700_000) }));

    await expect(saving).rejects.toThrow('limit 660000');
  });

  it('keeps a list sorted by time, then id, also after a restart', async () => {
    const times = ['2027-01-12T10:00', '2026-12-31T23:59', '2027-01-12T10:00', '2027-01-02T00:00'];
    const meals = times.map((time) => buildMeal({ eatenAt: `${time}:00.000Z` }));
    const { device } = await startSyncedDevice();
    for (const meal of meals) await device.saveRecord('meals', meal);
    const mealsBeforeRestart = device.diary.meals;

    await device.restart();

    expect(mealsBeforeRestart).toEqual(buildDiary({ meals }).meals);
    expect(device.diary.meals).toEqual(mealsBeforeRestart);
  });

  it('keeps the identity of a list that did not change', async () => {
    const { device } = await startSyncedDevice({ meals: [buildMeal()] });
    const { meals } = device.diary;

    await device.saveRecord('nursingFeeds', buildNursingFeed({ babyId: BABY_ID }));

    expect(device.diary.meals).toBe(meals);
  });

  it('keeps the identity of the diary when the server confirms a save', async () => {
    const { device } = await startSyncedDevice();
    device.isOffline = true;
    await device.saveRecord('meals', buildMeal());
    const { diary } = device;

    await device.reconnect();

    expect(device.diary).toBe(diary);
  });

  it('keeps one copy of a record that a restart left in two shards', async () => {
    const meal = buildMeal();
    const movedMeal = { ...meal, eatenAt: '2026-12-01T08:00:00.000Z' };
    const { device } = await startSyncedDevice({ meals: [meal] });
    jest.spyOn(device.storage, 'multiRemove').mockRejectedValueOnce(new Error('Terminated'));
    await device.saveRecord('meals', movedMeal);

    await device.restart();

    expect(device.diary.meals).toEqual([movedMeal]);
    expect(device.storage.values.has(MEALS_SHARD_KEY)).toBe(false);
  });
});

describe.each([
  ['truncated', '{"version":1,"data":[{"id":'],
  ['of another format version', '{"version":2,"data":[]}'],
])('a shard that is %s', (_, text) => {
  async function restartWithUnreadableShard() {
    const meal = buildMeal();
    const { device } = await startSyncedDevice({ meals: [meal] });
    device.storage.values.set(MEALS_SHARD_KEY, text);
    await device.restart();
    return { device, meal };
  }

  it('is quarantined unchanged', async () => {
    const { device } = await restartWithUnreadableShard();

    expect(listQuarantinedTexts(device)).toEqual([text]);
  });

  it('is downloaded again', async () => {
    const { device, meal } = await restartWithUnreadableShard();

    expect(device.diary.meals).toEqual([meal]);
  });

  it('is reported until the user dismisses the notice', async () => {
    const { device } = await restartWithUnreadableShard();
    await device.restart();
    const getFlag = () => device.app.stores.diary.getState().pullState.hasQuarantinedData;
    const flagBeforeDismissal = getFlag();

    await device.app.diary.dismissQuarantineNotice();

    expect([flagBeforeDismissal, getFlag()]).toEqual([true, false]);
  });
});

it('quarantines an unreadable queue item and keeps the others', async () => {
  const { device } = await startSyncedDevice();
  const [damagedMeal, meal] = [buildMeal(), buildMeal()];
  device.isOffline = true;
  await device.applyChanges(buildSaveChange('meals', damagedMeal), buildSaveChange('meals', meal));
  device.storage.values.set(`${NAMESPACE}queue/${damagedMeal.id}`, '{');

  await device.restart();

  expect(device.diary.meals).toEqual([meal]);
  expect(listQuarantinedTexts(device)).toEqual(['{']);
});
