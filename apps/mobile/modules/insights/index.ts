export { EpisodeScreen } from './components/episode/EpisodeScreen';
export { InsightsScreen } from './components/overview/InsightsScreen';
export { EpisodeListScreen } from './components/report/EpisodeListScreen';
export { MethodScreen } from './components/report/MethodScreen';
export { TriggerReportScreen } from './components/report/TriggerReportScreen';
