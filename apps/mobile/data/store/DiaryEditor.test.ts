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
import { flushPromises, startOtherDevice, startSyncedDevice } from '@/testing/testDevice';

import { UNDO_TIMEOUT_MS } from './DiaryEditor';
import { getSyncState, summarizeQueue } from './syncSummary';

describe('deletion', () => {
  it('is not sent while Undo is offered', async () => {
    const meal = buildMeal();
    const { api, device } = await startSyncedDevice({ meals: [meal] });
    await device.deleteRecord('meals', meal);

    await device.advanceTime(UNDO_TIMEOUT_MS);

    expect(device.diary.meals).toEqual([]);
    expect(api.getRequests('DELETE')).toEqual([]);
  });

  it('is sent after Undo has expired', async () => {
    const meal = buildMeal();
    const { api, device } = await startSyncedDevice({ meals: [meal] });
    await device.deleteRecord('meals', meal);

    await device.expireUndo();

    expect(api.diary.getRecords('meals')).toEqual([]);
  });

  it('is sent after a restart', async () => {
    const meal = buildMeal();
    const { api, device } = await startSyncedDevice({ meals: [meal] });
    await device.deleteRecord('meals', meal);

    await device.restart();

    expect(api.diary.getRecords('meals')).toEqual([]);
  });

  it('of a baby takes one request and keeps its milk out of the batch on every phone', async () => {
    const batch = buildMilkBatch();
    const bottleFeeds = [buildBottleFeed({ batchId: batch.id, volumeMl: 60 })];
    const { api, device } = await startSyncedDevice({
      milkBatches: [batch],
      bottleFeeds,
      symptoms: [buildSymptom()],
    });
    const otherDevice = await startOtherDevice(api);
    await device.applyChanges(...buildBabyDeletionChanges(device.diary, BABY_ID));

    await device.expireUndo();

    expect(api.getRequests('DELETE')).toHaveLength(1);
    expect(otherDevice.diary).toMatchObject({
      babies: [],
      bottleFeeds: [],
      symptoms: [],
      milkBatches: [{ deletedBabiesVolumeMl: 60 }],
    });
  });
});

describe('undo', () => {
  it('removes a new record that has already synced', async () => {
    const { api, device } = await startSyncedDevice();
    const { undo } = await device.saveRecord('meals', buildMeal());

    await undo();

    expect(device.diary.meals).toEqual([]);
    expect(api.diary.getRecords('meals')).toEqual([]);
  });

  it('reverts an edit that has already synced', async () => {
    const meal = buildMeal();
    const { api, device } = await startSyncedDevice({ meals: [meal] });
    const { undo } = await device.saveRecord('meals', { ...meal, name: 'Soup' });

    await undo();

    expect(api.diary.getRecords('meals')).toEqual([meal]);
  });

  it('restores a deleted record without a write to the server', async () => {
    const meal = buildMeal();
    const { api, device } = await startSyncedDevice({ meals: [meal] });
    const { undo } = await device.deleteRecord('meals', meal);

    await undo();
    await device.expireUndo();

    expect(device.diary.meals).toEqual([meal]);
    expect(api.requests.filter(({ method }) => method !== 'GET')).toEqual([]);
  });

  it('restores a deleted record that had never synced', async () => {
    const { api, device } = await startSyncedDevice();
    const meal = buildMeal();
    device.isOffline = true;
    await device.saveRecord('meals', meal);
    const { undo } = await device.deleteRecord('meals', meal);

    await undo();
    await device.reconnect();

    expect(api.diary.getRecords('meals')).toEqual([meal]);
  });

  it('restores the record after a double tap on Delete', async () => {
    const meal = buildMeal();
    const { device } = await startSyncedDevice({ meals: [meal] });
    await device.deleteRecord('meals', meal);
    const { undo } = await device.deleteRecord('meals', meal);

    await undo();

    expect(device.diary.meals).toEqual([meal]);
  });

  it('does nothing the second time', async () => {
    const meal = buildMeal();
    const { device } = await startSyncedDevice({ meals: [meal] });
    const { undo } = await device.saveRecord('meals', { ...meal, name: 'Soup' });
    await undo();
    await device.saveRecord('meals', { ...meal, name: 'Salad' });

    await undo();

    expect(device.diary.meals[0].name).toBe('Salad');
  });

  it('reverts a whole trigger merge on every phone', async () => {
    const [source, target] = [buildTrigger({ name: 'Porridge' }), buildTrigger()];
    const { api, device } = await startSyncedDevice({
      triggers: [source, target],
      meals: [buildMeal({ triggerIds: [source.id] })],
    });
    const otherDevice = await startOtherDevice(api);
    const expectedDiary = device.diary;
    const { undo } = await device.applyChanges(
      ...buildTriggerMergeChanges(device.diary, source.id, target.id),
    );

    await undo();
    await device.expireUndo();

    expect(otherDevice.diary).toEqual(expectedDiary);
  });
});

