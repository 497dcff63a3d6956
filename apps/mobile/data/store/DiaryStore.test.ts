import { buildSaveChange } from '@/domain/changes';
import { BABY_ID, buildDiary, buildMeal, buildNursingFeed } from '@/testing/factories';
import { USER_ID } from '@/testing/fakeApi';
import { startSyncedPhone } from '@/testing/testPhone';

const NAMESPACE = `milktrail/users/${USER_ID}/`;
const MEALS_SHARD_KEY = `${NAMESPACE}records/meals/2027-01-1`;

function listQuarantinedTexts(phone) {
  return [...phone.storage.values]
    .filter(([key]) => key.includes('/quarantine/'))
    .map(([, text]) => text);
}

describe('saving', () => {
  it('keeps an offline entry across a restart', async () => {
    const { phone } = await startSyncedPhone();
    const meal = buildMeal();
    phone.isOffline = true;
    await phone.saveRecord('meals', meal);

    await phone.restart();

    expect(phone.diary.meals).toEqual([meal]);
    expect(phone.queue.has(meal.id)).toBe(true);
  });

  it('writes one value that holds only the saved record', async () => {
    const { phone } = await startSyncedPhone({ meals: [buildMeal(), buildMeal()] });
    const meal = buildMeal();
    const multiSet = jest.spyOn(phone.storage, 'multiSet');
    phone.isOffline = true;

    await phone.saveRecord('meals', meal);

    const text = JSON.stringify({ version: 1, data: { change: buildSaveChange('meals', meal) } });
    expect(multiSet.mock.calls).toEqual([[[[`${NAMESPACE}queue/${meal.id}`, text]]]]);
  });

  it('rejects and shows nothing when the storage write fails', async () => {
    const { phone } = await startSyncedPhone();
    jest.spyOn(phone.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));

    await expect(phone.saveRecord('meals', buildMeal())).rejects.toThrow('Disk full');

    expect(phone.diary.meals).toEqual([]);
  });

  it('refuses a value that Android could not read back', async () => {
    const { phone } = await startSyncedPhone();

    const saving = phone.saveRecord('meals', buildMeal({ name: 'a'.repeat(700_000) }));

    await expect(saving).rejects.toThrow('limit 660000');
  });

  it('keeps a list sorted by time, then id, also after a restart', async () => {
    const times = ['2027-01-12T10:00', '2026-12-31T23:59', '2027-01-12T10:00', '2027-01-02T00:00'];
    const meals = times.map((time) => buildMeal({ eatenAt: `${time}:00.000Z` }));
    const { phone } = await startSyncedPhone();
    for (const meal of meals) await phone.saveRecord('meals', meal);
    const mealsBeforeRestart = phone.diary.meals;

    await phone.restart();

    expect(mealsBeforeRestart).toEqual(buildDiary({ meals }).meals);
    expect(phone.diary.meals).toEqual(mealsBeforeRestart);
  });

  it('keeps the identity of a list that did not change', async () => {
    const { phone } = await startSyncedPhone({ meals: [buildMeal()] });
    const { meals } = phone.diary;

    await phone.saveRecord('nursingFeeds', buildNursingFeed({ babyId: BABY_ID }));

    expect(phone.diary.meals).toBe(meals);
  });

  it('keeps the identity of the diary when the server confirms a save', async () => {
    const { phone } = await startSyncedPhone();
    phone.isOffline = true;
    await phone.saveRecord('meals', buildMeal());
    const { diary } = phone;

    await phone.reconnect();

    expect(phone.diary).toBe(diary);
  });

  it('keeps one copy of a record that a restart left in two shards', async () => {
    const meal = buildMeal();
    const movedMeal = { ...meal, eatenAt: '2026-12-01T08:00:00.000Z' };
    const { phone } = await startSyncedPhone({ meals: [meal] });
    jest.spyOn(phone.storage, 'multiRemove').mockRejectedValueOnce(new Error('Terminated'));
    await phone.saveRecord('meals', movedMeal);

    await phone.restart();

    expect(phone.diary.meals).toEqual([movedMeal]);
    expect(phone.storage.values.has(MEALS_SHARD_KEY)).toBe(false);
  });
});

describe.each([
  ['truncated', '{"version":1,"data":[{"id":'],
  ['of another format version', '{"version":2,"data":[]}'],
])('a shard that is %s', (_, text) => {
  async function restartWithUnreadableShard() {
    const meal = buildMeal();
    const { phone } = await startSyncedPhone({ meals: [meal] });
    phone.storage.values.set(MEALS_SHARD_KEY, text);
    await phone.restart();
    return { phone, meal };
  }

  it('is quarantined unchanged', async () => {
    const { phone } = await restartWithUnreadableShard();

    expect(listQuarantinedTexts(phone)).toEqual([text]);
  });

  it('is downloaded again', async () => {
    const { phone, meal } = await restartWithUnreadableShard();

    expect(phone.diary.meals).toEqual([meal]);
  });

  it('is reported until the user dismisses the notice', async () => {
    const { phone } = await restartWithUnreadableShard();
    await phone.restart();
    const getFlag = () => phone.app.stores.diary.getState().pullState.hasQuarantinedData;
    const flagBeforeDismissal = getFlag();

    await phone.app.diary.dismissQuarantineNotice();

    expect([flagBeforeDismissal, getFlag()]).toEqual([true, false]);
  });
});

it('quarantines an unreadable queue item and keeps the others', async () => {
  const { phone } = await startSyncedPhone();
  const [damagedMeal, meal] = [buildMeal(), buildMeal()];
  phone.isOffline = true;
  await phone.applyChanges(buildSaveChange('meals', damagedMeal), buildSaveChange('meals', meal));
  phone.storage.values.set(`${NAMESPACE}queue/${damagedMeal.id}`, '{');

  await phone.restart();

  expect(phone.diary.meals).toEqual([meal]);
  expect(listQuarantinedTexts(phone)).toEqual(['{']);
});
