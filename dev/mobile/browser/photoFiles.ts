import type { PhotoFiles } from '@/services/types';

function getCacheName(userId: string): string {
  return `photos-${userId}`;
}

async function storeResponse(userId: string, photoId: string, response: Response): Promise<void> {
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  const cache = await caches.open(getCacheName(userId));
  await cache.put(`/${photoId}`, new Response(await response.blob()));
}

async function readPhoto(userId: string, photoId: string): Promise<Blob | undefined> {
  const response = await caches.match(`/${photoId}`, { cacheName: getCacheName(userId) });
  return response?.blob();
}

/** Keeps photos in Cache Storage, which survives a reload. */
export const photoFiles: PhotoFiles = {
  async savePhoto(userId, photoId, sourceUri) {
    await storeResponse(userId, photoId, await fetch(sourceUri));
  },

  async downloadPhoto(userId, photoId, url, token) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
    await storeResponse(userId, photoId, response);
  },

  async getPhotoUri(userId, photoId) {
    const photo = await readPhoto(userId, photoId);
    return photo ? URL.createObjectURL(photo) : null;
  },

  async appendPhoto(form, fieldName, userId, photoId) {
    const photo = await readPhoto(userId, photoId);
    if (!photo) throw new Error(`No stored file for photoId ${photoId}`);
    form.append(fieldName, photo, `${photoId}.jpg`);
  },

  async deletePhoto(userId, photoId) {
    const cache = await caches.open(getCacheName(userId));
    await cache.delete(`/${photoId}`);
  },

  // A browser's pickers write no files.
  deleteCachedImages: async () => undefined,

  async deleteAllPhotos(userId) {
    await caches.delete(getCacheName(userId));
  },
};