describe('a refused edit', () => {
  async function refuseEdit() {
    const meal = buildMeal();
    const { api, device } = await startSyncedDevice({ meals: [meal] });
    const stopFailing = api.failRequests('PUT /meals', {
      status: 400,
      fields: { name: ['Too long.'] },
    });
    await device.saveRecord('meals', { ...meal, name: 'Soup' });
    stopFailing();
    return { api, device, meal };
  }

  it('keeps its content and reason across a restart, and is not sent again', async () => {
    const { api, device, meal } = await refuseEdit();

    await device.restart();

    expect(device.diary.meals[0].name).toBe('Soup');
    expect(getSyncState(device.queue.get(meal.id))).toEqual({
      status: 'failed',
      message: 'Too long.',
    });
    expect(api.getRequests('PUT /meals')).toHaveLength(1);
  });

  it('blocks no unrelated record', async () => {
    const { api, device } = await refuseEdit();

    await device.saveRecord('symptoms', buildSymptom());

    expect(api.diary.getRecords('symptoms')).toHaveLength(1);
    expect(summarizeQueue(device.queue)).toMatchObject({ pendingCount: 0, unsyncedCount: 1 });
  });

  it('is sent again on Retry', async () => {
    const { api, device, meal } = await refuseEdit();

    await device.app.diary.retryFailedChange(meal.id);
    await flushPromises();

    expect(api.diary.getRecord(meal.id).name).toBe('Soup');
  });

  it('is replaced by a later edit', async () => {
    const { api, device, meal } = await refuseEdit();

    await device.saveRecord('meals', { ...meal, name: 'Salad' });

    expect(api.diary.getRecord(meal.id).name).toBe('Salad');
  });

  it("returns to the server's version on Discard", async () => {
    const { device, meal } = await refuseEdit();

    await device.app.diary.discardFailedChange(meal.id);

    expect(device.diary.meals).toEqual([meal]);
  });
});

describe('an edit of a record that another phone deleted', () => {
  async function editDeletedMeal() {
    const meal = buildMeal();
    const { api, device } = await startSyncedDevice({ meals: [meal] });
    device.isOffline = true;
    await device.saveRecord('meals', { ...meal, name: 'Soup' });
    api.diary.deleteRecord('meals', meal.id);
    await device.reconnect();
    return { api, device, meal };
  }

  it('fails and offers to be saved as new', async () => {
    const { device } = await editDeletedMeal();

    expect(summarizeQueue(device.queue).failedChanges).toMatchObject([
      { canSaveAsNew: true, record: { name: 'Soup' } },
    ]);
  });

  it('becomes one new entry, also after a double tap', async () => {
    const { api, device, meal } = await editDeletedMeal();
    const { saveFailedChangeAsNew } = device.app.diary;

    await Promise.all([saveFailedChangeAsNew(meal.id), saveFailedChangeAsNew(meal.id)]);
    await flushPromises();

    expect(api.diary.getRecords('meals')).toMatchObject([{ name: 'Soup' }]);
    expect(device.diary.meals).toEqual(api.diary.getRecords('meals'));
  });
});
