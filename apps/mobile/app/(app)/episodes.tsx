export { EpisodeListScreen as default } from '@/modules/insights';
