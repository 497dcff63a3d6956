import { buildComparedDays, buildPastFactor, computeDairyStat } from '@/testing/signalFactories';

import { getHeadline } from './headline';

const CASES = [
  ['insufficient', 'strong', [4, 4], [0, 20], 'Too early to say anything about dairy'],
  ['high', 'strong', [8, 10], [4, 20], 'Symptoms were 4.0× as common after dairy'],
  ['high', 'strong', [8, 10], [0, 20], 'Symptoms were more common after dairy'],
  ['moderate', 'strong', [20, 20], [12, 20], 'Symptoms were 1.7× as common after dairy'],
  ['low', 'strong', [34, 34], [17, 22], 'Symptoms were only slightly more common after dairy'],
  ['high', 'suggestive', [6, 10], [4, 20], 'An early hint of a pattern with dairy'],
  ['moderate', 'suggestive', [17, 20], [11, 20], 'An early hint of a pattern with dairy'],
  ['low', 'suggestive', [25, 25], [20, 25], 'Symptoms were only slightly more common after dairy'],
  ['high', 'weak', [1, 5], [0, 20], 'More symptoms after dairy, but it could be chance'],
  ['moderate', 'weak', [3, 10], [4, 20], 'More symptoms after dairy, but it could be chance'],
  ['low', 'weak', [2, 10], [4, 20], 'No pattern with dairy so far'],
  ['high', 'no_baseline', [8, 10], [0, 2], 'Not enough days to compare dairy'],
  ['moderate', 'no_baseline', [8, 10], [1, 2], 'Not enough days to compare dairy'],
  ['low', 'no_baseline', [1, 10], [2, 2], 'Not enough days to compare dairy'],
];

function computeStat(exposed, unexposed, records = {}) {
  return computeDairyStat({ ...buildComparedDays({ exposed, unexposed }), ...records });
}

describe('getHeadline', () => {
  it.each(CASES)(
    'titles a %s signal with %s evidence',
    (signal, evidence, exposed, unexposed, title) => {
      const stat = computeStat(exposed, unexposed);

      expect({ ...stat, ...getHeadline(stat, null) }).toMatchObject({ signal, evidence, title });
    },
  );

  it('gives no diagnosis and no diet advice in any case', () => {
    const headlines = CASES.map(([, , exposed, unexposed]) =>
      getHeadline(computeStat(exposed, unexposed), null),
    );

    expect(JSON.stringify(headlines)).not.toMatch(/safe|allerg|stop eating|avoid|cut out/i);
  });

  it('names the filtered symptom type', () => {
    const { title } = getHeadline(computeStat([8, 10], [4, 20]), 'mucus_in_stool');

    expect(title).toBe('Mucus in stool was 4.0× as common after dairy');
  });

  it('quotes a custom symptom type, which can be plural', () => {
    const { title } = getHeadline(computeStat([8, 10], [4, 20]), 'Hives');

    expect(title).toBe('“Hives” was 4.0× as common after dairy');
  });

  it('suggests the filter when most days have symptoms either way', () => {
    const { explanation } = getHeadline(computeStat([9, 10], [18, 20]), null);

    expect(explanation).toContain('picking one symptom');
  });

  it('attributes a missing baseline to the other factors that cover it', () => {
    const stat = computeStat([4, 5], [0, 10], { otherFactors: [buildPastFactor(18, 9)] });

    expect(getHeadline(stat, null).explanation).toMatch(/^Other factors/);
  });

  it('reports no finding when other factors cover every exposure day', () => {
    const stat = computeStat([5, 5], [2, 20], { otherFactors: [buildPastFactor(8, 4)] });

    expect(getHeadline(stat, null).title).toBe('Not enough days to compare dairy');
  });
});
