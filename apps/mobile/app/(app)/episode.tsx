export { EpisodeScreen as default } from '@/modules/insights';
