import { act, renderHook } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';

import { ServicesContext } from '@/services/ServicesContext';
import { buildId, buildMeal, buildSymptom } from '@/testing/factories';
import { createFakeApi, EMAIL } from '@/testing/fakeApi';
import { seedSignedInDevice } from '@/testing/seedDevice';
import { flushPromises, TestDevice } from '@/testing/testDevice';

import { DEVICE_PLATFORM } from './devicePlatform';
import {
  AppDataProvider,
  useAccount,
  useAppData,
  usePhotoUri,
  useRecord,
  useSession,
  useSyncState,
} from './index';

function SessionGate({ children }) {
  return useSession().status === 'loading' ? null : children;
}

async function renderOfflineHook(useValue, diary = {}) {
  const api = createFakeApi();
  const device = Object.assign(new TestDevice(api), { isOffline: true });
  await seedSignedInDevice({
    api,
    storage: device.storage,
    tokenStorage: device.tokenStorage,
    diary,
  });
  Object.assign(DEVICE_PLATFORM, device.createPlatform());
  addNetworkStateListener.mockReturnValue({ remove: jest.fn() });
  const services = device.createServices();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <AppDataProvider>
        <SessionGate>{children}</SessionGate>
      </AppDataProvider>
    </ServicesContext>
  );
  const { result } = renderHook(() => ({ appData: useAppData(), value: useValue() }), { wrapper });
  await act(flushPromises);
  device.app = result.current.appData;

  async function reconnect() {
    device.isOffline = false;
    await act(() => {
      addNetworkStateListener.mock.lastCall[0]({ isConnected: true });
      return flushPromises();
    });
    await act(flushPromises);
  }
  return { device, reconnect, getValue: () => result.current.value };
}

it('shows a record as pending until the network returns', async () => {
  const meal = buildMeal();
  const { device, reconnect, getValue } = await renderOfflineHook(() => [
    useRecord('meals', meal.id),
    useSyncState(meal.id).status,
  ]);
  await act(() => device.saveRecord('meals', meal));
  const offlineValue = getValue();

  await reconnect();

  expect([offlineValue, getValue()]).toEqual([
    [meal, 'pending'],
    [meal, 'synced'],
  ]);
});

it('loads an unavailable photo when the network returns', async () => {
  const photoId = buildId();
  const symptoms = [buildSymptom({ photoIds: [photoId] })];
  const { reconnect, getValue } = await renderOfflineHook(() => usePhotoUri(photoId), { symptoms });
  const offlineStatus = getValue().status;

  await reconnect();

  expect(offlineStatus).toBe('unavailable');
  expect(getValue()).toEqual({ status: 'ready', uri: `file:${photoId}` });
});

it('keeps the account for a screen that is still mounted after sign-out', async () => {
  const { device, getValue } = await renderOfflineHook(useAccount);

  await act(() => device.app.session.signOut());

  expect(getValue().email).toBe(EMAIL);
});
