import {
  buildBottleEpisodeRecords,
  buildNursingEpisodeRecords,
  buildSolidsEpisodeRecords,
} from '@/testing/episodeFactories';
import { buildDiary, buildId, buildNursingFeed } from '@/testing/factories';
import { computeTestInsights, getPastTime } from '@/testing/signalFactories';

import { buildExposureChain } from './exposureChain';

function listChain(records) {
  const [episode] = computeTestInsights(records).stats[0].episodes;
  return buildExposureChain(buildDiary(records), episode).map(
    ({ collection, occurredAt }) => `${collection} ${occurredAt.slice(11, 16)}`,
  );
}

describe('buildExposureChain', () => {
  it('traces a bottle through its batch to the meal', () => {
    expect(listChain(buildBottleEpisodeRecords())).toEqual([
      'meals 08:00',
      'milkBatches 12:00',
      'bottleFeeds 20:00',
      'symptoms 23:00',
    ]);
  });

  it('starts a solids chain at the solids entry', () => {
    expect(listChain(buildSolidsEpisodeRecords())).toEqual(['solidFeeds 12:00', 'symptoms 12:45']);
  });

  it('includes the first nursing feed in the transfer window', () => {
    const nursingFeeds = [9, 10, 13].map((hour) =>
      buildNursingFeed({ startedAt: getPastTime(1, hour) }),
    );

    expect(listChain({ ...buildNursingEpisodeRecords(), nursingFeeds })).toEqual([
      'meals 08:00',
      'nursingFeeds 10:00',
      'symptoms 16:00',
    ]);
  });

  it.each([
    ['after the symptom', { startedAt: getPastTime(1, 17) }],
    ['of another baby', { startedAt: getPastTime(1, 11), babyId: buildId() }],
  ])('omits a nursing feed %s', (_, overrides) => {
    const nursingFeeds = [buildNursingFeed(overrides)];

    expect(listChain({ ...buildNursingEpisodeRecords(), nursingFeeds })).toEqual([
      'meals 08:00',
      'symptoms 16:00',
    ]);
  });
});
