export { MIN_EXPOSURE_COUNT } from './classification';
export { summarizeEpisodes } from './episodeSummary';
export { computeInsights } from './insights';
export { ANALYSIS_PERIOD_DAYS } from './period';
export type * from './types';
