export { BadgeCelebration } from './components/BadgeCelebration';
export { BadgesScreen } from './components/BadgesScreen';
