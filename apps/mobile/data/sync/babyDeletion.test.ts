import { buildBabyDeletionChanges } from '@/domain/babyChanges';
import { MS_PER_MINUTE } from '@/domain/calendar';
import { BABY_ID, buildBaby, buildId, buildNursingFeed, buildSymptom } from '@/testing/factories';
import { startSyncedPhone } from '@/testing/testPhone';

function deleteBaby(phone) {
  return phone.applyChanges(...buildBabyDeletionChanges(phone.diary, BABY_ID));
}

describe("a baby's deletion", () => {
  it('takes one request after time offline', async () => {
    const nursingFeeds = Array.from({ length: 20 }, () => buildNursingFeed());
    const { api, phone } = await startSyncedPhone({ nursingFeeds });
    phone.isOffline = true;
    await deleteBaby(phone);
    await phone.advanceTime(MS_PER_MINUTE);

    await phone.reconnect();

    expect(api.getRequests('DELETE')).toHaveLength(1);
    expect(phone.queue.size).toBe(0);
  });

  it('keeps an entry that was moved to another baby while offline', async () => {
    const twin = buildBaby({ id: buildId() });
    const symptom = buildSymptom();
    const { api, phone } = await startSyncedPhone({
      babies: [buildBaby(), twin],
      symptoms: [symptom],
    });
    phone.isOffline = true;
    await phone.saveRecord('symptoms', { ...symptom, babyId: twin.id });
    await deleteBaby(phone);
    await phone.expireUndo();

    await phone.reconnect();

    expect(api.diary.getRecords('symptoms')).toEqual([{ ...symptom, babyId: twin.id }]);
    expect(api.diary.getRecords('babies')).toEqual([twin]);
  });
});
