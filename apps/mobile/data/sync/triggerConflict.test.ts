import { MS_PER_MINUTE } from '@/domain/calendar';
import { buildSaveChange } from '@/domain/changes';
import { buildTriggerDeletionChanges, buildTriggerMergeChanges } from '@/domain/triggerChanges';
import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import { buildMeal, buildTrigger } from '@/testing/factories';
import { flushPromises, startOtherDevice, startSyncedDevice } from '@/testing/testDevice';

function listTags({ diary }) {
  return diary.meals.map((meal) => meal.foods[0].triggerIds);
}

function saveTriggerWithMeal(device, trigger) {
  return device.applyChanges(
    buildSaveChange('triggers', trigger),
    buildSaveChange('meals', buildMeal({ triggerIds: [trigger.id] })),
  );
}

function mergeTrigger(device, source, target) {
  return device.applyChanges(...buildTriggerMergeChanges(device.diary, source.id, target.id));
}

describe('a duplicate trigger name', () => {
  it('leaves two phones with one trigger, every tag and every keyword', async () => {
    const { api, device } = await startSyncedDevice();
    const otherDevice = await startOtherDevice(api);
    const firstTrigger = buildTrigger({ name: 'Oats', keywords: ['oatmeal'] });
    device.isOffline = true;
    await saveTriggerWithMeal(device, buildTrigger({ name: 'OATS', keywords: ['porridge'] }));
    await saveTriggerWithMeal(otherDevice, firstTrigger);

    await device.reconnect();
    await device.advanceTime(MS_PER_MINUTE);

    expect(device.diary.triggers).toEqual([{ ...firstTrigger, keywords: ['oatmeal', 'porridge'] }]);
    expect(listTags(device)).toEqual([[firstTrigger.id], [firstTrigger.id]]);
    expect(otherDevice.diary).toEqual(device.diary);
  });

  it('is merged into the built-in trigger that has the name', async () => {
    const { device } = await startSyncedDevice();

    await saveTriggerWithMeal(device, buildTrigger({ name: 'dairy' }));

    expect(listTags(device)).toEqual([[BUILT_IN_TRIGGER_BY_CODE.dairy.id]]);
  });

  it('keeps the tag of a meal whose editor was open during the merge', async () => {
    const { device } = await startSyncedDevice();
    const trigger = buildTrigger({ name: 'dairy' });
    await device.saveRecord('triggers', trigger);

    await device.saveRecord('meals', buildMeal({ triggerIds: [trigger.id] }));

    expect(listTags(device)).toEqual([[BUILT_IN_TRIGGER_BY_CODE.dairy.id]]);
  });

  it('is not merged into a trigger that this phone is deleting', async () => {
    const [oldTrigger, newTrigger] = [buildTrigger(), buildTrigger()];
    const { api, device } = await startSyncedDevice({ triggers: [oldTrigger] });
    await device.applyChanges(...buildTriggerDeletionChanges(device.diary, oldTrigger.id));
    await saveTriggerWithMeal(device, newTrigger);

    await device.advanceTime(MS_PER_MINUTE);

    expect(api.diary.getRecords('triggers')).toEqual([newTrigger]);
    expect(listTags(device)).toEqual([[newTrigger.id]]);
  });

  it('syncs a new trigger that took the name of one merged into it', async () => {
    const [oldTrigger, newTrigger] = [buildTrigger(), buildTrigger()];
    const meals = [buildMeal({ triggerIds: [oldTrigger.id] })];
    const { api, device } = await startSyncedDevice({ triggers: [oldTrigger], meals });
    device.isOffline = true;
    await device.saveRecord('triggers', newTrigger);
    await mergeTrigger(device, oldTrigger, newTrigger);
    await device.reconnect();

    await device.advanceTime(MS_PER_MINUTE);

    expect(api.diary.getRecords('triggers')).toEqual([newTrigger]);
    expect(listTags(device)).toEqual([[newTrigger.id]]);
  });

  it('does not merge two triggers that exchanged names offline', async () => {
    const [oats, rice] = [buildTrigger({ name: 'Oats' }), buildTrigger({ name: 'Rice' })];
    const { api, device } = await startSyncedDevice({ triggers: [oats, rice] });
    await device.applyChanges(
      buildSaveChange('triggers', { ...oats, name: 'Rice' }),
      buildSaveChange('triggers', { ...rice, name: 'Oats' }),
    );

    await device.advanceTime(MS_PER_MINUTE);

    expect([oats, rice].map(({ id }) => api.diary.getRecord(id).name)).toEqual(['Rice', 'Oats']);
  });
});

describe('a pulled merge', () => {
  const [source, middle, target] = ['Porridge', 'Muesli', 'Oats'].map((name) =>
    buildTrigger({ name }),
  );
  const diary = {
    triggers: [source, middle, target],
    meals: [buildMeal({ triggerIds: [source.id] })],
  };

  it('remaps a synced meal that the merging phone did not know, also on a new phone', async () => {
    const { api, device } = await startSyncedDevice(diary);

    api.diary.deleteRecord('triggers', source.id, target.id);
    await flushPromises();

    expect(listTags(device)).toEqual([[target.id]]);
    expect(listTags(await startOtherDevice(api))).toEqual([[target.id]]);
  });

  it('remaps a pending meal', async () => {
    const { api, device } = await startSyncedDevice({ triggers: diary.triggers });
    api.failRequests('POST /meals');
    await device.saveRecord('meals', diary.meals[0]);

    api.diary.deleteRecord('triggers', source.id, target.id);
    await flushPromises();

    expect(listTags(device)).toEqual([[target.id]]);
  });

  it('follows a chain of merges', async () => {
    const { api, device } = await startSyncedDevice(diary);

    api.diary.deleteRecord('triggers', source.id, middle.id);
    api.diary.deleteRecord('triggers', middle.id, target.id);
    await flushPromises();

    expect(listTags(device)).toEqual([[target.id]]);
  });

  it('keeps one trigger when two phones merge in opposite directions', async () => {
    const { api, device } = await startSyncedDevice(diary);
    const otherDevice = await startOtherDevice(api);
    otherDevice.isOffline = true;
    await mergeTrigger(otherDevice, target, source);
    await mergeTrigger(device, source, target);
    await device.expireUndo();

    await otherDevice.reconnect();
    await otherDevice.expireUndo();

    expect(listTags(device)).toEqual([[target.id]]);
    expect(device.diary.triggers.map(({ id }) => id)).toEqual([middle.id, target.id]);
    expect(listTags(otherDevice)).toEqual([[target.id]]);
    expect(otherDevice.diary.triggers).toContainEqual(device.diary.triggers[1]);
  });
});
