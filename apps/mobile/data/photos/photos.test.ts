import { buildSymptom } from '@/testing/factories';
import { startOtherPhone, startSyncedPhone } from '@/testing/testPhone';

import { getSyncState } from '../store/syncSummary';

async function saveSymptomWithPhotos(phone, photoCount = 1) {
  const photoIds = await Promise.all(
    Array.from({ length: photoCount }, () => phone.app.photos.addPhoto('file:photo.jpg')),
  );
  const symptom = buildSymptom({ photoIds });
  await phone.saveRecord('symptoms', symptom);
  return symptom;
}

describe('upload', () => {
  it('sends every photo before its symptom', async () => {
    const { api, phone } = await startSyncedPhone();

    await saveSymptomWithPhotos(phone, 2);

    expect(api.getRequests('POST').map(({ path }) => path)).toEqual([
      '/photos',
      '/photos',
      '/symptoms',
    ]);
  });

  it('leaves the symptom pending and the file in place until the photo is up', async () => {
    const { api, phone } = await startSyncedPhone();
    api.failRequests('POST /photos');

    const symptom = await saveSymptomWithPhotos(phone);
    await phone.restart();

    expect(getSyncState(phone.queue.get(symptom.id)).status).toBe('pending');
    expect([...phone.photoFileIds]).toEqual(symptom.photoIds);
  });

  it('is not repeated for a retry or an edit of the symptom', async () => {
    const { api, phone } = await startSyncedPhone();
    api.loseNextResponse('POST /symptoms');
    const symptom = await saveSymptomWithPhotos(phone);
    await phone.advanceTime(1000);

    await phone.saveRecord('symptoms', { ...symptom, severity: 5 });

    expect(api.getRequests('POST /photos')).toHaveLength(1);
  });

  it('reports a refused photo and keeps the symptom, also after Discard', async () => {
    const { api, phone } = await startSyncedPhone();
    api.failRequests('POST /photos', {
      status: 400,
      code: 'invalid_photo',
      message: 'Not an image.',
    });
    const symptom = await saveSymptomWithPhotos(phone);
    const { message } = getSyncState(phone.queue.get(symptom.id));

    await phone.app.diary.discardFailedChange(symptom.id);

    expect(message).toBe('The symptom is saved, but a photo couldn’t be uploaded. Not an image.');
    expect(phone.diary.symptoms).toEqual([{ ...symptom, photoIds: [] }]);
  });

  it('is repeated for a deleted symptom that is saved as new', async () => {
    const { api, phone } = await startSyncedPhone();
    const symptom = await saveSymptomWithPhotos(phone);
    phone.isOffline = true;
    await phone.saveRecord('symptoms', { ...symptom, severity: 5 });
    api.diary.deleteRecord('symptoms', symptom.id);
    await phone.reconnect();

    await phone.app.diary.saveFailedChangeAsNew(symptom.id);
    await phone.reconnect();

    expect(api.diary.getRecords('symptoms')).toMatchObject([{ photoIds: symptom.photoIds }]);
  });
});

describe('local files', () => {
  it('are downloaded on another phone', async () => {
    const { api, phone } = await startSyncedPhone();
    const { photoIds } = await saveSymptomWithPhotos(phone);
    const otherPhone = await startOtherPhone(api);

    const uri = await otherPhone.app.photos.loadPhotoUri(photoIds[0]);

    expect(uri).toBe(`file:${photoIds[0]}`);
  });

  it('are back with their symptom on every phone after Undo', async () => {
    const { api, phone } = await startSyncedPhone();
    const symptom = await saveSymptomWithPhotos(phone);
    const otherPhone = await startOtherPhone(api);
    const { undo } = await phone.deleteRecord('symptoms', symptom);

    await undo();
    await phone.expireUndo();

    expect(otherPhone.diary.symptoms).toEqual([symptom]);
    expect([[...phone.photoFileIds], [...api.diary.photoIds]]).toEqual([
      symptom.photoIds,
      symptom.photoIds,
    ]);
  });

  it('stay on the server until the Undo of their removal has expired', async () => {
    const { api, phone } = await startSyncedPhone();
    const symptom = await saveSymptomWithPhotos(phone);

    await phone.saveRecord('symptoms', { ...symptom, photoIds: [] });

    expect([...api.diary.photoIds]).toEqual(symptom.photoIds);
  });

  it('are removed from both phones after their symptom is deleted', async () => {
    const { api, phone } = await startSyncedPhone();
    const symptom = await saveSymptomWithPhotos(phone);
    const otherPhone = await startOtherPhone(api);
    await otherPhone.app.photos.loadPhotoUri(symptom.photoIds[0]);
    await phone.deleteRecord('symptoms', symptom);

    await phone.expireUndo();

    expect([...phone.photoFileIds, ...otherPhone.photoFileIds]).toEqual([]);
  });

  it('stay while an open editor holds them', async () => {
    const { phone } = await startSyncedPhone();
    const photoId = await phone.app.photos.addPhoto('file:photo.jpg');

    await phone.app.syncNow();

    expect([...phone.photoFileIds]).toEqual([photoId]);
  });

  it('of an editor that was never saved are removed at the next launch', async () => {
    const { phone } = await startSyncedPhone();
    await phone.app.photos.addPhoto('file:photo.jpg');

    await phone.restart();

    expect([...phone.photoFileIds]).toEqual([]);
  });
});
