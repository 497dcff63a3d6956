// Fast Refresh in a browser requires this to be the first import.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';

import { createBrowserServices } from './browser/browserServices';
import { createPhoneServices } from './phoneServices';

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

registerRootComponent(() => <App services={services} />);
