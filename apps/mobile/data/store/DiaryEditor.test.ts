import { buildBabyDeletionChanges } from '@/domain/babyChanges';
import { buildTriggerMergeChanges } from '@/domain/triggerChanges';
import {
  BABY_ID,
  buildBottleFeed,
  buildMeal,
  buildMilkBatch,
  buildSymptom,
  buildTrigger,
} from '@/testing/factories';
import { flushPromises, startOtherPhone, startSyncedPhone } from '@/testing/testPhone';

import { UNDO_TIMEOUT_MS } from './DiaryEditor';
import { getSyncState, summarizeQueue } from './syncSummary';

describe('deletion', () => {
  it('is not sent while Undo is offered', async () => {
    const meal = buildMeal();
    const { api, phone } = await startSyncedPhone({ meals: [meal] });
    await phone.deleteRecord('meals', meal);

    await phone.advanceTime(UNDO_TIMEOUT_MS);

    expect(phone.diary.meals).toEqual([]);
    expect(api.getRequests('DELETE')).toEqual([]);
  });

  it('is sent after Undo has expired', async () => {
    const meal = buildMeal();
    const { api, phone } = await startSyncedPhone({ meals: [meal] });
    await phone.deleteRecord('meals', meal);

    await phone.expireUndo();

    expect(api.diary.getRecords('meals')).toEqual([]);
  });

  it('is sent after a restart', async () => {
    const meal = buildMeal();
    const { api, phone } = await startSyncedPhone({ meals: [meal] });
    await phone.deleteRecord('meals', meal);

    await phone.restart();

    expect(api.diary.getRecords('meals')).toEqual([]);
  });

  it('of a baby takes one request and keeps its milk out of the batch on every phone', async () => {
    const batch = buildMilkBatch();
    const bottleFeeds = [buildBottleFeed({ batchId: batch.id, volumeMl: 60 })];
    const { api, phone } = await startSyncedPhone({
      milkBatches: [batch],
      bottleFeeds,
      symptoms: [buildSymptom()],
    });
    const otherPhone = await startOtherPhone(api);
    await phone.applyChanges(...buildBabyDeletionChanges(phone.diary, BABY_ID));

    await phone.expireUndo();

    expect(api.getRequests('DELETE')).toHaveLength(1);
    expect(otherPhone.diary).toMatchObject({
      babies: [],
      bottleFeeds: [],
      symptoms: [],
      milkBatches: [{ deletedBabiesVolumeMl: 60 }],
    });
  });
});

describe('undo', () => {
  it('removes a new record that has already synced', async () => {
    const { api, phone } = await startSyncedPhone();
    const { undo } = await phone.saveRecord('meals', buildMeal());

    await undo();

    expect(phone.diary.meals).toEqual([]);
    expect(api.diary.getRecords('meals')).toEqual([]);
  });

  it('reverts an edit that has already synced', async () => {
    const meal = buildMeal();
    const { api, phone } = await startSyncedPhone({ meals: [meal] });
    const { undo } = await phone.saveRecord('meals', { ...meal, name: 'Soup' });

    await undo();

    expect(api.diary.getRecords('meals')).toEqual([meal]);
  });

  it('restores a deleted record without a write to the server', async () => {
    const meal = buildMeal();
    const { api, phone } = await startSyncedPhone({ meals: [meal] });
    const { undo } = await phone.deleteRecord('meals', meal);

    await undo();
    await phone.expireUndo();

    expect(phone.diary.meals).toEqual([meal]);
    expect(api.requests.filter(({ method }) => method !== 'GET')).toEqual([]);
  });

  it('restores a deleted record that had never synced', async () => {
    const { api, phone } = await startSyncedPhone();
    const meal = buildMeal();
    phone.isOffline = true;
    await phone.saveRecord('meals', meal);
    const { undo } = await phone.deleteRecord('meals', meal);

    await undo();
    await phone.reconnect();

    expect(api.diary.getRecords('meals')).toEqual([meal]);
  });

  it('restores the record after a double tap on Delete', async () => {
    const meal = buildMeal();
    const { phone } = await startSyncedPhone({ meals: [meal] });
    await phone.deleteRecord('meals', meal);
    const { undo } = await phone.deleteRecord('meals', meal);

    await undo();

    expect(phone.diary.meals).toEqual([meal]);
  });

  it('does nothing the second time', async () => {
    const meal = buildMeal();
    const { phone } = await startSyncedPhone({ meals: [meal] });
    const { undo } = await phone.saveRecord('meals', { ...meal, name: 'Soup' });
    await undo();
    await phone.saveRecord('meals', { ...meal, name: 'Salad' });

    await undo();

    expect(phone.diary.meals[0].name).toBe('Salad');
  });

  it('reverts a whole trigger merge on every phone', async () => {
    const [source, target] = [buildTrigger({ name: 'Porridge' }), buildTrigger()];
    const { api, phone } = await startSyncedPhone({
      triggers: [source, target],
      meals: [buildMeal({ triggerIds: [source.id] })],
    });
    const otherPhone = await startOtherPhone(api);
    const expectedDiary = phone.diary;
    const { undo } = await phone.applyChanges(
      ...buildTriggerMergeChanges(phone.diary, source.id, target.id),
    );

    await undo();
    await phone.expireUndo();

    expect(otherPhone.diary).toEqual(expectedDiary);
  });
});

