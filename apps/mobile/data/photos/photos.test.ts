import { buildSymptom } from '@/testing/factories';
import { startOtherDevice, startSyncedDevice } from '@/testing/testDevice';

import { getSyncState } from '../store/syncSummary';

async function saveSymptomWithPhotos(device, photoCount = 1) {
  const photoIds = await Promise.all(
    Array.from({ length: photoCount }, () => device.app.photos.addPhoto('file:photo.jpg')),
  );
  const symptom = buildSymptom({ photoIds });
  await device.saveRecord('symptoms', symptom);
  return symptom;
}

describe('upload', () => {
  it('sends every photo before its symptom', async () => {
    const { api, device } = await startSyncedDevice();

    await saveSymptomWithPhotos(device, 2);

    expect(api.getRequests('POST').map(({ path }) => path)).toEqual([
      '/photos',
      '/photos',
      '/symptoms',
    ]);
  });

  it('leaves the symptom pending and the file in place until the photo is up', async () => {
    const { api, device } = await startSyncedDevice();
    api.failRequests('POST /photos');

    const symptom = await saveSymptomWithPhotos(device);
    await device.restart();

    expect(getSyncState(device.queue.get(symptom.id)).status).toBe('pending');
    expect([...device.photoFileIds]).toEqual(symptom.photoIds);
  });

  it('is not repeated for a retry or an edit of the symptom', async () => {
    const { api, device } = await startSyncedDevice();
    api.loseNextResponse('POST /symptoms');
    const symptom = await saveSymptomWithPhotos(device);
    await device.advanceTime(1000);

    await device.saveRecord('symptoms', { ...symptom, severity: 5 });

    expect(api.getRequests('POST /photos')).toHaveLength(1);
  });

  it('reports a refused photo and keeps the symptom, also after Discard', async () => {
    const { api, device } = await startSyncedDevice();
    api.failRequests('POST /photos', {
      status: 400,
      code: 'invalid_photo',
      message: 'Not an image.',
    });
    const symptom = await saveSymptomWithPhotos(device);
    const { message } = getSyncState(device.queue.get(symptom.id));

    await device.app.diary.discardFailedChange(symptom.id);

    expect(message).toBe('The symptom is saved, but a photo couldn’t be uploaded. Not an image.');
    expect(device.diary.symptoms).toEqual([{ ...symptom, photoIds: [] }]);
  });

  it('is repeated for a deleted symptom that is saved as new', async () => {
    const { api, device } = await startSyncedDevice();
    const symptom = await saveSymptomWithPhotos(device);
    device.isOffline = true;
    await device.saveRecord('symptoms', { ...symptom, severity: 5 });
    api.diary.deleteRecord('symptoms', symptom.id);
    await device.reconnect();

    await device.app.diary.saveFailedChangeAsNew(symptom.id);
    await device.reconnect();

    expect(api.diary.getRecords('symptoms')).toMatchObject([{ photoIds: symptom.photoIds }]);
  });
});

describe('local files', () => {
  it('are downloaded on another phone', async () => {
    const { api, device } = await startSyncedDevice();
    const { photoIds } = await saveSymptomWithPhotos(device);
    const otherDevice = await startOtherDevice(api);

    const uri = await otherDevice.app.photos.loadPhotoUri(photoIds[0]);

    expect(uri).toBe(`file:${photoIds[0]}`);
  });

  it('are back with their symptom on every phone after Undo', async () => {
    const { api, device } = await startSyncedDevice();
    const symptom = await saveSymptomWithPhotos(device);
    const otherDevice = await startOtherDevice(api);
    const { undo } = await device.deleteRecord('symptoms', symptom);

    await undo();
    await device.expireUndo();

    expect(otherDevice.diary.symptoms).toEqual([symptom]);
    expect([[...device.photoFileIds], [...api.diary.photoIds]]).toEqual([
      symptom.photoIds,
      symptom.photoIds,
    ]);
  });

  it('stay on the server until the Undo of their removal has expired', async () => {
    const { api, device } = await startSyncedDevice();
    const symptom = await saveSymptomWithPhotos(device);

    await device.saveRecord('symptoms', { ...symptom, photoIds: [] });

    expect([...api.diary.photoIds]).toEqual(symptom.photoIds);
  });

  it('are removed from both phones after their symptom is deleted', async () => {
    const { api, device } = await startSyncedDevice();
    const symptom = await saveSymptomWithPhotos(device);
    const otherDevice = await startOtherDevice(api);
    await otherDevice.app.photos.loadPhotoUri(symptom.photoIds[0]);
    await device.deleteRecord('symptoms', symptom);

    await device.expireUndo();

    expect([...device.photoFileIds, ...otherDevice.photoFileIds]).toEqual([]);
  });

  it('stay while an open editor holds them', async () => {
    const { device } = await startSyncedDevice();
    const photoId = await device.app.photos.addPhoto('file:photo.jpg');

    await device.app.syncNow();

    expect([...device.photoFileIds]).toEqual([photoId]);
  });

  it('of an editor that was never saved are removed at the next launch', async () => {
    const { device } = await startSyncedDevice();
    await device.app.photos.addPhoto('file:photo.jpg');

    await device.restart();

    expect([...device.photoFileIds]).toEqual([]);
  });
});
