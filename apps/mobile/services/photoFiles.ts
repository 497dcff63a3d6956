import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './types';

declare global {
  interface FormData {
    /** React Native streams a part that has a `uri` from that file. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

/** Where the camera, the image picker and the image manipulator leave their copies of a photo. */
const IMAGE_CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

function getPhotoDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'photos', userId);
}

function getPhotoFile(userId: string, photoId: string): File {
  return new File(getPhotoDirectory(userId), `${photoId}.jpg`);
}

function createPhotoDirectory(userId: string): void {
  getPhotoDirectory(userId).create({ intermediates: true, idempotent: true });
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

async function deleteCachedImages(): Promise<void> {
  for (const name of IMAGE_CACHE_DIRECTORY_NAMES) deleteDirectory(new Directory(Paths.cache, name));
}

export const photoFiles: PhotoFiles = {
  async savePhoto(userId, photoId, sourceUri) {
    createPhotoDirectory(userId);
    await new File(sourceUri).copy(getPhotoFile(userId, photoId), { overwrite: true });
  },

  async downloadPhoto(userId, photoId, url, token) {
    // Android streams into the destination, so an interrupted download leaves a partial file.
    const temporaryFile = await File.downloadFileAsync(
      url,
      new File(Paths.cache, `${photoId}.download`),
      { headers: { Authorization: `Bearer ${token}` }, idempotent: true },
    );
    createPhotoDirectory(userId);
    await temporaryFile.move(getPhotoFile(userId, photoId), { overwrite: true });
  },

  async getPhotoUri(userId, photoId) {
    const file = getPhotoFile(userId, photoId);
    return file.exists ? file.uri : null;
  },

  async appendPhoto(form, fieldName, userId, photoId) {
    const { uri, name } = getPhotoFile(userId, photoId);
    form.append(fieldName, { uri, name, type: 'image/jpeg' });
  },

  async deletePhoto(userId, photoId) {
    const file = getPhotoFile(userId, photoId);
    if (file.exists) file.delete();
  },

  deleteCachedImages,

  async deleteAllPhotos(userId) {
    deleteDirectory(getPhotoDirectory(userId));
    await deleteCachedImages();
  },
};
