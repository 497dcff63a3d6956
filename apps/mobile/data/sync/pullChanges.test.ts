import { buildDiary, buildMeal } from '@/testing/factories';
import { createFakeApi } from '@/testing/fakeApi';
import { flushPromises, startOtherDevice, startSyncedDevice } from '@/testing/testDevice';

describe('pull', () => {
  it('restores a diary over several pages', async () => {
    const api = createFakeApi();
    const diary = buildDiary({ meals: [buildMeal(), buildMeal(), buildMeal(), buildMeal()] });
    api.addUser({ diary });
    api.pageSize = 2;

    const device = await startOtherDevice(api);

    expect(device.diary).toEqual(diary);
  });

  it('continues from the stored cursor after a restart', async () => {
    const { api, device } = await startSyncedDevice();
    await device.saveRecord('meals', buildMeal());

    await device.restart();

    expect(api.getRequests('GET /sync').at(-1).params.cursor).toBe(api.diary.cursor);
  });

  it('repeats a page whose storage write failed', async () => {
    const { api, device } = await startSyncedDevice();
    jest.spyOn(device.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
    const meal = api.diary.saveRecord('meals', buildMeal());
    await flushPromises();

    await device.advanceTime(1000);

    expect(device.diary.meals).toEqual([meal]);
  });

  it('does not overwrite a pending record', async () => {
    const meal = buildMeal();
    const { api, device } = await startSyncedDevice({ meals: [meal] });
    api.failRequests('PUT /meals');
    await device.saveRecord('meals', { ...meal, name: 'Mine' });

    api.diary.saveRecord('meals', { ...meal, name: 'Theirs' });
    await flushPromises();

    expect(device.diary.meals[0].name).toBe('Mine');
  });

  it('lets the last write to arrive win on both phones', async () => {
    const meal = buildMeal();
    const { api, device } = await startSyncedDevice({ meals: [meal] });
    const otherDevice = await startOtherDevice(api);
    device.isOffline = true;
    await device.saveRecord('meals', { ...meal, name: 'Arrives last' });
    await otherDevice.saveRecord('meals', { ...meal, name: 'Arrives first' });

    await device.reconnect();

    expect(otherDevice.diary.meals[0].name).toBe('Arrives last');
    expect(device.diary).toEqual(otherDevice.diary);
  });

  it('removes a record that another phone deleted', async () => {
    const meal = buildMeal();
    const { api, device } = await startSyncedDevice({ meals: [meal] });

    api.diary.deleteRecord('meals', meal.id);
    await flushPromises();

    expect(device.diary.meals).toEqual([]);
  });
});

describe('live socket', () => {
  it('has no token in its URL', async () => {
    const { api } = await startSyncedDevice();

    expect([...api.sockets].map(({ url }) => url)).toEqual(['ws://api.test/live']);
  });

  it('reconnects after the connection drops', async () => {
    const { api, device } = await startSyncedDevice();
    [...api.sockets][0].close();
    await device.advanceTime(1000);

    const meal = api.diary.saveRecord('meals', buildMeal());
    await flushPromises();

    expect(device.diary.meals).toEqual([meal]);
  });

  it('is not needed to receive changes on foreground', async () => {
    const { api, device } = await startSyncedDevice();
    api.WebSocket.prototype.send = () => undefined;
    await device.restart();
    const meal = api.diary.saveRecord('meals', buildMeal());

    await device.app.syncNow();

    expect(device.diary.meals).toEqual([meal]);
  });

  it('closes with every timer when the app stops', async () => {
    const meal = buildMeal();
    const { api, device } = await startSyncedDevice({ meals: [meal] });
    api.failRequests('GET /sync');
    await device.deleteRecord('meals', meal);

    await device.app.stop();

    expect([api.sockets.size, device.timers.size]).toEqual([0, 0]);
  });
});
