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
import { flushPromises, startOtherPhone, startSyncedPhone } from '@/testing/testPhone';

import { getSyncState } from '../store/syncSummary';

describe('push', () => {
  it('creates a new record by POST and clears its pending state', async () => {
    const { api, phone } = await startSyncedPhone();
    const meal = buildMeal();

    await phone.saveRecord('meals', meal);

    expect(api.getRequests('POST /meals').map(({ body }) => body)).toEqual([meal]);
    expect(getSyncState(phone.queue.get(meal.id))).toEqual({ status: 'synced' });
  });

  it('sends only the latest state of a record that was edited offline', async () => {
    const meal = buildMeal();
    const { api, phone } = await startSyncedPhone({ meals: [meal] });
    phone.isOffline = true;
    await phone.saveRecord('meals', { ...meal, name: 'Soup' });
    await phone.saveRecord('meals', { ...meal, name: 'Salad' });

    await phone.reconnect();

    expect(api.getRequests('PUT /meals').map(({ body }) => body.name)).toEqual(['Salad']);
  });

  it('sends an edit that was made while the request was in flight', async () => {
    const { api, phone } = await startSyncedPhone();
    const meal = buildMeal();
    const sendResponses = api.delayResponses('POST /meals');
    await phone.saveRecord('meals', meal);
    await phone.saveRecord('meals', { ...meal, name: 'Soup' });

    sendResponses();
    await flushPromises();

    expect(api.diary.getRecord(meal.id).name).toBe('Soup');
    expect(phone.diary.meals[0].name).toBe('Soup');
  });

  it('stores one entry after a double tap and a lost response', async () => {
    const { api, phone } = await startSyncedPhone();
    const meal = buildMeal();
    api.loseNextResponse('POST /meals');

    await Promise.all([phone.saveRecord('meals', meal), phone.saveRecord('meals', meal)]);
    await phone.advanceTime(MS_PER_MINUTE);

    expect(phone.diary.meals).toEqual([meal]);
    expect(api.diary.getRecords('meals')).toEqual([meal]);
    expect(phone.queue.size).toBe(0);
  });

  it('defers a record while its parent has not reached the server', async () => {
    const { api, phone } = await startSyncedPhone();
    const batch = buildMilkBatch();
    const bottle = buildBottleFeed({ batchId: batch.id });
    api.failRequests('POST /milk-batches', { status: 400 });

    await phone.applyChanges(
      buildSaveChange('bottleFeeds', bottle),
      buildSaveChange('milkBatches', batch),
    );

    expect(api.getRequests('POST /bottle-feeds')).toEqual([]);
    expect(getSyncState(phone.queue.get(bottle.id)).status).toBe('pending');
  });

  it('syncs an offline chain across a restart and a 401', async () => {
    const { api, phone } = await startSyncedPhone({ babies: [] });
    phone.isOffline = true;
    const baby = buildBaby({ id: buildId() });
    const trigger = buildTrigger();
    const batch = buildMilkBatch();
    const photoId = await phone.app.photos.addPhoto('file:photo.jpg');
    await phone.applyChanges(
      buildSaveChange('symptoms', buildSymptom({ babyId: baby.id, photoIds: [photoId] })),
      buildSaveChange('bottleFeeds', buildBottleFeed({ babyId: baby.id, batchId: batch.id })),
      buildSaveChange('milkBatches', batch),
      buildSaveChange('meals', buildMeal({ triggerIds: [trigger.id] })),
      buildSaveChange('triggers', trigger),
      buildSaveChange('babies', baby),
    );
    const expectedDiary = phone.diary;
    await phone.restart();
    api.revokeTokens();
    await phone.reconnect();

    await phone.signIn();

    expect(phone.queue.size).toBe(0);
    expect((await startOtherPhone(api)).diary).toEqual(expectedDiary);
  });
});

describe('retry', () => {
  it.each([408, 429, 500, 503])('retries after status %i', async (status) => {
    const { api, phone } = await startSyncedPhone();
    const stopFailing = api.failRequests('POST /meals', { status });
    await phone.saveRecord('meals', buildMeal());
    stopFailing();

    await phone.advanceTime(1000);

    expect(api.diary.getRecords('meals')).toHaveLength(1);
  });

  it('doubles the delay between retries up to one minute', async () => {
    const { api, phone } = await startSyncedPhone();
    const attemptTimesMs = [];
    api.interceptRequests('POST /meals', () => {
      attemptTimesMs.push(phone.nowMs);
      return '<html>';
    });
    await phone.saveRecord('meals', buildMeal());

    await phone.advanceTime(5 * MS_PER_MINUTE);

    [1, 2, 4, 8, 16, 32, 60, 60].forEach((maxDelaySeconds, index) => {
      const delaySeconds = (attemptTimesMs[index + 1] - attemptTimesMs[index]) / 1000;
      expect(delaySeconds).toBeGreaterThanOrEqual(maxDelaySeconds / 2);
      expect(delaySeconds).toBeLessThanOrEqual(maxDelaySeconds);
    });
  });

  it('sends other records while one always gets a 500', async () => {
    const { api, phone } = await startSyncedPhone();
    api.failRequests('POST /meals');
    await phone.saveRecord('meals', buildMeal());

    await phone.saveRecord('nursingFeeds', buildNursingFeed());

    expect(api.diary.getRecords('nursingFeeds')).toHaveLength(1);
  });

  it('syncs by itself once the server has caught up with a fast clock', async () => {
    const { api, phone } = await startSyncedPhone();
    api.refusesFutureTimes = true;
    api.now = new Date(Date.parse(NOW) - 6 * MS_PER_MINUTE).toISOString();
    const meal = buildMeal({ eatenAt: NOW });
    await phone.saveRecord('meals', meal);
    const statusBefore = getSyncState(phone.queue.get(meal.id)).status;
    api.now = new Date(Date.parse(NOW) - 5 * MS_PER_MINUTE).toISOString();

    await phone.advanceTime(MS_PER_MINUTE);

    expect(statusBefore).toBe('pending');
    expect(api.diary.getRecords('meals')).toEqual([meal]);
  });
});
