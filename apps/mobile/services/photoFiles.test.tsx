import { Directory, File, Paths } from 'expo-file-system';

import { buildId } from '@/testing/factories';

import { photoFiles } from './photoFiles';

const PHOTO_URL = 'https://api.example.com/photos/1';

/** Saves a photo of a new user on the in-memory file system that expo-file-system ships. */
async function savePhoto() {
  const [userId, photoId] = [buildId(), buildId()];
  const sourceFile = new File(Paths.cache, `${photoId}.jpg`);
  sourceFile.write('jpeg bytes');
  await photoFiles.savePhoto(userId, photoId, sourceFile.uri);
  return { userId, photoId, sourceFile };
}

afterEach(() => jest.restoreAllMocks());

it('keeps a saved photo after the system clears its source from the cache', async () => {
  const { userId, photoId, sourceFile } = await savePhoto();

  sourceFile.delete();

  const uri = await photoFiles.getPhotoUri(userId, photoId);
  expect(uri).toContain(Paths.document.uri);
  expect(await new File(uri).text()).toBe('jpeg bytes');
});

it('has no URI for the photo of another user', async () => {
  const { photoId } = await savePhoto();

  expect(await photoFiles.getPhotoUri(buildId(), photoId)).toBeNull();
});

it('appends a photo as a file part of type JPEG', async () => {
  const { userId, photoId } = await savePhoto();
  const form = { append: jest.fn() };

  await photoFiles.appendPhoto(form, 'file', userId, photoId);

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: await photoFiles.getPhotoUri(userId, photoId),
    name: `${photoId}.jpg`,
    type: 'image/jpeg',
  });
});

it('stores a photo that it downloads with the bearer token', async () => {
  const [userId, photoId] = [buildId(), buildId()];
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');

  await photoFiles.downloadPhoto(userId, photoId, PHOTO_URL, 'token-1');

  expect(downloadFile.mock.lastCall[2].headers).toEqual({ Authorization: 'Bearer token-1' });
  expect(await photoFiles.getPhotoUri(userId, photoId)).not.toBeNull();
});

it('stores nothing of an interrupted download', async () => {
  const [userId, photoId] = [buildId(), buildId()];
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.write('partial bytes');
    throw new Error('connection reset');
  });

  const download = photoFiles.downloadPhoto(userId, photoId, PHOTO_URL, 'token-1');

  await expect(download).rejects.toThrow('connection reset');
  expect(await photoFiles.getPhotoUri(userId, photoId)).toBeNull();
});

it('deletes a photo idempotently', async () => {
  const { userId, photoId } = await savePhoto();
  await photoFiles.deletePhoto(userId, photoId);

  await photoFiles.deletePhoto(userId, photoId);

  expect(await photoFiles.getPhotoUri(userId, photoId)).toBeNull();
});

it('deletes all photos of one user only', async () => {
  const deleted = await savePhoto();
  const kept = await savePhoto();

  await photoFiles.deleteAllPhotos(deleted.userId);

  expect(await photoFiles.getPhotoUri(deleted.userId, deleted.photoId)).toBeNull();
  expect(await photoFiles.getPhotoUri(kept.userId, kept.photoId)).not.toBeNull();
});

it.each(['Camera', 'ImagePicker', 'ImageManipulator'])(
  'deletes the temporary copies in the %s cache with all photos',
  async (directoryName) => {
    const directory = new Directory(Paths.cache, directoryName);
    directory.create();
    const temporaryCopy = new File(directory, 'rash.jpg');
    temporaryCopy.write('jpeg bytes');

    await photoFiles.deleteAllPhotos(buildId());

    expect(temporaryCopy.exists).toBe(false);
  },
);
