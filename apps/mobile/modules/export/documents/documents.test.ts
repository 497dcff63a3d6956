/**
 * @jest-environment ./testing/timeZoneEnvironment.js
 * @time-zone America/New_York
 */
import Papa from 'papaparse';

import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import { DISCLAIMER_TEXT } from '@/shared/diary/labels';
import {
  buildBaby,
  buildBottleFeed,
  buildDiary,
  buildFood,
  buildId,
  buildMeal,
  buildMilkBatch,
  buildOtherFactor,
  buildSymptom,
  buildTrigger,
} from '@/testing/factories';
import { toTimestamp } from '@/testing/timeZone';

import { buildCsv } from './csv';
import { buildPdfHtml } from './pdf';
import { buildFileName, buildReport } from './report';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

const RANGE = { startDate: '2026-12-14', endDate: '2027-01-12' };
const DAIRY_ID = BUILT_IN_TRIGGER_BY_CODE.dairy.id;

function createReport(records, range = RANGE) {
  const diary = buildDiary(records);
  return buildReport(diary, diary.babies[0], range, new Date('2027-01-12T23:59:30'));
}

const getCsvRows = (records) => Papa.parse(buildCsv(createReport(records)), { header: true }).data;
const getHtml = (records, range) => buildPdfHtml(createReport(records, range), 'ml');
const getFirstPage = (records, range) => getHtml(records, range).split('<div class="new-page">')[0];

describe('a report', () => {
  it('includes the first and the last minute of its range', () => {
    const meals = ['2026-12-13T23:59', '2026-12-14T00:00', '2027-01-12T23:59'].map((time) =>
      buildMeal({ eatenAt: toTimestamp(time) }),
    );

    expect(createReport({ meals }).entries.map(({ record }) => record)).toEqual(meals.slice(1));
  });

  it('leaves out the entries of another baby', () => {
    expect(createReport({ symptoms: [buildSymptom({ babyId: buildId() })] }).entries).toEqual([]);
  });

  it('includes an ongoing factor that started before its range', () => {
    const factor = buildOtherFactor({ startDate: '2026-11-01', endDate: null });

    expect(createReport({ otherFactors: [factor] }).factors).toEqual([factor]);
  });

  it('has a file name with accents and no reserved character', () => {
    const report = createReport({ babies: [buildBaby({ name: 'Zoë/[B]' })] });

    expect(buildFileName(report, 'pdf')).toBe('Milktrail Zoë B 2026-12-14 to 2027-01-12.pdf');
  });
});

describe('the CSV', () => {
  it('starts with a byte order mark', () => {
    expect(buildCsv(createReport({ meals: [buildMeal()] }))).toMatch(/^\uFEFFTime,/);
  });

  it('has one row for each food', () => {
    const foods = [
      buildFood({ name: 'Toast' }),
      buildFood({ name: 'Butter', triggerIds: [DAIRY_ID] }),
    ];

    expect(getCsvRows({ meals: [buildMeal({ foods })] })).toMatchObject([
      { Food: 'Toast', Triggers: '' },
      { Food: 'Butter', Triggers: 'Dairy' },
    ]);
  });

  it('writes local times with their offset', () => {
    const meal = buildMeal({ eatenAt: toTimestamp('2027-01-12T21:50') });

    expect(getCsvRows({ meals: [meal] })[0].Time).toBe('2027-01-12T21:50:00-05:00');
  });

  it.each(['Crème, "light"', '<b>jam</b>', 'Line one\nLine two 😴'])(
    'keeps the text %j intact',
    (note) => {
      expect(getCsvRows({ symptoms: [buildSymptom({ note })] })[0].Note).toBe(note);
    },
  );

  it.each(['=1+1', '@SUM(A1)', '=1+1\nsecond line'])('makes the formula %j inert', (note) => {
    expect(getCsvRows({ symptoms: [buildSymptom({ note })] })[0].Note).toBe(`'${note}`);
  });

  it('lists the triggers that were in a bottle', () => {
    const meal = buildMeal({ eatenAt: toTimestamp('2027-01-11T08:00'), triggerIds: [DAIRY_ID] });
    const batch = buildMilkBatch({ expressedAt: toTimestamp('2027-01-11T12:00') });

    const rows = getCsvRows({
      meals: [meal],
      milkBatches: [batch],
      bottleFeeds: [buildBottleFeed({ batchId: batch.id })],
    });

    expect(rows[2]).toMatchObject({ Entry: 'Bottle', Triggers: 'Dairy' });
  });

  it('marks a bottle whose batch has no logged diet', () => {
    const batch = buildMilkBatch({ expressedAt: toTimestamp('2027-01-11T12:00') });

    const rows = getCsvRows({
      milkBatches: [batch],
      bottleFeeds: [buildBottleFeed({ batchId: batch.id })],
    });

    expect(rows[1]).toMatchObject({ Entry: 'Bottle', Triggers: 'Diet not logged' });
  });
});

describe('the PDF', () => {
  it('has the disclaimer on page one', () => {
    expect(getFirstPage({ meals: [buildMeal()] })).toContain(DISCLAIMER_TEXT);
  });

  it('shows a signal with its evidence on page one', () => {
    const meals = [1, 2, 3, 4, 5].map((day) =>
      buildMeal({ eatenAt: toTimestamp(`2027-01-0${day}T08:00`), triggerIds: [DAIRY_ID] }),
    );

    expect(getFirstPage({ meals })).toMatch(/Dairy<\/td><td>5<.*Low.*Can’t compare yet/s);
  });

  it('reports blood in stool on page one, also on a day with an other factor', () => {
    const records = {
      symptoms: [buildSymptom({ type: 'blood_in_stool' })],
      otherFactors: [buildOtherFactor()],
    };

    expect(getFirstPage(records)).toContain('Blood in stool:</b> logged 1 time, on Jan 12');
  });

  it('computes the signals up to the end of a past range', () => {
    expect(getFirstPage({}, { startDate: '2026-12-01', endDate: '2026-12-31' })).toContain(
      'Signals cover Nov 2, 2026 – Dec 31, 2026',
    );
  });

  it('continues the trigger table on page two after 12 rows', () => {
    const triggers = [...'ABCDEFGHIJKLM'].map((letter) => buildTrigger({ name: `Food ${letter}` }));
    const meals = [buildMeal({ triggerIds: triggers.map(({ id }) => id) })];

    const [firstPage, laterPages] = getHtml({ triggers, meals }).split('<div class="new-page">');

    expect(firstPage.match(/<td>Food \w<\/td>/g)).toHaveLength(12);
    expect(firstPage).toContain('continues on the next page with 1 more trigger');
    expect(laterPages).toContain('<td>Food M</td>');
  });

  it('says how many bottles of unknown source the signals leave out', () => {
    expect(getFirstPage({ bottleFeeds: [buildBottleFeed()] })).toContain(
      'Left out: 1 bottle of unknown source.',
    );
  });

  it('keeps a note’s line break, accent and emoji', () => {
    const note = 'Zoë cried\nall night 😴';

    expect(getHtml({ symptoms: [buildSymptom({ note })] })).toContain(note);
  });

  it('escapes markup in the user’s text', () => {
    const html = getHtml({ meals: [buildMeal({ name: '<b>jam</b>' })] });

    expect(html).toContain('&lt;b&gt;jam&lt;/b&gt;');
  });
});
