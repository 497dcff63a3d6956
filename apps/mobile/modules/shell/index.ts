export { AppNavigator } from './components/AppNavigator';
export { CrashScreen } from './components/CrashScreen';
export { NotFoundScreen } from './components/NotFoundScreen';
export { RootLayout } from './components/RootLayout';
export { TabNavigator } from './components/TabNavigator';
