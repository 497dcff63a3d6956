import { normalizeText, parseDecimal } from './text';

describe('normalizeText', () => {
  it('ignores case, accents and extra spaces', () => {
    expect(normalizeText('  Crème   BRÛLÉE ')).toBe('creme brulee');
  });
});

describe('parseDecimal', () => {
  it.each(['3.5', '3,5', ' 3,50 '])('reads "%s" as 3.5', (text) => {
    expect(parseDecimal(text)).toBe(3.5);
  });

  it.each(['', 'ten', '-1', '1e3', '1,2,3'])('returns NaN for "%s"', (text) => {
    expect(parseDecimal(text)).toBeNaN();
  });
});
