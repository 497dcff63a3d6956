import { buildSymptom } from '@/testing/factories';

import { getCustomSymptomTypes, needsClinicianAdvice, resolveSymptomType } from './symptoms';

describe('needsClinicianAdvice', () => {
  it.each([
    ['blood_in_stool', 1, true],
    ['vomiting', 3, false],
    ['vomiting', 4, true],
    ['fussiness', 5, false],
  ])('for %s at severity %i returns %s', (type, severity, expected) => {
    expect(needsClinicianAdvice({ type, severity })).toBe(expected);
  });
});

describe('getCustomSymptomTypes', () => {
  it('lists each custom type once, most recent first', () => {
    const symptoms = ['Hiccups', 'Arching', 'gas', 'Hiccups'].map((type) => buildSymptom({ type }));

    expect(getCustomSymptomTypes(symptoms)).toEqual(['Hiccups', 'Arching']);
  });
});

describe('resolveSymptomType', () => {
  it('maps the label of a built-in type to that type', () => {
    expect(resolveSymptomType('Blood  in STOOL', [])).toBe('blood_in_stool');
  });

  it('reuses the spelling of an earlier custom type', () => {
    expect(resolveSymptomType('eczéma', ['Eczema'])).toBe('Eczema');
  });

  it('keeps a new label as typed', () => {
    expect(resolveSymptomType('Hiccups', ['Eczema'])).toBe('Hiccups');
  });
});
