export { DisclaimerScreen } from './components/DisclaimerScreen';
export { OnboardingScreen } from './components/OnboardingScreen';
