import { router } from 'expo-router';

import type { TriggerReport } from './types';

/** Opens a page of `report`, with its symptom filter. `/episode` also takes a `symptomId`. */
export function openReportPage(
  pathname: '/report' | '/method' | '/episodes' | '/episode',
  { stat, symptomType }: TriggerReport,
  symptomId?: string,
): void {
  router.navigate({
    pathname,
    params: { triggerId: stat.trigger.id, symptomType: symptomType ?? undefined, symptomId },
  });
}
