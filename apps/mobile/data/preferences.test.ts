import { startSyncedPhone } from '@/testing/testPhone';

it('keeps each updated preference across a restart', async () => {
  const { phone } = await startSyncedPhone();
  await phone.app.preferences.update({ theme: 'dark' });
  await phone.app.preferences.update({ volumeUnit: 'oz' });

  await phone.restart();

  expect(phone.app.preferences.state.getState()).toEqual({
    theme: 'dark',
    volumeUnit: 'oz',
    selectedBabyId: null,
    isLoaded: true,
  });
});
