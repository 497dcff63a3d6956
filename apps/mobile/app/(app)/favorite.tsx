export { FavoriteEditorScreen as default } from '@/modules/favorites';