describe('a refused edit', () => {
  async function refuseEdit() {
    const meal = buildMeal();
    const { api, phone } = await startSyncedPhone({ meals: [meal] });
    const stopFailing = api.failRequests('PUT /meals', {
      status: 400,
      fields: { name: ['Too long.'] },
    });
    await phone.saveRecord('meals', { ...meal, name: 'Soup' });
    stopFailing();
    return { api, phone, meal };
  }

  it('keeps its content and reason across a restart, and is not sent again', async () => {
    const { api, phone, meal } = await refuseEdit();

    await phone.restart();

    expect(phone.diary.meals[0].name).toBe('Soup');
    expect(getSyncState(phone.queue.get(meal.id))).toEqual({
      status: 'failed',
      message: 'Too long.',
    });
    expect(api.getRequests('PUT /meals')).toHaveLength(1);
  });

  it('blocks no unrelated record', async () => {
    const { api, phone } = await refuseEdit();

    await phone.saveRecord('symptoms', buildSymptom());

    expect(api.diary.getRecords('symptoms')).toHaveLength(1);
    expect(summarizeQueue(phone.queue)).toMatchObject({ pendingCount: 0, unsyncedCount: 1 });
  });

  it('is sent again on Retry', async () => {
    const { api, phone, meal } = await refuseEdit();

    await phone.app.diary.retryFailedChange(meal.id);
    await flushPromises();

    expect(api.diary.getRecord(meal.id).name).toBe('Soup');
  });

  it('is replaced by a later edit', async () => {
    const { api, phone, meal } = await refuseEdit();

    await phone.saveRecord('meals', { ...meal, name: 'Salad' });

    expect(api.diary.getRecord(meal.id).name).toBe('Salad');
  });

  it("returns to the server's version on Discard", async () => {
    const { phone, meal } = await refuseEdit();

    await phone.app.diary.discardFailedChange(meal.id);

    expect(phone.diary.meals).toEqual([meal]);
  });
});

describe('an edit of a record that another phone deleted', () => {
  async function editDeletedMeal() {
    const meal = buildMeal();
    const { api, phone } = await startSyncedPhone({ meals: [meal] });
    phone.isOffline = true;
    await phone.saveRecord('meals', { ...meal, name: 'Soup' });
    api.diary.deleteRecord('meals', meal.id);
    await phone.reconnect();
    return { api, phone, meal };
  }

  it('fails and offers to be saved as new', async () => {
    const { phone } = await editDeletedMeal();

    expect(summarizeQueue(phone.queue).failedChanges).toMatchObject([
      { canSaveAsNew: true, record: { name: 'Soup' } },
    ]);
  });

  it('becomes one new entry, also after a double tap', async () => {
    const { api, phone, meal } = await editDeletedMeal();
    const { saveFailedChangeAsNew } = phone.app.diary;

    await Promise.all([saveFailedChangeAsNew(meal.id), saveFailedChangeAsNew(meal.id)]);
    await flushPromises();

    expect(api.diary.getRecords('meals')).toMatchObject([{ name: 'Soup' }]);
    expect(phone.diary.meals).toEqual(api.diary.getRecords('meals'));
  });
});
