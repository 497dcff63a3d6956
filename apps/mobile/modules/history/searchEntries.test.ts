/**
 * @jest-environment ./testing/timeZoneEnvironment.js
 * @time-zone America/Chicago
 */
import {
  buildDiary,
  buildFood,
  buildMeal,
  buildNursingFeed,
  buildSolidFeed,
  buildSymptom,
  buildTrigger,
} from '@/testing/factories';
import { setTimeZone, toTimestamp } from '@/testing/timeZone';

import { groupByDay } from './groupByDay';
import { EMPTY_FILTER, searchEntries } from './searchEntries';

function searchDiary(records, filter = {}, limit = 100) {
  const diary = buildDiary(records);
  return searchEntries(diary, new Map(), { ...EMPTY_FILTER, ...filter }, limit);
}

const findRecords = (...parameters) => searchDiary(...parameters).map(({ record }) => record);
const buildMealAt = (localTime) => buildMeal({ eatenAt: toTimestamp(localTime) });

describe('the query', () => {
  const oats = buildTrigger({ name: 'Oats' });
  const food = buildFood({ name: 'Crème, "light"', brand: 'Hillside', triggerIds: [oats.id] });
  const breakfast = buildMeal({ name: 'Breakfast', foods: [food] });

  it.each([
    ['a meal name', 'breakf'],
    ['a food, without its accent', 'creme'],
    ['a brand, in another case and with spaces', '  HILLSIDE '],
    ['a custom trigger', 'oats'],
    ['words in any order', 'hillside creme'],
    ['quotation marks', '"light"'],
  ])('matches %s', (_name, query) => {
    expect(findRecords({ triggers: [oats], meals: [breakfast, buildMeal()] }, { query })).toEqual([
      breakfast,
    ]);
  });

  it.each(["jerry's", 'jerrys', 'Jerry’s, ben'])('finds the brand Ben & Jerry’s by %s', (query) => {
    const meal = buildMeal({ foods: [buildFood({ brand: 'Ben & Jerry’s' })] });

    expect(findRecords({ meals: [meal, buildMeal()] }, { query })).toEqual([meal]);
  });

  it.each(['=1+1', '<b>jam</b>'])('treats %s as text', (name) => {
    const meal = buildMeal({ name });

    expect(findRecords({ meals: [meal, buildMeal()] }, { query: name })).toEqual([meal]);
  });

  it('matches the label of a symptom type', () => {
    const symptom = buildSymptom({ type: 'mucus_in_stool' });

    expect(findRecords({ symptoms: [symptom, buildSymptom()] }, { query: 'mucus in' })).toEqual([
      symptom,
    ]);
  });

  it('matches the food of a solids entry', () => {
    const feed = buildSolidFeed();

    expect(findRecords({ solidFeeds: [feed], meals: [buildMeal()] }, { query: 'puree' })).toEqual([
      feed,
    ]);
  });
});

it('finds a feed by the name of its type', () => {
  const feed = buildNursingFeed();

  expect(findRecords({ nursingFeeds: [feed], meals: [buildMeal()] }, { query: 'nurs' })).toEqual([
    feed,
  ]);
});

it('requires every word of the query', () => {
  const records = { nursingFeeds: [buildNursingFeed()], meals: [buildMeal({ name: 'Pasta' })] };

  expect(findRecords(records, { query: 'nursed pasta' })).toEqual([]);
});

it('keeps only the chosen entry type', () => {
  const feed = buildNursingFeed();

  expect(
    findRecords({ nursingFeeds: [feed], meals: [buildMeal()] }, { collection: 'nursingFeeds' }),
  ).toEqual([feed]);
});

it('includes both ends of the date range', () => {
  const meals = [
    '2027-01-04T23:59',
    '2027-01-05T00:00',
    '2027-01-06T23:59',
    '2027-01-07T00:00',
  ].map(buildMealAt);

  expect(findRecords({ meals }, { startDate: '2027-01-05', endDate: '2027-01-06' })).toEqual([
    meals[2],
    meals[1],
  ]);
});

it('returns the newest entries of all types up to the limit', () => {
  const meals = ['2027-01-01T08:00', '2027-01-02T08:00'].map(buildMealAt);
  const symptom = buildSymptom();

  expect(findRecords({ meals, symptoms: [symptom] }, {}, 2)).toEqual([symptom, meals[1]]);
});

it('groups late evenings around a short day into three days', () => {
  const meals = ['2027-03-13T23:30', '2027-03-14T23:30', '2027-03-15T23:30'].map(buildMealAt);

  const dates = groupByDay(searchDiary({ meals })).filter((item) => typeof item === 'string');

  expect(dates).toEqual(['2027-03-15', '2027-03-14', '2027-03-13']);
});

it('still finds an entry after the phone changes time zone', () => {
  setTimeZone('America/Los_Angeles');
  const meal = buildMealAt('2027-01-11T22:30');
  setTimeZone('America/New_York');

  expect(findRecords({ meals: [meal] }, { query: 'pasta' })).toEqual([meal]);
});
