import { MS_PER_MINUTE } from '@/domain/calendar';
import { buildSaveChange } from '@/domain/changes';
import {
  buildBaby,
  buildBottleFeed,
  buildId,
  buildMeal,
  buildMilkBatch,
  buildNursingFeed,
  buildSymptom,
  buildTrigger,
  NOW,
} from '@/testing/factories';
import { flushPromises, startOtherDevice, startSyncedDevice } from '@/testing/testDevice';

import { getSyncState } from '../store/syncSummary';

describe('push', () => {
  it('creates a new record by POST and clears its pending state', async () => {
    const { api, device } = await startSyncedDevice();
    const meal = buildMeal();

    await device.saveRecord('meals', meal);

    expect(api.getRequests('POST /meals').map(({ body }) => body)).toEqual([meal]);
    expect(getSyncState(device.queue.get(meal.id))).toEqual({ status: 'synced' });
  });

  it('sends only the latest state of a record that was edited offline', async () => {
    const meal = buildMeal();
    const { api, device } = await startSyncedDevice({ meals: [meal] });
    device.isOffline = true;
    await device.saveRecord('meals', { ...meal, name: 'Soup' });
    await device.saveRecord('meals', { ...meal, name: 'Salad' });

    await device.reconnect();

    expect(api.getRequests('PUT /meals').map(({ body }) => body.name)).toEqual(['Salad']);
  });

  it('sends an edit that was made while the request was in flight', async () => {
    const { api, device } = await startSyncedDevice();
    const meal = buildMeal();
    const sendResponses = api.delayResponses('POST /meals');
    await device.saveRecord('meals', meal);
    await device.saveRecord('meals', { ...meal, name: 'Soup' });

    sendResponses();
    await flushPromises();

    expect(api.diary.getRecord(meal.id).name).toBe('Soup');
    expect(device.diary.meals[0].name).toBe('Soup');
  });

  it('stores one entry after a double tap and a lost response', async () => {
    const { api, device } = await startSyncedDevice();
    const meal = buildMeal();
    api.loseNextResponse('POST /meals');

    await Promise.all([device.saveRecord('meals', meal), device.saveRecord('meals', meal)]);
    await device.advanceTime(MS_PER_MINUTE);

    expect(device.diary.meals).toEqual([meal]);
    expect(api.diary.getRecords('meals')).toEqual([meal]);
    expect(device.queue.size).toBe(0);
  });

  it('defers a record while its parent has not reached the server', async () => {
    const { api, device } = await startSyncedDevice();
    const batch = buildMilkBatch();
    const bottle = buildBottleFeed({ batchId: batch.id });
    api.failRequests('POST /milk-batches', { status: 400 });

    await device.applyChanges(
      buildSaveChange('bottleFeeds', bottle),
      buildSaveChange('milkBatches', batch),
    );

    expect(api.getRequests('POST /bottle-feeds')).toEqual([]);
    expect(getSyncState(device.queue.get(bottle.id)).status).toBe('pending');
  });

  it('syncs an offline chain across a restart and a 401', async () => {
    const { api, device } = await startSyncedDevice({ babies: [] });
    device.isOffline = true;
    const baby = buildBaby({ id: buildId() });
    const trigger = buildTrigger();
    const batch = buildMilkBatch();
    const photoId = await device.app.photos.addPhoto('file:photo.jpg');
    await device.applyChanges(
      buildSaveChange('symptoms', buildSymptom({ babyId: baby.id, photoIds: [photoId] })),
      buildSaveChange('bottleFeeds', buildBottleFeed({ babyId: baby.id, batchId: batch.id })),
      buildSaveChange('milkBatches', batch),
      buildSaveChange('meals', buildMeal({ triggerIds: [trigger.id] })),
      buildSaveChange('triggers', trigger),
      buildSaveChange('babies', baby),
    );
    const expectedDiary = device.diary;
    await device.restart();
    api.revokeTokens();
    await device.reconnect();

    await device.signIn();

    expect(device.queue.size).toBe(0);
    expect((await startOtherDevice(api)).diary).toEqual(expectedDiary);
  });
});

describe('retry', () => {
  it.each([408, 429, 500, 503])('retries after status %i', async (status) => {
    const { api, device } = await startSyncedDevice();
    const stopFailing = api.failRequests('POST /meals', { status });
    await device.saveRecord('meals', buildMeal());
    stopFailing();

    await device.advanceTime(1000);

    expect(api.diary.getRecords('meals')).toHaveLength(1);
  });

  it('doubles the delay between retries up to one minute', async () => {
    const { api, device } = await startSyncedDevice();
    const attemptTimesMs = [];
    api.interceptRequests('POST /meals', () => {
      attemptTimesMs.push(device.nowMs);
      return '<html>';
    });
    await device.saveRecord('meals', buildMeal());

    await device.advanceTime(5 * MS_PER_MINUTE);

    [1, 2, 4, 8, 16, 32, 60, 60].forEach((maxDelaySeconds, index) => {
      const delaySeconds = (attemptTimesMs[index + 1] - attemptTimesMs[index]) / 1000;
      expect(delaySeconds).toBeGreaterThanOrEqual(maxDelaySeconds / 2);
      expect(delaySeconds).toBeLessThanOrEqual(maxDelaySeconds);
    });
  });

  it('sends other records while one always gets a 500', async () => {
    const { api, device } = await startSyncedDevice();
    api.failRequests('POST /meals');
    await device.saveRecord('meals', buildMeal());

    await device.saveRecord('nursingFeeds', buildNursingFeed());

    expect(api.diary.getRecords('nursingFeeds')).toHaveLength(1);
  });

  it('syncs by itself once the server has caught up with a fast clock', async () => {
    const { api, device } = await startSyncedDevice();
    api.refusesFutureTimes = true;
    api.now = new Date(Date.parse(NOW) - 6 * MS_PER_MINUTE).toISOString();
    const meal = buildMeal({ eatenAt: NOW });
    await device.saveRecord('meals', meal);
    const statusBefore = getSyncState(device.queue.get(meal.id)).status;
    api.now = new Date(Date.parse(NOW) - 5 * MS_PER_MINUTE).toISOString();

    await device.advanceTime(MS_PER_MINUTE);

    expect(statusBefore).toBe('pending');
    expect(api.diary.getRecords('meals')).toEqual([meal]);
  });
});
