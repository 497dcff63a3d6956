import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import type { TriggerReport } from '../types';
import { useAnalysis } from './useAnalysis';

/** The report that the route names. Undefined when its trigger has no exposure in the period. */
export function useTriggerReport(): TriggerReport | undefined {
  const { triggerId, symptomType } = useLocalSearchParams<{
    triggerId?: string;
    symptomType?: string;
  }>();
  const analysis = useAnalysis(symptomType || null);
  return useMemo(() => {
    const stat = analysis?.insights.stats.find(({ trigger }) => trigger.id === triggerId);
    return analysis && stat && { ...analysis, stat };
  }, [analysis, triggerId]);
}
