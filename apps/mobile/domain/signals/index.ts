export { classifySignal, isSignalElevated, MIN_EXPOSURE_COUNT } from './classification';
export { REACTION_WINDOW_BY_SOURCE } from './lagIntervals';
export { summarizeEpisodes } from './episodeSummary';
export { buildExposureChain, type ChainEntry } from './exposureChain';
export { computeInsights } from './insights';
export { ANALYSIS_PERIOD_DAYS } from './period';
export type * from './types';
