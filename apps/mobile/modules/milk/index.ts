export { BottleEditorScreen } from './components/BottleEditorScreen';
export { MilkInventoryScreen } from './components/MilkInventoryScreen';
export { PumpEditorScreen } from './components/PumpEditorScreen';
