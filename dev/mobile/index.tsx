// Fast Refresh in a browser requires this to be the first import.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { devServices } from './devServices';

registerRootComponent(() => <App services={devServices} />);
