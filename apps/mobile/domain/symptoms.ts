import { BUILT_IN_SYMPTOM_TYPES, type BuiltInSymptomType, type Symptom } from './records';
import { normalizeText } from './text';

export const SEVERITIES = [1, 2, 3, 4, 5];

const SEVERE_VOMITING_MIN_SEVERITY = 4;

export function isBuiltInSymptomType(type: string): type is BuiltInSymptomType {
  return BUILT_IN_SYMPTOM_TYPES.some((builtInType) => builtInType === type);
}

/** Whether the parent should contact the baby's clinician on the same day. */
export function needsClinicianAdvice({
  type,
  severity,
}: Pick<Symptom, 'type' | 'severity'>): boolean {
  return (
    type === 'blood_in_stool' || (type === 'vomiting' && severity >= SEVERE_VOMITING_MIN_SEVERITY)
  );
}

/** The user's own symptom types, most recently logged first. */
export function getCustomSymptomTypes(symptoms: readonly Symptom[]): string[] {
  const types = new Set(symptoms.map((symptom) => symptom.type).reverse());
  return [...types].filter((type) => !isBuiltInSymptomType(type));
}

/** The existing type that `typedLabel` spells, so that "gas " does not split the statistics. */
export function resolveSymptomType(typedLabel: string, customTypes: readonly string[]): string {
  const toKey = (label: string): string => normalizeText(label.replaceAll('_', ' '));
  const typedKey = toKey(typedLabel);
  return (
    [...BUILT_IN_SYMPTOM_TYPES, ...customTypes].find((type) => toKey(type) === typedKey) ??
    typedLabel
  );
}
