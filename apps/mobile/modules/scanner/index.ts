export { useLabelScanner } from './hooks/useLabelScanner';
