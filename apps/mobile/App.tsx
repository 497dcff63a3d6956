import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesContext>
  );
}
