export { FavoritesScreen as default } from '@/modules/favorites';
