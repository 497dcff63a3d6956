import { startSyncedDevice } from '@/testing/testDevice';

it('keeps each updated preference across a restart', async () => {
  const { device } = await startSyncedDevice();
  await device.app.preferences.update({ theme: 'dark' });
  await device.app.preferences.update({ volumeUnit: 'oz' });

  await device.restart();

  expect(device.app.preferences.state.getState()).toEqual({
    theme: 'dark',
    volumeUnit: 'oz',
    selectedBabyId: null,
    isLoaded: true,
  });
});
