import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { getApiUrl } from '@/services/apiUrl';
import { unavailableBilling } from '@/services/billing';
import { deviceServices } from '@/services/deviceServices';
import { textRecognition } from '@/services/textRecognition';
import type { Services } from '@/services/types';

const services: Services = {
  ...deviceServices,
  apiUrl: getApiUrl(),
  billing: unavailableBilling,
  textRecognition,
};

registerRootComponent(() => <App services={services} />);
