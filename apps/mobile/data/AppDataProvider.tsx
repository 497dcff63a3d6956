import { addNetworkStateListener } from 'expo-network';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { type AppData, createAppData } from './createAppData';
import { DEVICE_PLATFORM } from './devicePlatform';

const AppDataContext = createContext<AppData | null>(null);

interface AppDataProviderProps {
  children: ReactNode;
}

export function AppDataProvider({ children }: AppDataProviderProps): ReactNode {
  const services = useServices();
  const [appData] = useState(() => createAppData(services, DEVICE_PLATFORM));

  useEffect(() => {
    void appData.start();
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void appData.syncNow();
    });
    const networkSubscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) void appData.syncNow();
    });
    return () => {
      appStateSubscription.remove();
      networkSubscription.remove();
      void appData.stop();
    };
  }, [appData]);

  return <AppDataContext value={appData}>{children}</AppDataContext>;
}

export function useAppData(): AppData {
  const appData = use(AppDataContext);
  if (!appData) throw new Error('useAppData requires an AppDataProvider');
  return appData;
}
