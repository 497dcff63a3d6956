export { FavoriteEditorScreen } from './components/FavoriteEditorScreen';
export { FavoritesRow } from './components/FavoritesRow';
export { FavoritesScreen } from './components/FavoritesScreen';
