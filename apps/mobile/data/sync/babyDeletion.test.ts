import { buildBabyDeletionChanges } from '@/domain/babyChanges';
import { MS_PER_MINUTE } from '@/domain/calendar';
import { BABY_ID, buildBaby, buildId, buildNursingFeed, buildSymptom } from '@/testing/factories';
import { startSyncedDevice } from '@/testing/testDevice';

function deleteBaby(device) {
  return device.applyChanges(...buildBabyDeletionChanges(device.diary, BABY_ID));
}

describe("a baby's deletion", () => {
  it('takes one request after time offline', async () => {
    const nursingFeeds = Array.from({ length: 20 }, () => buildNursingFeed());
    const { api, device } = await startSyncedDevice({ nursingFeeds });
    device.isOffline = true;
    await deleteBaby(device);
    await device.advanceTime(MS_PER_MINUTE);

    await device.reconnect();

    expect(api.getRequests('DELETE')).toHaveLength(1);
    expect(device.queue.size).toBe(0);
  });

  it('keeps an entry that was moved to another baby while offline', async () => {
    const twin = buildBaby({ id: buildId() });
    const symptom = buildSymptom();
    const { api, device } = await startSyncedDevice({
      babies: [buildBaby(), twin],
      symptoms: [symptom],
    });
    device.isOffline = true;
    await device.saveRecord('symptoms', { ...symptom, babyId: twin.id });
    await deleteBaby(device);
    await device.expireUndo();

    await device.reconnect();

    expect(api.diary.getRecords('symptoms')).toEqual([{ ...symptom, babyId: twin.id }]);
    expect(api.diary.getRecords('babies')).toEqual([twin]);
  });
});
