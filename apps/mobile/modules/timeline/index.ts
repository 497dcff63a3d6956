export { FoodDetails } from './components/EntryDetails';
export { EntryRow } from './components/EntryRow';
export { SyncTag } from './components/SyncTag';
export { getEntryTitle } from './entryTitle';
export { openEditor } from './openEditor';
