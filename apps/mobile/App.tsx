import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesContext>
  );
}
