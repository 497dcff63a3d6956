import { markup } from './html';

export const METHOD = markup`<h2>Method</h2>
  <p>An exposure is a parent’s meal with the trigger while nursing, a bottle pumped 2–24 h after such
  a meal, or the baby’s own solids. A symptom is linked when it starts 2–72 h after an exposure
  (0–24 h for solids), so one symptom can be linked to several triggers.</p>
  <p>The signal compares how often symptoms followed days with the trigger and logged days without
  it, over the same hours: below 1.3× is low, 1.3× to 2× moderate, above 2× high. Evidence is a
  one-sided Fisher exact test, adjusted for the choice of lag but not for the number of triggers:
  p ≤ 0.01 is a clear pattern, p ≤ 0.05 an early hint. Days covered by another factor are left out.
  The method has not been clinically validated.</p>`;
