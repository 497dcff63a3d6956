import 'react-native-gesture-handler/jestSetup';

import { cleanup, configure } from '@testing-library/react-native';

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

configure({ asyncUtilTimeout: 10_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// expo-router's test library installs this mock, which crashes react-native-actions-sheet.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// FlashList renders rows only after it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

// The toast library keeps its toasts in module state, which outlives a test's render.
afterEach(() => {
  cleanup();
  require('@backpackapp-io/react-native-toast').toast.remove();
});
