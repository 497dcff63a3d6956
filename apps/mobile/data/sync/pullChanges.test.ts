import { buildDiary, buildMeal } from '@/testing/factories';
import { createFakeApi } from '@/testing/fakeApi';
import { flushPromises, startOtherPhone, startSyncedPhone } from '@/testing/testPhone';

describe('pull', () => {
  it('restores a diary over several pages', async () => {
    const api = createFakeApi();
    const diary = buildDiary({ meals: [buildMeal(), buildMeal(), buildMeal(), buildMeal()] });
    api.addUser({ diary });
    api.pageSize = 2;

    const phone = await startOtherPhone(api);

    expect(phone.diary).toEqual(diary);
  });

  it('continues from the stored cursor after a restart', async () => {
    const { api, phone } = await startSyncedPhone();
    await phone.saveRecord('meals', buildMeal());

    await phone.restart();

    expect(api.getRequests('GET /sync').at(-1).params.cursor).toBe(api.diary.cursor);
  });

  it('repeats a page whose storage write failed', async () => {
    const { api, phone } = await startSyncedPhone();
    jest.spyOn(phone.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
    const meal = api.diary.saveRecord('meals', buildMeal());
    await flushPromises();

    await phone.advanceTime(1000);

    expect(phone.diary.meals).toEqual([meal]);
  });

  it('does not overwrite a pending record', async () => {
    const meal = buildMeal();
    const { api, phone } = await startSyncedPhone({ meals: [meal] });
    api.failRequests('PUT /meals');
    await phone.saveRecord('meals', { ...meal, name: 'Mine' });

    api.diary.saveRecord('meals', { ...meal, name: 'Theirs' });
    await flushPromises();

    expect(phone.diary.meals[0].name).toBe('Mine');
  });

  it('lets the last write to arrive win on both phones', async () => {
    const meal = buildMeal();
    const { api, phone } = await startSyncedPhone({ meals: [meal] });
    const otherPhone = await startOtherPhone(api);
    phone.isOffline = true;
    await phone.saveRecord('meals', { ...meal, name: 'Arrives last' });
    await otherPhone.saveRecord('meals', { ...meal, name: 'Arrives first' });

    await phone.reconnect();

    expect(otherPhone.diary.meals[0].name).toBe('Arrives last');
    expect(phone.diary).toEqual(otherPhone.diary);
  });

  it('removes a record that another phone deleted', async () => {
    const meal = buildMeal();
    const { api, phone } = await startSyncedPhone({ meals: [meal] });

    api.diary.deleteRecord('meals', meal.id);
    await flushPromises();

    expect(phone.diary.meals).toEqual([]);
  });
});

describe('live socket', () => {
  it('has no token in its URL', async () => {
    const { api } = await startSyncedPhone();

    expect([...api.sockets].map(({ url }) => url)).toEqual(['ws://api.test/live']);
  });

  it('reconnects after the connection drops', async () => {
    const { api, phone } = await startSyncedPhone();
    [...api.sockets][0].close();
    await phone.advanceTime(1000);

    const meal = api.diary.saveRecord('meals', buildMeal());
    await flushPromises();

    expect(phone.diary.meals).toEqual([meal]);
  });

  it('is not needed to receive changes on foreground', async () => {
    const { api, phone } = await startSyncedPhone();
    api.WebSocket.prototype.send = () => undefined;
    await phone.restart();
    const meal = api.diary.saveRecord('meals', buildMeal());

    await phone.app.syncNow();

    expect(phone.diary.meals).toEqual([meal]);
  });

  it('closes with every timer when the app stops', async () => {
    const meal = buildMeal();
    const { api, phone } = await startSyncedPhone({ meals: [meal] });
    api.failRequests('GET /sync');
    await phone.deleteRecord('meals', meal);

    await phone.app.stop();

    expect([api.sockets.size, phone.timers.size]).toEqual([0, 0]);
  });
});
