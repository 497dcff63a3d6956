import type {
  BuiltInSymptomType,
  FeedingMode,
  NursingSide,
  OtherFactorType,
} from '@/domain/records';
import { isBuiltInSymptomType } from '@/domain/symptoms';

const SYMPTOM_TYPE_LABELS: Record<BuiltInSymptomType, string> = {
  fussiness: 'Fussiness',
  gas: 'Gas',
  rash: 'Rash',
  mucus_in_stool: 'Mucus in stool',
  blood_in_stool: 'Blood in stool',
  vomiting: 'Vomiting',
  congestion: 'Congestion',
};

const SEVERITY_LABELS = ['Slight', 'Mild', 'Medium', 'Strong', 'Severe'];

export const NURSING_SIDE_LABELS: Record<NursingSide, string> = {
  left: 'Left',
  right: 'Right',
  both: 'Both',
};

export const FEEDING_MODE_LABELS: Record<FeedingMode, string> = {
  nursing: 'Nursing',
  pumping: 'Pumping',
  both: 'Nursing and pumping',
};

export const OTHER_FACTOR_LABELS: Record<OtherFactorType, string> = {
  vaccine: 'Vaccine',
  teething: 'Teething',
  illness: 'Illness',
  developmental_leap: 'Developmental leap',
  medication: 'Medication',
  other: 'Other',
};

export const DISCLAIMER_TEXT =
  'Milktrail is not a diagnostic tool. It shows patterns in what you log, and a pattern can be chance. Talk to your healthcare provider before changing your diet.';

export const SHORT_DISCLAIMER_TEXT =
  'Not a diagnosis. Talk to your healthcare provider before changing your diet.';

export function getSymptomLabel(type: string): string {
  return isBuiltInSymptomType(type) ? SYMPTOM_TYPE_LABELS[type] : type;
}

export function getSeverityLabel(severity: number): string {
  return SEVERITY_LABELS[severity - 1] ?? String(severity);
}
