import path from 'node:path';

import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import * as appDataModule from '@/data/createAppData';
import { addMs, MS_PER_DAY } from '@/domain/calendar';
import { IosDatePicker } from '@/services/IosDatePicker';
import { ServicesContext } from '@/services/ServicesContext';

import { createFakeBilling } from '../../../dev/mobile/fakeBilling';
import { createFakeTextRecognition } from '../../../dev/mobile/fakeTextRecognition';
import { NOW } from './factories';
import { createFakeApi } from './fakeApi';
import { seedSignedInDevice } from './seedDevice';
import { flushPromises, TestDevice } from './testDevice';

const { createAppData } = appDataModule;
const routeContext = getMockContext(path.join(__dirname, '../app'));

// Loading the routes here keeps a cold transform cache out of the first test's timeout.
routeContext.keys().forEach(routeContext);

function buildPlanDates(plan, now) {
  const addDays = (dayCount) => addMs(now, dayCount * MS_PER_DAY);
  return {
    trialEndsAt: addDays(plan === 'trial' ? 14 : -7),
    proExpiresAt: plan === 'pro' ? addDays(30) : null,
  };
}

function createTestServices(device) {
  const dataServices = device.createServices();
  return {
    ...dataServices,
    documentSharing: {
      ...dataServices.documentSharing,
      sharePdf: jest.fn(async () => undefined),
      shareCsv: jest.fn(async () => undefined),
    },
    textRecognition: createFakeTextRecognition([]),
    billing: createFakeBilling(),
    applyColorScheme: jest.fn(),
    DatePicker: IosDatePicker,
  };
}

/** Makes the mocked `addListener` collect its listeners, and returns a function that calls them. */
function captureListeners(addListener) {
  const listeners = new Set();
  addListener.mockImplementation((...parameters) => {
    const listener = parameters.at(-1);
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => [...listeners].forEach((listener) => listener(event));
}

/** Runs `action`, then waits for the storage writes, requests and renders that it causes. */
export async function runAndFlush(action) {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

/**
 * Renders the real routes on the real data layer, against a fake API and a clock that stands still.
 *
 * @param options.records Lists by collection, as `buildDiary` takes them; they start as synced.
 * @param options.plan `trial`, `pro` or `free`.
 * @param options.account Overrides for `buildAccount`, or null to start signed out.
 * @param options.services Replacements for whole services.
 */
export async function renderApp(options = {}) {
  const { route = '/', records, plan = 'trial', account = {}, now = NOW, preferences } = options;
  const { api = createFakeApi() } = options;
  const device = new TestDevice(api);
  const services = { ...createTestServices(device), ...options.services };
  const emitAppState = captureListeners(AppState.addEventListener);
  const emitNetworkState = captureListeners(addNetworkStateListener);
  device.nowMs = Date.parse(now);
  device.isOffline = options.isOffline ?? false;
  api.now = now;

  if (account) {
    await seedSignedInDevice({
      api,
      storage: device.storage,
      tokenStorage: device.tokenStorage,
      diary: records,
      account: { ...buildPlanDates(plan, now), ...account },
      preferences,
    });
  }
  jest.spyOn(appDataModule, 'createAppData').mockImplementation(() => {
    device.app = createAppData(services, device.createPlatform());
    return device.app;
  });

  render(
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} location={route} />
    </ServicesContext>,
  );
  await runAndFlush(() => undefined);

  function setIsOffline(isOffline) {
    device.isOffline = isOffline;
    emitNetworkState({ isConnected: !isOffline });
  }

  return {
    api,
    device,
    services,
    getDiary: () => device.diary,
    goOffline: () => runAndFlush(() => setIsOffline(true)),
    goOnline: () => runAndFlush(() => setIsOffline(false)),

    /** Moves the clock and brings the app to the foreground. */
    setClock: (time) =>
      runAndFlush(() => {
        api.now = new Date(time).toISOString();
        device.nowMs = Date.parse(api.now);
        emitAppState('active');
      }),

    /** Lets Undo expire, after which a deletion reaches the server. */
    expireUndo: () => runAndFlush(() => device.expireUndo()),
  };
}

/** Presses the element with `role` and `name`, and waits for what the press causes. */
export async function pressByRole(role, name) {
  const element = await screen.findByRole(role, { name });
  await runAndFlush(() => fireEvent.press(element));
}

/** Selects `value`, an ISO timestamp, in the open date or time picker, and confirms it. */
export async function fillPicker(value) {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(value));
  await pressByRole('button', 'Done');
}
