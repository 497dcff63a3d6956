import { MS_PER_MINUTE } from '@/domain/calendar';
import { buildSaveChange } from '@/domain/changes';
import { buildTriggerDeletionChanges, buildTriggerMergeChanges } from '@/domain/triggerChanges';
import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import { buildMeal, buildTrigger } from '@/testing/factories';
import { flushPromises, startOtherPhone, startSyncedPhone } from '@/testing/testPhone';

function listTags({ diary }) {
  return diary.meals.map((meal) => meal.foods[0].triggerIds);
}

function saveTriggerWithMeal(phone, trigger) {
  return phone.applyChanges(
    buildSaveChange('triggers', trigger),
    buildSaveChange('meals', buildMeal({ triggerIds: [trigger.id] })),
  );
}

function mergeTrigger(phone, source, target) {
  return phone.applyChanges(...buildTriggerMergeChanges(phone.diary, source.id, target.id));
}

describe('a duplicate trigger name', () => {
  it('leaves two phones with one trigger, every tag and every keyword', async () => {
    const { api, phone } = await startSyncedPhone();
    const otherPhone = await startOtherPhone(api);
    const firstTrigger = buildTrigger({ name: 'Oats', keywords: ['oatmeal'] });
    phone.isOffline = true;
    await saveTriggerWithMeal(phone, buildTrigger({ name: 'OATS', keywords: ['porridge'] }));
    await saveTriggerWithMeal(otherPhone, firstTrigger);

    await phone.reconnect();
    await phone.advanceTime(MS_PER_MINUTE);

    expect(phone.diary.triggers).toEqual([{ ...firstTrigger, keywords: ['oatmeal', 'porridge'] }]);
    expect(listTags(phone)).toEqual([[firstTrigger.id], [firstTrigger.id]]);
    expect(otherPhone.diary).toEqual(phone.diary);
  });

  it('is merged into the built-in trigger that has the name', async () => {
    const { phone } = await startSyncedPhone();

    await saveTriggerWithMeal(phone, buildTrigger({ name: 'dairy' }));

    expect(listTags(phone)).toEqual([[BUILT_IN_TRIGGER_BY_CODE.dairy.id]]);
  });

  it('keeps the tag of a meal whose editor was open during the merge', async () => {
    const { phone } = await startSyncedPhone();
    const trigger = buildTrigger({ name: 'dairy' });
    await phone.saveRecord('triggers', trigger);

    await phone.saveRecord('meals', buildMeal({ triggerIds: [trigger.id] }));

    expect(listTags(phone)).toEqual([[BUILT_IN_TRIGGER_BY_CODE.dairy.id]]);
  });

  it('is not merged into a trigger that this phone is deleting', async () => {
    const [oldTrigger, newTrigger] = [buildTrigger(), buildTrigger()];
    const { api, phone } = await startSyncedPhone({ triggers: [oldTrigger] });
    await phone.applyChanges(...buildTriggerDeletionChanges(phone.diary, oldTrigger.id));
    await saveTriggerWithMeal(phone, newTrigger);

    await phone.advanceTime(MS_PER_MINUTE);

    expect(api.diary.getRecords('triggers')).toEqual([newTrigger]);
    expect(listTags(phone)).toEqual([[newTrigger.id]]);
  });

  it('syncs a new trigger that took the name of one merged into it', async () => {
    const [oldTrigger, newTrigger] = [buildTrigger(), buildTrigger()];
    const meals = [buildMeal({ triggerIds: [oldTrigger.id] })];
    const { api, phone } = await startSyncedPhone({ triggers: [oldTrigger], meals });
    phone.isOffline = true;
    await phone.saveRecord('triggers', newTrigger);
    await mergeTrigger(phone, oldTrigger, newTrigger);
    await phone.reconnect();

    await phone.advanceTime(MS_PER_MINUTE);

    expect(api.diary.getRecords('triggers')).toEqual([newTrigger]);
    expect(listTags(phone)).toEqual([[newTrigger.id]]);
  });

  it('does not merge two triggers that exchanged names offline', async () => {
    const [oats, rice] = [buildTrigger({ name: 'Oats' }), buildTrigger({ name: 'Rice' })];
    const { api, phone } = await startSyncedPhone({ triggers: [oats, rice] });
    await phone.applyChanges(
      buildSaveChange('triggers', { ...oats, name: 'Rice' }),
      buildSaveChange('triggers', { ...rice, name: 'Oats' }),
    );

    await phone.advanceTime(MS_PER_MINUTE);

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
    const { api, phone } = await startSyncedPhone(diary);

    api.diary.deleteRecord('triggers', source.id, target.id);
    await flushPromises();

    expect(listTags(phone)).toEqual([[target.id]]);
    expect(listTags(await startOtherPhone(api))).toEqual([[target.id]]);
  });

  it('remaps a pending meal', async () => {
    const { api, phone } = await startSyncedPhone({ triggers: diary.triggers });
    api.failRequests('POST /meals');
    await phone.saveRecord('meals', diary.meals[0]);

    api.diary.deleteRecord('triggers', source.id, target.id);
    await flushPromises();

    expect(listTags(phone)).toEqual([[target.id]]);
  });

  it('follows a chain of merges', async () => {
    const { api, phone } = await startSyncedPhone(diary);

    api.diary.deleteRecord('triggers', source.id, middle.id);
    api.diary.deleteRecord('triggers', middle.id, target.id);
    await flushPromises();

    expect(listTags(phone)).toEqual([[target.id]]);
  });

  it('keeps one trigger when two phones merge in opposite directions', async () => {
    const { api, phone } = await startSyncedPhone(diary);
    const otherPhone = await startOtherPhone(api);
    otherPhone.isOffline = true;
    await mergeTrigger(otherPhone, target, source);
    await mergeTrigger(phone, source, target);
    await phone.expireUndo();

    await otherPhone.reconnect();
    await otherPhone.expireUndo();

    expect(listTags(phone)).toEqual([[target.id]]);
    expect(phone.diary.triggers.map(({ id }) => id)).toEqual([middle.id, target.id]);
    expect(listTags(otherPhone)).toEqual([[target.id]]);
    expect(otherPhone.diary.triggers).toContainEqual(phone.diary.triggers[1]);
  });
});
