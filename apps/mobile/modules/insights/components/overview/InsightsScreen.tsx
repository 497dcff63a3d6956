import { useState, type ReactNode } from 'react';

import { ANALYSIS_PERIOD_DAYS } from '@/domain/signals';
import { BabySwitcher } from '@/modules/babies';
import { TabPage } from '@/shared/components/TabPage';

import { useAnalysis } from '../../hooks/useAnalysis';
import { Disclaimer } from '../Disclaimer';
import { CoverageNotes } from './CoverageNotes';
import { EmptyInsights } from './EmptyInsights';
import { NewTriggerRow } from './NewTriggerRow';
import { NoSymptomsNotice } from './NoSymptomsNotice';
import { SymptomFilter } from './SymptomFilter';
import { TriggerList } from './TriggerList';

export function InsightsScreen(): ReactNode {
  const [symptomType, setSymptomType] = useState<string | null>(null);
  const analysis = useAnalysis(symptomType);
  if (!analysis) return null;

  const { stats, loggedDayCount, symptomTypeCounts, excludedSymptomCount } = analysis.insights;
  const symptomTypes = symptomTypeCounts.map(({ type }) => type);
  // Switching babies or deleting a symptom can remove the selected type's chip.
  if (symptomType !== null && !symptomTypes.includes(symptomType)) setSymptomType(null);

  const period = `Last ${ANALYSIS_PERIOD_DAYS} days`;
  const hasStats = stats.length > 0;
  return (
    <TabPage
      title="Insights"
      overline={loggedDayCount > 0 ? `${period} · ${loggedDayCount} logged` : period}
      accessory={<BabySwitcher />}
    >
      {hasStats && symptomTypes.length > 0 && (
        <SymptomFilter types={symptomTypes} selectedType={symptomType} onSelect={setSymptomType} />
      )}
      {hasStats && symptomTypes.length === 0 && (
        <NoSymptomsNotice excludedSymptomCount={excludedSymptomCount} />
      )}
      {hasStats ? <TriggerList analysis={analysis} /> : <EmptyInsights analysis={analysis} />}
      <CoverageNotes analysis={analysis} />
      {(hasStats || loggedDayCount > 0) && <NewTriggerRow />}
      {hasStats && <Disclaimer />}
    </TabPage>
  );
}
